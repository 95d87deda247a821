import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/design/scales';

import { DragHandle } from './DragHandle';
import type { RowCardProps } from './RowCard';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** Spread these onto the row's RowCard. */
export type ReorderProps = Pick<RowCardProps, 'trailing' | 'isLifted' | 'onLongPress' | 'style'>;

/** `rowNumber` counts from 1, and is given only in a list that `isNumbered`. */
export type RenderRow<Row> = (
  row: Row,
  reorderProps: ReorderProps,
  rowNumber?: number,
) => ReactNode;

interface Props<Row> {
  row: Row;
  rowNumber: number | undefined;
  label: string;
  height: number;
  isLifted: boolean;
  renderRow: RenderRow<Row>;
  onDragStart: () => void;
  onMoveBy: (row: Row, offset: number) => void;
  onOpenMenu: (row: Row) => void;
}

function Cell<Row>({
  row,
  rowNumber,
  label,
  height,
  isLifted,
  renderRow,
  onDragStart,
  onMoveBy,
  onOpenMenu,
}: Props<Row>): ReactNode {
  const handle = (
    <DragHandle
      accessible
      aria-label={`Reorder ${label}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveBy(row, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDragStart}
    />
  );
  return (
    <View style={[styles.cell, { height }]}>
      {renderRow(
        row,
        { style: styles.row, isLifted, onLongPress: () => onOpenMenu(row), trailing: handle },
        rowNumber,
      )}
    </View>
  );
}

/** One row of a ReorderableList, with its handle. */
export const ReorderableCell = memo(Cell) as typeof Cell;

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  row: { flex: 1 },
});
