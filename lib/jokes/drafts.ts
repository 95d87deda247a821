import {
  deleteCheckpoint,
  readCheckpoint,
  saveCheckpoint,
  type CheckpointName,
} from '@/lib/database/checkpoints';
import type { Transaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';

import type { JokeFormValues } from './schema';

/** The unsaved values of an editor. Each joke has its own draft, so one never replaces another. */
export interface JokeDraft {
  /** Null for a new joke. */
  jokeId: string | null;
  values: JokeFormValues;
}

function getCheckpointName(jokeId: string | null): CheckpointName {
  return `jokeDraft:${jokeId ?? 'new'}`;
}

export function readDraft(
  database: Pick<Database, 'getAll'>,
  jokeId: string | null,
): JokeDraft | null {
  return readCheckpoint(database, getCheckpointName(jokeId));
}

export function readLatestDraft(database: Pick<Database, 'getAll'>): JokeDraft | null {
  const [row] = database.getAll<{ name: CheckpointName }>(
    "SELECT name FROM checkpoint WHERE name LIKE 'jokeDraft:%' ORDER BY rowid DESC LIMIT 1",
  );
  return row ? readCheckpoint(database, row.name) : null;
}

export function saveDraft(transaction: Transaction, draft: JokeDraft): void {
  saveCheckpoint(transaction, getCheckpointName(draft.jokeId), draft);
}

export function deleteDraft(transaction: Transaction, jokeId: string | null): void {
  deleteCheckpoint(transaction, getCheckpointName(jokeId));
}
