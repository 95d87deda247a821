import type { Database } from '@/lib/services/database';

/** Entries need no log: whatever adds, moves or removes one also updates its set list or show. */
const STORED_TABLES = ['joke', 'setList', 'venue', 'show', 'recording'] as const;

type StoredTable = (typeof STORED_TABLES)[number];

const ROW_BY_EVENT = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

/**
 * Makes SQLite log the id of every written row, cascades included, so that no repository function
 * has to report what it changed. The log and its triggers live in memory, per connection.
 */
export function createChangeLog(database: Database): void {
  const triggers = STORED_TABLES.flatMap((table) =>
    Object.entries(ROW_BY_EVENT).map(
      ([event, row]) =>
        `CREATE TEMP TRIGGER log_${event}_${table} AFTER ${event} ON main.${table}
         BEGIN INSERT INTO changeLog VALUES ('${table}', ${row}.id); END;`,
    ),
  );
  database.execute(`CREATE TEMP TABLE changeLog (tableName TEXT, id TEXT); ${triggers.join('\n')}`);
}

/** Returns the logged ids per table and empties the log. */
export function drainChangeLog(database: Database): Partial<Record<StoredTable, string[]>> {
  const rows = database.getAll<{ tableName: StoredTable; ids: string }>(
    'SELECT tableName, json_group_array(DISTINCT id) AS ids FROM changeLog GROUP BY tableName',
  );
  database.run('DELETE FROM changeLog');
  return Object.fromEntries(rows.map((row) => [row.tableName, JSON.parse(row.ids)]));
}
