import { allocateFirstSortIndex } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';
import { removeEntry } from '@/lib/setLists/repository';
import { snapshotJokeInShows } from '@/lib/shows/entries';

import type { JokeFields } from './schema';

/** Inserts a joke at the top and returns its id. */
export function createJoke(transaction: Transaction, fields: JokeFields): string {
  const id = transaction.createId();
  transaction.run(
    `INSERT INTO joke (id, title, status, durationSec, notes, sortIndex, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      fields.title,
      fields.status,
      fields.durationSec,
      fields.notes,
      allocateFirstSortIndex(transaction, 'joke'),
      transaction.now,
      transaction.now,
    ],
  );
  return id;
}

export function updateJoke(transaction: Transaction, id: string, fields: JokeFields): void {
  transaction.run(
    'UPDATE joke SET title = ?, status = ?, durationSec = ?, notes = ?, updatedAt = ? WHERE id = ?',
    [fields.title, fields.status, fields.durationSec, fields.notes, transaction.now, id],
  );
}

/** Deletes joke `id` from the collection and from every set list. Past shows keep it. */
export function deleteJoke(transaction: Transaction, id: string): void {
  const entries = transaction.getAll<{ setListId: string }>(
    'SELECT setListId FROM setListEntry WHERE jokeId = ?',
    [id],
  );
  for (const { setListId } of entries) removeEntry(transaction, setListId, id);
  snapshotJokeInShows(transaction, id);
  transaction.run('DELETE FROM joke WHERE id = ?', [id]);
}
