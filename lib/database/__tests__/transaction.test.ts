import { createFakeDatabaseFile } from '@/test/fakes/database';

import { runTransaction } from '../transaction';

test('the original error is rethrown when SQLite has already rolled back', () => {
  const database = createFakeDatabaseFile().open();
  const failOnFullDisk = () => {
    database.execute('ROLLBACK');
    throw new Error('database or disk is full');
  };
  expect(() => runTransaction(database, failOnFullDisk)).toThrow('database or disk is full');
});
