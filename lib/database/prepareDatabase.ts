import type { Database } from '@/lib/services/database';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} exceeds the supported version ${supportedVersion}.`);
    this.name = 'NewerDatabaseError';
  }
}

/** Configures the connection and applies pending `migrations`, one transaction each. */
export function prepareDatabase(database: Database, migrations = MIGRATIONS): void {
  const version =
    database.getAll<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  // synchronous = FULL makes a commit survive power loss. Android has no directory for temp files.
  database.execute(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
  `);

  migrations.slice(version).forEach((script, index) => {
    runTransaction(database, () => {
      database.execute(script);
      database.execute(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
