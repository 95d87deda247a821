import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

/** Scrolls a list to its end when its last row is one that it did not have before. */
export function useScrollToAppended<Row extends { id: string }>(
  listRef: RefObject<FlatList<Row> | null>,
  rows: readonly Row[],
): void {
  const previousRows = useRef(rows);
  useEffect(() => {
    const lastRow = rows.at(-1);
    const isAppended =
      lastRow !== undefined && !previousRows.current.some((row) => row.id === lastRow.id);
    previousRows.current = rows;
    if (!isAppended) return;
    // The native scroll view has its new content size by the next frame.
    const frame = requestAnimationFrame(() => listRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [listRef, rows]);
}
