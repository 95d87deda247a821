import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlValue } from '@/lib/services/database';

/** Implements Database on sql.js, which is SQLite compiled to WebAssembly. */
export function wrapSqlJsConnection(connection: SqlJsConnection): Database {
  return {
    execute: (script) => void connection.exec(script),
    run: (sql, parameters = []) => void connection.run(sql, parameters),
    getAll<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const statement = connection.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index] as string] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => connection.close(),
  };
}
