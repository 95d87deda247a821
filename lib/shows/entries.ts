import type { Transaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';

import type { ShowEntry } from './schema';

/** A show stops following its set list this long after `performedAt`. */
const FOLLOW_PERIOD_MS = 6 * 60 * 60 * 1000;

export function readShowEntries(database: Pick<Database, 'getAll'>, showId: string): ShowEntry[] {
  return database.getAll(
    `SELECT jokeId,
            coalesce(joke.title, showEntry.title) AS title,
            coalesce(joke.durationSec, showEntry.durationSec) AS durationSec
     FROM showEntry LEFT JOIN joke ON joke.id = jokeId
     WHERE showId = ? ORDER BY position`,
    [showId],
  );
}

/** Replaces the entries of show `showId` with those of its set list, if it has one. */
export function copySetListToShow(transaction: Transaction, showId: string): void {
  transaction.run('DELETE FROM showEntry WHERE showId = ?', [showId]);
  transaction.run(
    `INSERT INTO showEntry (showId, jokeId, position, title, durationSec)
     SELECT show.id, jokeId, position, title, durationSec
     FROM show JOIN setListEntry USING (setListId) JOIN joke ON joke.id = jokeId
     WHERE show.id = ?`,
    [showId],
  );
  transaction.run('UPDATE show SET updatedAt = ? WHERE id = ?', [transaction.now, showId]);
}

/** Copies its set list to each show whose `column` equals `value` and that is still upcoming. */
function updateUpcomingShowsBy(
  transaction: Transaction,
  column: 'id' | 'setListId',
  value: string,
): void {
  const cutoff = new Date(Date.parse(transaction.now) - FOLLOW_PERIOD_MS).toISOString();
  const shows = transaction.getAll<{ id: string }>(
    `SELECT id FROM show
     WHERE ${column} = ? AND setListId IS NOT NULL AND performedAt > ? AND actualSec IS NULL
       AND NOT EXISTS (SELECT 1 FROM recording WHERE showId = show.id)`,
    [value, cutoff],
  );
  for (const show of shows) copySetListToShow(transaction, show.id);
}

/** Copies set list `setListId` to each of its shows that has not been performed yet. */
export function updateUpcomingShows(transaction: Transaction, setListId: string): void {
  updateUpcomingShowsBy(transaction, 'setListId', setListId);
}

/** Copies its set list to show `showId`, unless the show has been performed. */
export function updateShowIfUpcoming(transaction: Transaction, showId: string): void {
  updateUpcomingShowsBy(transaction, 'id', showId);
}

/** Whether `entries` are exactly the jokes `jokeIds`, in the same order. */
export function matchesJokeIds(entries: readonly ShowEntry[], jokeIds: readonly string[]): boolean {
  return (
    entries.length === jokeIds.length &&
    entries.every((entry, index) => entry.jokeId === jokeIds[index])
  );
}

/** Stores the current title and length of joke `jokeId` in its shows, ahead of its deletion. */
export function snapshotJokeInShows(transaction: Transaction, jokeId: string): void {
  transaction.run(
    `UPDATE showEntry SET title = joke.title, durationSec = joke.durationSec
     FROM joke WHERE joke.id = ? AND showEntry.jokeId = joke.id`,
    [jokeId],
  );
}
