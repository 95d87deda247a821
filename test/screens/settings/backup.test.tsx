import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '@/lib/backup/format';
import { BACKUP_V1_TEXT, editBackup } from '@/test/support/backupFixture';
import { addJoke } from '@/test/support/factories';
import { createDevice, launchApp, press } from '@/test/support/launchApp';

import { finishTask, pressAndFinishTask } from './support';

function openSettings() {
  const { services } = createDevice((store) => void addJoke(store, 'Local bit'));
  return launchApp(services, '/settings');
}

async function chooseBackup(services, contents = BACKUP_V1_TEXT) {
  services.documentPicker.selection = contents;
  await pressAndFinishTask('Restore');
}

function readTitles({ databaseFile }) {
  return databaseFile.getAll('SELECT title FROM joke ORDER BY sortIndex').map((row) => row.title);
}

describe('Back up', () => {
  test('shares one versioned JSON file', async () => {
    const { shareSheet } = await openSettings();
    await pressAndFinishTask('Back up');
    expect(shareSheet.files.map((file) => JSON.parse(file.text))).toMatchObject([
      { version: 1, jokes: [{ title: 'Local bit' }] },
    ]);
  });

  test('says that audio is not in the file', async () => {
    await openSettings();
    expect(screen.getByText(/Audio is not in it/)).toBeOnTheScreen();
  });

  test('shows progress', async () => {
    await openSettings();
    await press('Back up');
    expect(screen.getByText('Preparing your backup…')).toBeOnTheScreen();
    await finishTask();
    expect(screen.queryByText('Preparing your backup…')).toBeNull();
  });

  test('offers Retry when sharing fails', async () => {
    const { shareSheet } = await openSettings();
    shareSheet.failsToOpen = true;
    await pressAndFinishTask('Back up');
    expect(screen.getByText('No backup was made')).toBeOnTheScreen();

    shareSheet.failsToOpen = false;
    await pressAndFinishTask('Retry');
    expect(shareSheet.files).toHaveLength(1);
  });
});

describe('Restore', () => {
  test('shows what it will add and update before it writes', async () => {
    const services = await openSettings();
    const [{ id }] = services.databaseFile.getAll('SELECT id FROM joke');
    const newerJoke = { id, title: 'Newer bit', updatedAt: '2999-01-01T00:00:00.000Z' };
    await chooseBackup(
      services,
      editBackup(({ jokes }) => jokes.push({ ...jokes[0], ...newerJoke })),
    );

    expect(screen.getByLabelText('Jokes: 2 to add · 1 to update')).toBeOnTheScreen();
    expect(screen.getByLabelText('Venues: 1 to add')).toBeOnTheScreen();
    expect(readTitles(services)).toEqual(['Local bit']);
  });

  test('shows progress, then merges', async () => {
    const services = await openSettings();
    await chooseBackup(services);
    await press('Restore backup');
    expect(screen.getByRole('button', { name: 'Restoring…' })).toBeBusy();

    await finishTask();
    expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
    expect(readTitles(services)).toEqual(['Local bit', 'Mom, "again"', 'Airport bit']);
  });

  test('changes nothing when its sheet is closed', async () => {
    const services = await openSettings();
    await chooseBackup(services);
    await press('Close');
    expect(screen.queryByText('Restore this backup?')).toBeNull();
    expect(readTitles(services)).toEqual(['Local bit']);
  });

  test('is ready again after the picker is canceled', async () => {
    await chooseBackup(await openSettings(), null);
    expect(screen.getByRole('button', { name: 'Restore' })).not.toBeBusy();
  });

  test('says when the phone has everything already', async () => {
    const services = await openSettings();
    await pressAndFinishTask('Back up');
    await chooseBackup(services, services.shareSheet.files[0].text);
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test.each([
    ['truncated', () => BACKUP_V1_TEXT.slice(0, 900), /cut off/],
    ['foreign', () => '{"notes":[]}', /isn’t a Tightset backup/],
    ['newer', () => editBackup((backup) => (backup.version = 2)), /from a newer Tightset/],
    ['oversized', () => new Uint8Array(MAX_BACKUP_BYTES + 1), /50 MB at most/],
    ['inconsistent', () => editBackup(({ venues }) => venues.pop()), /Show 1 uses a venue/],
  ])('names the cause for a %s file and changes nothing', async (_case, getContents, cause) => {
    const services = await openSettings();
    const tables = services.databaseFile.dumpTables();
    await chooseBackup(services, getContents());
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(services.databaseFile.dumpTables()).toEqual(tables);
  });

  test('reports a file that cannot be read', async () => {
    const services = await openSettings();
    services.documentPicker.failsToRead = true;
    await chooseBackup(services);
    expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
  });

  test('offers Retry when the write fails', async () => {
    const services = await openSettings();
    await chooseBackup(services);
    services.databaseFile.failWrites(3);
    await pressAndFinishTask('Restore backup');
    expect(screen.getByText(/out of storage.*Nothing was changed/)).toBeOnTheScreen();

    services.databaseFile.allowWrites();
    await pressAndFinishTask('Retry');
    expect(readTitles(services)).toHaveLength(3);
  });
});
