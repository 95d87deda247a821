import { createBackup, createBackupFile } from '@/lib/backup/createBackup';
import { parseBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { createJoke } from '@/lib/jokes/repository';
import { BACKUP_V1_TEXT } from '@/test/support/backupFixture';
import { addShow, openTestStore } from '@/test/support/factories';

// Users keep files like this one. Never edit the fixture: a new version gets a fixture of its own.
test('a version 1 backup restores with every value that it holds', () => {
  const { store } = openTestStore();
  restoreBackup(store, parseBackup(Buffer.from(BACKUP_V1_TEXT)));

  const { jokes, setLists, venues, shows } = JSON.parse(BACKUP_V1_TEXT);
  expect(createBackup(store, 0)).toMatchObject({ jokes, setLists, venues, shows });
});

test('the file is named after the local date', () => {
  const lateEveningMs = new Date(2027, 0, 9, 23, 59).getTime();
  expect(createBackupFile(openTestStore().store, lateEveningMs).name).toBe(
    'tightset-backup-2027-01-09.json',
  );
});

test('no file is made if its size in bytes is more than Restore accepts', () => {
  const { store } = openTestStore();
  const joke = { title: 'Long', status: 'solid', durationSec: 0, notes: '笑'.repeat(20_000) };
  store.write((transaction) => Array.from({ length: 834 }, () => createJoke(transaction, joke)));
  expect(() => createBackupFile(store, 0)).toThrow('tooLarge');
});

test('no file is made if it has a record that Restore rejects', () => {
  const { store } = openTestStore();
  addShow(store, { performedAt: 'yesterday' });
  expect(() => createBackupFile(store, 0)).toThrow('Show 1 has a missing or invalid “performedAt”');
});
