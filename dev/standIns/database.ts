import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database, SqlValue } from '@/lib/services/database';
import { wrapSqlJsConnection } from '@/test/fakes/sqlJsDatabase';

import { openBrowserStorage } from './browserStorage';

/** A script if `parameters` is undefined, and otherwise one statement. */
interface Statement {
  sql: string;
  parameters?: SqlValue[];
}

const SNAPSHOT_KEY = 0;

declare global {
  /** Set this in the console to see how the app handles a full disk. */
  var failsDatabaseWrites: boolean | undefined;
}

function runStatement(database: Database, { sql, parameters }: Statement): void {
  if (parameters) database.run(sql, parameters);
  else database.execute(sql);
}

/** Passes the statements of each commit to `onCommit`. */
function recordCommits(database: Database, onCommit: (statements: Statement[]) => void): Database {
  let transaction: Statement[] | null = null;

  function runAndRecord(statement: Statement): void {
    if (statement.sql === 'COMMIT' && globalThis.failsDatabaseWrites)
      throw new Error('database or disk is full');
    runStatement(database, statement);
    if (statement.sql.startsWith('BEGIN')) transaction = [];
    if (!transaction) return onCommit([statement]);

    transaction.push(statement);
    if (statement.sql === 'COMMIT') onCommit(transaction);
    if (statement.sql === 'COMMIT' || statement.sql === 'ROLLBACK') transaction = null;
  }

  return {
    ...database,
    execute: (sql) => runAndRecord({ sql }),
    run: (sql, parameters = []) => runAndRecord({ sql, parameters }),
    close: () => undefined,
  };
}

/**
 * SQLite in memory, persisted as a snapshot and a log of the commits since. A snapshot per commit
 * would cost time in proportion to the database, which a phone does not pay. `seed` fills a database
 * that has never been opened.
 */
export async function loadPreviewDatabase(seed: (database: Database) => void): Promise<Database> {
  const storage = openBrowserStorage<Uint8Array | Statement[]>('database');
  const wasmUri = Asset.fromModule(wasmAsset).uri;
  const [sqlJs, entries] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUri }),
    storage.readAll(),
  ]);

  const [snapshot, ...commits] = entries.map(([, value]) => value) as [
    Uint8Array?,
    ...Statement[][],
  ];
  const connection = new sqlJs.Database(snapshot);
  const database = wrapSqlJsConnection(connection);
  if (!snapshot) seed(database);
  for (const statement of commits.flat()) runStatement(database, statement);

  const bytes = connection.export();
  connection.close();
  storage.write((objectStore) => {
    objectStore.clear();
    objectStore.put(bytes, SNAPSHOT_KEY);
  });

  let lastKey = SNAPSHOT_KEY;
  // The app gets a new connection, without the temporary objects that the replayed log created.
  return recordCommits(wrapSqlJsConnection(new sqlJs.Database(bytes)), (statements) =>
    storage.write((objectStore) => objectStore.put(statements, ++lastKey)),
  );
}
