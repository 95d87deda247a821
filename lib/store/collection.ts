/** The rows of one table in display order. An unchanged row keeps its object identity. */
export interface Collection<Row> {
  rows: readonly Row[];
  byId: ReadonlyMap<string, Row>;
}

export const EMPTY_COLLECTION: Collection<never> = { rows: [], byId: new Map<string, never>() };

/** Replaces the rows `changedIds` with `currentRows`. An id without a current row was deleted. */
export function updateCollection<Row extends { id: string }>(
  collection: Collection<Row>,
  changedIds: readonly string[],
  currentRows: readonly Row[],
  compareRows: (first: Row, second: Row) => number,
): Collection<Row> {
  const byId = new Map(collection.byId);
  for (const id of changedIds) byId.delete(id);
  const unchangedRows = collection.rows.filter((row) => byId.has(row.id));
  for (const row of currentRows) byId.set(row.id, row);
  return { rows: unchangedRows.concat(currentRows).sort(compareRows), byId };
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareBySortIndex<Row extends { id: string; sortIndex: number }>(
  first: Row,
  second: Row,
): number {
  return first.sortIndex - second.sortIndex || compareText(first.id, second.id);
}

export function compareByCreatedAt<Row extends { id: string; createdAt: string }>(
  first: Row,
  second: Row,
): number {
  return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}
/** Returns the rows `ids` of `collection`, in the order of `ids`. */
export function selectByIds<Row>(collection: Collection<Row>, ids: readonly string[]): Row[] {
  return ids.flatMap((id) => collection.byId.get(id) ?? []);
}
