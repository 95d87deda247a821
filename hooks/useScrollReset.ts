import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

/** Returns a ref for a list, which scrolls to its top when `query` changes or `allRows` grows. */
export function useScrollReset<Row>(
  allRows: readonly Row[],
  query?: unknown,
): RefObject<FlatList<Row> | null> {
  const listRef = useRef<FlatList<Row>>(null);
  const rowCount = allRows.length;
  const previous = useRef({ query, rowCount });

  useEffect(() => {
    if (query !== previous.current.query || rowCount > previous.current.rowCount) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
    previous.current = { query, rowCount };
  }, [query, rowCount]);

  return listRef;
}
