import type { Database } from '@/lib/services/database';

/** What a repository function receives in order to write. */
export interface Transaction extends Pick<Database, 'run' | 'getAll'> {
  /** The ISO timestamp of every row that this transaction creates or updates. */
  now: string;
  createId(): string;
}

/** Commits `operation` completely, or rolls it back and rethrows its error. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // On a full disk SQLite rolls back by itself, and this second error would hide the cause.
    }
    throw error;
  }
}
