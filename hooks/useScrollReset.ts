import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

/** Returns a ref for a list, which scrolls to its top, where new rows go, when `allRows` grows. */
export function useScrollReset<Row>(allRows: readonly Row[]): RefObject<FlatList<Row> | null> {
  const listRef = useRef<FlatList<Row>>(null);
  const rowCount = allRows.length;
  const previousRowCount = useRef(rowCount);

  useEffect(() => {
    if (rowCount > previousRowCount.current)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    previousRowCount.current = rowCount;
  }, [rowCount]);

  return listRef;
}
