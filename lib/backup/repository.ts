import { SORT_INDEX_STEP, type SortedTable } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';
import type { ShowEntry } from '@/lib/shows/schema';
import type { Venue } from '@/lib/venues/schema';

import type { BackupJoke, BackupSetList, BackupShow } from './schema';

/** The result of readShowEntries for every show that has entries, in one query. */
export function readEntriesByShowId(database: Pick<Database, 'getAll'>): Map<string, ShowEntry[]> {
  const rows = database.getAll<{ showId: string; entries: string }>(
    `SELECT showId, json_group_array(json_object(
              'jokeId', jokeId,
              'title', coalesce(joke.title, showEntry.title),
              'durationSec', coalesce(joke.durationSec, showEntry.durationSec)
            ) ORDER BY position) AS entries
     FROM showEntry LEFT JOIN joke ON joke.id = jokeId GROUP BY showId`,
  );
  return new Map(rows.map((row) => [row.showId, JSON.parse(row.entries)]));
}

/** Writes `columns` of `rows` in one statement. An existing row is updated, so nothing cascades. */
function upsertRows<Row>(
  transaction: Transaction,
  table: string,
  columns: (keyof Row & string)[],
  rows: readonly Row[],
): void {
  // "WHERE true" is required by SQLite's grammar between a SELECT and ON CONFLICT.
  transaction.run(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

const RECORD_COLUMNS = ['id', 'createdAt', 'updatedAt'] as const;

/** Writes `rows`, and numbers the whole table in the order of `orderedIds`. */
function upsertSortedRows<Row extends { id: string }>(
  transaction: Transaction,
  table: SortedTable,
  columns: (keyof Row & string)[],
  rows: readonly Row[],
  orderedIds: readonly string[],
): void {
  if (rows.length === 0) return;
  const sortIndexes = new Map(orderedIds.map((id, index) => [id, index * SORT_INDEX_STEP]));
  transaction.run(
    `UPDATE ${table} SET sortIndex = ordered.key * ${SORT_INDEX_STEP}
     FROM json_each(?) AS ordered WHERE ${table}.id = ordered.value`,
    [JSON.stringify(orderedIds)],
  );
  upsertRows(
    transaction,
    table,
    [...columns, 'sortIndex'],
    rows.map((row) => ({ ...row, sortIndex: sortIndexes.get(row.id) })),
  );
}

function deleteEntries(
  transaction: Transaction,
  ownerTable: 'setList' | 'show',
  owners: readonly { id: string }[],
): void {
  transaction.run(
    `DELETE FROM ${ownerTable}Entry WHERE ${ownerTable}Id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(owners.map((owner) => owner.id))],
  );
}

export function writeVenues(transaction: Transaction, venues: Venue[]): void {
  upsertRows(transaction, 'venue', [...RECORD_COLUMNS, 'name', 'city', 'region'], venues);
}

export function writeJokes(
  transaction: Transaction,
  jokes: BackupJoke[],
  orderedIds: string[],
): void {
  upsertSortedRows(
    transaction,
    'joke',
    [...RECORD_COLUMNS, 'title', 'status', 'durationSec', 'notes'],
    jokes,
    orderedIds,
  );
}

export function writeSetLists(
  transaction: Transaction,
  setLists: BackupSetList[],
  orderedIds: string[],
): void {
  upsertSortedRows(
    transaction,
    'setList',
    [...RECORD_COLUMNS, 'name', 'targetSec'],
    setLists,
    orderedIds,
  );
  deleteEntries(transaction, 'setList', setLists);
  const entries = setLists.flatMap(({ id: setListId, jokeIds }) =>
    jokeIds.map((jokeId, position) => ({
      id: transaction.createId(),
      setListId,
      jokeId,
      position,
    })),
  );
  upsertRows(transaction, 'setListEntry', ['id', 'setListId', 'jokeId', 'position'], entries);
}

export function writeShows(
  transaction: Transaction,
  shows: BackupShow[],
  orderedIds: string[],
): void {
  upsertSortedRows(
    transaction,
    'show',
    [
      ...RECORD_COLUMNS,
      'performedAt',
      'utcOffsetMinutes',
      'venueId',
      'setListId',
      'isSetListDeleted',
      'slotSec',
      'actualSec',
      'notes',
    ],
    shows,
    orderedIds,
  );
  deleteEntries(transaction, 'show', shows);
  upsertRows(
    transaction,
    'showEntry',
    ['showId', 'jokeId', 'position', 'title', 'durationSec'],
    shows.flatMap(({ id: showId, entries }) =>
      entries.map((entry, position) => ({ showId, position, ...entry })),
    ),
  );
}
