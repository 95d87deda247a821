import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useServices } from '@/contexts/ServicesContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import { SIZE, SPACING } from '@/lib/design/scales';

import { DragHandle } from './DragHandle';
import { MenuSheet } from './MenuSheet';
import type { RowCardProps } from './RowCard';
import { getFixedRowProps } from './fixedRows';

/** The library commits a drop when this spring ends. Underdamped and clamped, it ends in about 0.1 s. */
const DROP_SPRING = { stiffness: 500, damping: 24, mass: 0.5, overshootClamping: true };

/** Only the column of handles starts a drag, which leaves scrolling and iOS's back swipe alone. */
const HANDLE_COLUMN = { right: -SPACING.gutter, width: SIZE.touchTarget };

/** Spread these onto the row's RowCard. */
export type ReorderProps = Pick<RowCardProps, 'trailing' | 'isLifted' | 'onLongPress' | 'style'>;

interface Props<Row> {
  rows: readonly Row[];
  /** The height of every row, including the gap below it. */
  rowHeight: number;
  /** Must keep its identity between renders, as must `getLabel`, or every row renders again. */
  renderRow: (row: Row, reorderProps: ReorderProps) => ReactNode;
  getLabel: (row: Row) => string;
  /** Must update `rows` synchronously. If it leaves them unchanged, the row returns. */
  onMove: (fromIndex: number, toIndex: number) => void;
  bottomPadding: number;
  listRef?: Ref<FlatList<Row>>;
  onScrollOffsetChange?: (offset: number) => void;
  testID?: string;
}

/** A virtualized list whose rows move by their handle, by a long press or by accessibility actions. */
export function ReorderableList<Row extends { id: string }>({
  rows,
  rowHeight,
  renderRow,
  getLabel,
  onMove,
  bottomPadding,
  listRef,
  ...listProps
}: Props<Row>): ReactNode {
  const { haptics } = useServices();
  const [menuRow, setMenuRow] = useState<Row | null>(null);

  const moveRow = useStableCallback((row: Row, offset: number) => {
    const fromIndex = rows.findIndex(({ id }) => id === row.id);
    const toIndex = Math.min(Math.max(fromIndex + offset, 0), rows.length - 1);
    if (fromIndex >= 0 && toIndex !== fromIndex) onMove(fromIndex, toIndex);
  });

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Row>) => (
      <View style={[styles.cell, { height: rowHeight }]}>
        {renderRow(item, {
          style: styles.fill,
          isLifted: isActive,
          onLongPress: () => {
            haptics.play('impact');
            setMenuRow(item);
          },
          trailing: (
            <DragHandle
              accessible
              aria-label={`Reorder ${getLabel(item)}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                moveRow(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
              onStartShouldSetResponder={() => true}
              onResponderGrant={drag}
            />
          ),
        })}
      </View>
    ),
    [rowHeight, renderRow, getLabel, moveRow, haptics],
  );

  const fixedRowProps = useMemo(
    () => getFixedRowProps(rowHeight, bottomPadding),
    [rowHeight, bottomPadding],
  );

  return (
    <>
      <DraggableFlatList
        ref={listRef}
        data={rows as Row[]}
        renderItem={renderItem}
        containerStyle={styles.fill}
        activationDistance={1}
        dragHitSlop={HANDLE_COLUMN}
        animationConfig={DROP_SPRING}
        onDragBegin={() => haptics.play('impact')}
        onPlaceholderIndexChange={() => haptics.play('selection')}
        onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
        {...fixedRowProps}
        {...listProps}
      />
      {menuRow && (
        <MenuSheet
          title={getLabel(menuRow)}
          onClose={() => setMenuRow(null)}
          items={[
            {
              icon: 'arrow-collapse-up',
              label: 'Move to top',
              onPress: () => moveRow(menuRow, -Infinity),
            },
            {
              icon: 'arrow-collapse-down',
              label: 'Move to end',
              onPress: () => moveRow(menuRow, Infinity),
            },
          ]}
        />
      )}
    </>
  );
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
