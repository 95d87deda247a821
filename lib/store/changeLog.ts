import type { Database } from '@/lib/services/database';

export type StoredTable = 'joke' | 'setList' | 'venue' | 'show' | 'recording';

/** A write to `source` changes the row of `owner` whose id is in `idColumn`. */
const WATCHED_TABLES: { source: string; owner: StoredTable; idColumn: string }[] = [
  { source: 'joke', owner: 'joke', idColumn: 'id' },
  { source: 'setList', owner: 'setList', idColumn: 'id' },
  { source: 'setListEntry', owner: 'setList', idColumn: 'setListId' },
  { source: 'venue', owner: 'venue', idColumn: 'id' },
  { source: 'show', owner: 'show', idColumn: 'id' },
  { source: 'showEntry', owner: 'show', idColumn: 'showId' },
  { source: 'recording', owner: 'recording', idColumn: 'id' },
];

const ROW_BY_EVENT = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

/**
 * Makes SQLite log the id of every written row, cascades included, so that no repository function
 * has to report what it changed. The log and its triggers live in memory, per connection.
 */
export function createChangeLog(database: Database): void {
  const triggers = WATCHED_TABLES.flatMap(({ source, owner, idColumn }) =>
    Object.entries(ROW_BY_EVENT).map(
      ([event, row]) =>
        `CREATE TEMP TRIGGER log_${event}_${source} AFTER ${event} ON main.${source}
         BEGIN INSERT INTO changeLog VALUES ('${owner}', ${row}.${idColumn}); END;`,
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
