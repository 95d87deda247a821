import { allocateFirstSortIndex } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';
import { updateUpcomingShows } from '@/lib/shows/entries';

import { getCopyName, getDefaultName } from './naming';
import type { SetList, SetListFields } from './schema';

function readNames(transaction: Transaction): string[] {
  return transaction.getAll<{ name: string }>('SELECT name FROM setList').map((row) => row.name);
}

function readOtherJokeIds(transaction: Transaction, id: string, excludedJokeId: string): string[] {
  return transaction
    .getAll<{ jokeId: string }>(
      'SELECT jokeId FROM setListEntry WHERE setListId = ? AND jokeId != ? ORDER BY position',
      [id, excludedJokeId],
    )
    .map((row) => row.jokeId);
}

/** Makes `jokeIds` the entries of set list `id`, at positions 0 to n - 1. */
export function replaceEntries(
  transaction: Transaction,
  id: string,
  jokeIds: readonly string[],
): void {
  transaction.run(
    'DELETE FROM setListEntry WHERE setListId = ? AND jokeId NOT IN (SELECT value FROM json_each(?))',
    [id, JSON.stringify(jokeIds)],
  );
  const entries = jokeIds.map((jokeId) => ({ id: transaction.createId(), jokeId }));
  // "WHERE true" is required by SQLite's grammar between a SELECT and ON CONFLICT.
  transaction.run(
    `INSERT INTO setListEntry (id, setListId, jokeId, position)
     SELECT value ->> 'id', ?, value ->> 'jokeId', key FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET position = excluded.position`,
    [id, JSON.stringify(entries)],
  );
  transaction.run('UPDATE setList SET updatedAt = ? WHERE id = ?', [transaction.now, id]);
  updateUpcomingShows(transaction, id);
}

/** Inserts a set list at the top and returns its id. */
export function createSetList(
  transaction: Transaction,
  { name = getDefaultName(readNames(transaction)), targetSec = null }: Partial<SetListFields> = {},
): string {
  const id = transaction.createId();
  transaction.run(
    'INSERT INTO setList (id, name, targetSec, sortIndex, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
    [
      id,
      name,
      targetSec,
      allocateFirstSortIndex(transaction, 'setList'),
      transaction.now,
      transaction.now,
    ],
  );
  return id;
}

export function duplicateSetList(transaction: Transaction, source: SetList): string {
  const name = getCopyName(readNames(transaction), source.name);
  const id = createSetList(transaction, { name, targetSec: source.targetSec });
  replaceEntries(transaction, id, source.jokeIds);
  return id;
}

export function renameSetList(transaction: Transaction, id: string, name: string): void {
  transaction.run('UPDATE setList SET name = ?, updatedAt = ? WHERE id = ?', [
    name,
    transaction.now,
    id,
  ]);
}

export function setTarget(transaction: Transaction, id: string, targetSec: number | null): void {
  transaction.run('UPDATE setList SET targetSec = ?, updatedAt = ? WHERE id = ?', [
    targetSec,
    transaction.now,
    id,
  ]);
}

/** Adds or moves joke `jokeId` so that it ends up at `position`, which defaults to the end. */
export function upsertEntry(
  transaction: Transaction,
  id: string,
  jokeId: string,
  position = Infinity,
): void {
  const jokeIds = readOtherJokeIds(transaction, id, jokeId);
  jokeIds.splice(position, 0, jokeId);
  replaceEntries(transaction, id, jokeIds);
}

export function removeEntry(transaction: Transaction, id: string, jokeId: string): void {
  replaceEntries(transaction, id, readOtherJokeIds(transaction, id, jokeId));
}

/** Deletes set list `id`. Its shows keep their entries. */
export function deleteSetList(transaction: Transaction, id: string): void {
  transaction.run('UPDATE show SET setListId = NULL, isSetListDeleted = 1 WHERE setListId = ?', [
    id,
  ]);
  transaction.run('DELETE FROM setList WHERE id = ?', [id]);
}
