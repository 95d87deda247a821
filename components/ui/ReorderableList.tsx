import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useServices } from '@/contexts/ServicesContext';
import { useDragWindow } from '@/hooks/useDragWindow';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clamp } from '@/lib/clamp';
import { SIZE, SPACING } from '@/lib/design/scales';

import { getFixedRowProps, WINDOW_SIZE } from './fixedRows';
import { MenuSheet } from './MenuSheet';
import { ReorderableCell, type RenderRow } from './ReorderableCell';

export type { ReorderProps } from './ReorderableCell';

/** The library commits a drop when this spring ends. Underdamped and clamped, it ends in about 0.1 s. */
const DROP_SPRING = { stiffness: 500, damping: 24, mass: 0.5, overshootClamping: true };

/** Only the column of handles starts a drag, which leaves scrolling and iOS's back swipe alone. */
const HANDLE_COLUMN = { right: -SPACING.gutter, width: SIZE.touchTarget };

interface Props<Row> {
  rows: readonly Row[];
  /** The height of every row, including the gap below it. */
  rowHeight: number;
  /** Must keep its identity between renders, as must `getLabel`, or every row renders again. */
  renderRow: RenderRow<Row>;
  getLabel: (row: Row) => string;
  /** Must update `rows` synchronously. If it leaves them unchanged, the row returns. */
  onMove: (fromIndex: number, toIndex: number) => void;
  bottomPadding: number;
  isNumbered?: boolean;
  initialNumToRender?: number;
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
  isNumbered,
  listRef,
  onScrollOffsetChange,
  ...listProps
}: Props<Row>): ReactNode {
  const { haptics } = useServices();
  const [menuRow, setMenuRow] = useState<Row | null>(null);
  const dragWindow = useDragWindow();

  const moveRow = useStableCallback((row: Row, offset: number) => {
    const fromIndex = rows.findIndex(({ id }) => id === row.id);
    const toIndex = clamp(fromIndex + offset, 0, rows.length - 1);
    if (fromIndex >= 0 && toIndex !== fromIndex) onMove(fromIndex, toIndex);
  });

  const openMenu = useStableCallback((row: Row) => {
    haptics.play('impact');
    setMenuRow(row);
  });

  const renderItem = useCallback(
    ({ item, drag, isActive, getIndex }: RenderItemParams<Row>) => (
      <ReorderableCell
        row={item}
        rowNumber={isNumbered ? (getIndex() ?? 0) + 1 : undefined}
        label={getLabel(item)}
        height={rowHeight}
        isLifted={isActive}
        renderRow={renderRow}
        onDragStart={drag}
        onMoveBy={moveRow}
        onOpenMenu={openMenu}
      />
    ),
    [isNumbered, rowHeight, renderRow, getLabel, moveRow, openMenu],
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
        extraData={isNumbered && rows}
        containerStyle={styles.fill}
        activationDistance={1}
        dragHitSlop={HANDLE_COLUMN}
        animationConfig={DROP_SPRING}
        onContainerLayout={({ layout }) => dragWindow.setViewportHeight(layout.height)}
        onScrollOffsetChange={(offset) => {
          dragWindow.setScrollOffset(offset);
          onScrollOffsetChange?.(offset);
        }}
        onDragBegin={() => {
          haptics.play('impact');
          dragWindow.begin();
        }}
        onPlaceholderIndexChange={() => haptics.play('selection')}
        onDragEnd={({ from, to }) => {
          dragWindow.end();
          if (from !== to) onMove(from, to);
        }}
        {...fixedRowProps}
        windowSize={WINDOW_SIZE + 2 * dragWindow.viewportCount}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
