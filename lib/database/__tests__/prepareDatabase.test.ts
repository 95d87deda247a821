import { createFakeDatabaseFile } from '@/test/fakes/database';

import { NewerDatabaseError, prepareDatabase } from '../prepareDatabase';

const FIRST = "CREATE TABLE note (text TEXT); INSERT INTO note VALUES ('kept')";
const SECOND = 'ALTER TABLE note ADD COLUMN rank INTEGER DEFAULT 1';

function createVersion1File() {
  const file = createFakeDatabaseFile();
  prepareDatabase(file.open(), [FIRST]);
  return file;
}

test('only the pending migrations run', () => {
  const file = createVersion1File();
  prepareDatabase(file.open(), [FIRST, SECOND]);
  expect(file.dumpTables()).toEqual({ note: [{ text: 'kept', rank: 1 }] });
});

test('a migration that fails midway is rolled back', () => {
  const file = createVersion1File();
  expect(() =>
    prepareDatabase(file.open(), [FIRST, `${SECOND}; SELECT missing FROM note`]),
  ).toThrow('no such column');
  expect(file.dumpTables()).toEqual({ note: [{ text: 'kept' }] });
  expect(file.getAll('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('a database of a newer version is refused', () => {
  expect(() => prepareDatabase(createVersion1File().open(), [])).toThrow(NewerDatabaseError);
});

test('foreign keys are enforced', () => {
  const database = createFakeDatabaseFile().open();
  prepareDatabase(database);
  expect(() =>
    database.run("INSERT INTO setListEntry VALUES ('entry', 'list', 'joke', 0)"),
  ).toThrow('FOREIGN KEY');
});
