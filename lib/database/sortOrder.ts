import type { Transaction } from './transaction';

export type SortedTable = 'joke' | 'setList' | 'show';

/** Neighboring rows start this far apart, so that an insert or a move usually writes one row. */
export const SORT_INDEX_STEP = 1024;

function getNumber(
  transaction: Transaction,
  sql: string,
  parameters: (string | number)[] = [],
): number | null {
  return transaction.getAll<{ value: number | null }>(sql, parameters)[0]?.value ?? null;
}

function renumberRows(transaction: Transaction, table: SortedTable): void {
  transaction.run(
    `UPDATE ${table} SET sortIndex = ranked.rank * ${SORT_INDEX_STEP}
     FROM (SELECT id, row_number() OVER (ORDER BY sortIndex, id) AS rank FROM ${table}) AS ranked
     WHERE ranked.id = ${table}.id`,
  );
}

/** Returns a sortIndex before every row of `table`. */
export function allocateFirstSortIndex(transaction: Transaction, table: SortedTable): number {
  const first = getNumber(transaction, `SELECT min(sortIndex) AS value FROM ${table}`);
  return (first ?? 0) - SORT_INDEX_STEP;
}

/** Returns an unused sortIndex directly before row `nextId`, or after every row if it is null. */
export function allocateSortIndex(
  transaction: Transaction,
  table: SortedTable,
  nextId: string | null,
): number {
  if (nextId === null) {
    const last = getNumber(transaction, `SELECT max(sortIndex) AS value FROM ${table}`);
    return (last ?? 0) + SORT_INDEX_STEP;
  }

  const next = getNumber(transaction, `SELECT sortIndex AS value FROM ${table} WHERE id = ?`, [
    nextId,
  ]);
  if (next === null) throw new Error(`nextId ${nextId} is not a row of ${table}.`);

  const previous = getNumber(
    transaction,
    `SELECT max(sortIndex) AS value FROM ${table} WHERE sortIndex <= ? AND id != ?`,
    [next, nextId],
  );
  if (previous === null) return next - SORT_INDEX_STEP;
  if (next - previous > 1) return Math.floor((previous + next) / 2);

  renumberRows(transaction, table);
  return allocateSortIndex(transaction, table, nextId);
}

/** Moves row `id` directly before row `nextId`, or to the end if `nextId` is null. */
export function moveRow(
  transaction: Transaction,
  table: SortedTable,
  id: string,
  nextId: string | null,
): void {
  const sortIndex = allocateSortIndex(transaction, table, nextId);
  transaction.run(`UPDATE ${table} SET sortIndex = ? WHERE id = ?`, [sortIndex, id]);
}
