import initSqlJs, { type SqlJsStatic } from 'sql.js';

import { wrapSqlJsConnection } from './sqlJsDatabase';

let sqlJs: SqlJsStatic;

export async function loadSqlJs() {
  sqlJs = await initSqlJs();
}

/** An in-memory database file. Its committed contents survive from one `open` to the next. */
export function createFakeDatabaseFile(initialBytes?: Uint8Array) {
  let connection = new sqlJs.Database(initialBytes);
  let writesUntilFailure = Infinity;

  function checkWrite() {
    if (writesUntilFailure-- <= 0) throw new Error('database or disk is full');
  }

  return {
    open() {
      connection = new sqlJs.Database(connection.export());
      const database = wrapSqlJsConnection(connection);
      return {
        ...database,
        execute(script: string) {
          if (script === 'COMMIT') checkWrite();
          database.execute(script);
        },
        run(sql: string, parameters?: (string | number | null)[]) {
          checkWrite();
          database.run(sql, parameters);
        },
        close() {},
      };
    },
    /** Lets `successCount` more statements or commits succeed, then fails every write. */
    failWrites(successCount = 0) {
      writesUntilFailure = successCount;
    },
    allowWrites() {
      writesUntilFailure = Infinity;
    },
    getAll: (sql: string) => wrapSqlJsConnection(connection).getAll<any>(sql),
    /** Returns every row of every table, for comparing the database before and after. */
    dumpTables() {
      const tables = this.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
      return Object.fromEntries(
        tables.map(({ name }) => [name, this.getAll(`SELECT * FROM ${name}`)]),
      );
    },
    exportBytes: () => connection.export(),
  };
}
