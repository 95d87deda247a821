import type { Database } from '@/lib/services/database';

import type { Transaction } from './transaction';

export type CheckpointName = `jokeDraft:${string}` | 'timer';

/** Returns the value last saved under `name`, or null. */
export function readCheckpoint<Value>(
  database: Pick<Database, 'getAll'>,
  name: CheckpointName,
): Value | null {
  const [row] = database.getAll<{ json: string }>('SELECT json FROM checkpoint WHERE name = ?', [
    name,
  ]);
  return row ? (JSON.parse(row.json) as Value) : null;
}

export function saveCheckpoint(
  transaction: Transaction,
  name: CheckpointName,
  value: object,
): void {
  transaction.run('REPLACE INTO checkpoint (name, json) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}

export function deleteCheckpoint(transaction: Transaction, name: CheckpointName): void {
  transaction.run('DELETE FROM checkpoint WHERE name = ?', [name]);
}
