import { useCallback } from 'react';

import { moveRow, type SortedTable } from '@/lib/database/sortOrder';
import { getNextIdAfterDrop } from '@/lib/lists/reorder';

import { useWrite } from './useWrite';

type Rows = readonly { id: string }[];

/** Returns a function that saves a move within `visibleRows`, a subset of `allRows`. */
export function useReorder(
  table: SortedTable,
  allRows: Rows,
  visibleRows: Rows = allRows,
): (fromIndex: number, toIndex: number) => void {
  const write = useWrite();
  return useCallback(
    (fromIndex, toIndex) => {
      const movedRow = visibleRows[fromIndex];
      if (!movedRow) return;
      const nextId = getNextIdAfterDrop(allRows, visibleRows, fromIndex, toIndex);
      write((transaction) => moveRow(transaction, table, movedRow.id, nextId));
    },
    [write, table, allRows, visibleRows],
  );
}
