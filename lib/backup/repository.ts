import { SORT_INDEX_STEP, type SortedTable } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';
import type { Venue } from '@/lib/venues/schema';

import type { BackupJoke, BackupSetList, BackupShow } from './schema';

type ShowJokes = Pick<BackupShow, 'jokeIds' | 'deletedJokes'>;

/** Reads the entries of every show that has any, in one query. */
export function readJokesByShowId(database: Pick<Database, 'getAll'>): Map<string, ShowJokes> {
  const rows = database.getAll<{ showId: string; jokeIds: string; deletedJokes: string }>(
    `SELECT showId,
            json_group_array(jokeId ORDER BY position) AS jokeIds,
            json_group_array(json_object('id', jokeId, 'title', title, 'durationSec', durationSec))
              FILTER (WHERE jokeId NOT IN (SELECT id FROM joke)) AS deletedJokes
     FROM showEntry GROUP BY showId`,
  );
  return new Map(
    rows.map(({ showId, jokeIds, deletedJokes }) => [
      showId,
      { jokeIds: JSON.parse(jokeIds), deletedJokes: JSON.parse(deletedJokes) },
    ]),
  );
}

/** Writes `columns` of `rows` in one statement. An existing row is updated, so nothing cascades. */
function upsertRows<Row>(
  transaction: Transaction,
  table: string,
  columns: (keyof Row & string)[],
  rows: readonly Row[],
): void {
  // With jsonb each row is parsed once instead of once per column.
  // "WHERE true" is required by SQLite's grammar between a SELECT and ON CONFLICT.
  transaction.run(
    `WITH source AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM source WHERE true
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

function insertShowEntries(transaction: Transaction, shows: BackupShow[]): void {
  // CROSS JOIN fixes the join order, so that each joke is looked up by its primary key.
  transaction.run(
    `INSERT INTO showEntry (showId, jokeId, position, title, durationSec)
     SELECT show.key, joke.id, entry.key, joke.title, joke.durationSec
     FROM json_each(?) AS show, json_each(show.value) AS entry
     CROSS JOIN joke ON joke.id = entry.value`,
    [JSON.stringify(Object.fromEntries(shows.map((show) => [show.id, show.jokeIds])))],
  );
  const deletedEntries = shows.flatMap(({ id: showId, jokeIds, deletedJokes }) =>
    deletedJokes
      .map(({ id, ...fields }) => ({
        showId,
        jokeId: id,
        position: jokeIds.indexOf(id),
        ...fields,
      }))
      .filter((entry) => entry.position >= 0),
  );
  upsertRows(
    transaction,
    'showEntry',
    ['showId', 'jokeId', 'position', 'title', 'durationSec'],
    deletedEntries,
  );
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
  insertShowEntries(transaction, shows);
}
