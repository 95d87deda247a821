interface Identified {
  id: string;
}

/**
 * Translates a drop in a filtered list to the full list. Returns the id of the row that follows the
 * dropped row, or null for the end. The row lands just before the next visible row, or just after
 * the previous visible row when it is dropped last.
 */
export function getNextIdAfterDrop(
  allRows: readonly Identified[],
  visibleRows: readonly Identified[],
  fromIndex: number,
  toIndex: number,
): string | null {
  const otherVisibleRows = visibleRows.filter((_, index) => index !== fromIndex);
  const nextVisibleRow = otherVisibleRows[toIndex];
  if (nextVisibleRow) return nextVisibleRow.id;

  const previousId = otherVisibleRows.at(-1)?.id;
  return allRows[allRows.findIndex((row) => row.id === previousId) + 1]?.id ?? null;
}
