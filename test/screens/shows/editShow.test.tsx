import { screen } from '@testing-library/react-native';

import { addPendingSegment } from '@/lib/recording/repository';
import { deleteSetList } from '@/lib/setLists/repository';
import { addShow } from '@/test/support/factories';
import { createDevice, launchApp, press, typeText } from '@/test/support/launchApp';

import { addRecording, launchShowDetail, readShows } from './fixtures';

const deleteTuesdayMic = (store, { setListId }) =>
  store.write((transaction) => deleteSetList(transaction, setListId));

async function editNotes() {
  await press('Edit show');
  await typeText('Notes', 'Cold room');
  await press('Save');
}

test('Show Detail has the change after a save', async () => {
  await launchShowDetail();
  await editNotes();
  expect(screen.getByText('Cold room')).toBeOnTheScreen();
});

test('editing the notes changes no other field', async () => {
  const { services } = await launchShowDetail({
    slotSec: 3725,
    actualSec: 301,
    utcOffsetMinutes: 540,
  });
  const [showBefore] = readShows(services);
  await editNotes();
  expect(readShows(services)).toEqual([
    { ...showBefore, notes: 'Cold room', updatedAt: expect.any(String) },
  ]);
});

test('editing another field keeps "(deleted set list)" and its jokes', async () => {
  await launchShowDetail({}, deleteTuesdayMic);
  await editNotes();
  expect(screen.getByText('(deleted set list)')).toBeOnTheScreen();
  expect(screen.getAllByTestId('show-entry')).toHaveLength(2);
});

test('editing another field keeps "No set list"', async () => {
  await launchShowDetail({ setListId: null });
  await editNotes();
  expect(screen.getByText('No set list')).toBeOnTheScreen();
});

test('"(deleted set list)" can be chosen again before saving', async () => {
  await launchShowDetail({}, deleteTuesdayMic);
  await press('Edit show');
  await press(/^Set list, /);
  await press('No set list', 'radio');
  await press(/^Set list, /);
  await press(/^\(deleted set list\)/, 'radio');
  await press('Save');
  expect(screen.getAllByTestId('show-entry')).toHaveLength(2);
});

test('discarding leaves the show unchanged', async () => {
  const { services } = await launchShowDetail();
  await press('Edit show');
  await typeText('Notes', 'Cold room');
  await press('Close');
  await press('Discard');
  expect(screen.getByRole('button', { name: 'Edit show' })).toBeOnTheScreen();
  expect(readShows(services)[0].notes).toBe('');
});

describe('deleting', () => {
  const FILE_URIS = ['recordings/a.m4a', 'recordings/b.m4a'];

  async function requestDeletion() {
    const { services } = createDevice((store) => {
      const showId = addShow(store);
      FILE_URIS.forEach((fileUri) => addRecording(store, showId, fileUri));
    });
    FILE_URIS.forEach((fileUri) => services.files.setBytes(fileUri, new Uint8Array(1)));
    await launchApp(services, '/shows');
    await press(/^The Back Room,/);
    await press('Edit show');
    await press('Delete show');
    return services;
  }

  test('asks first and names the recording count', async () => {
    const services = await requestDeletion();
    expect(screen.getByText(/Its 2 recordings will be deleted too/)).toBeOnTheScreen();
    await press('Cancel');
    expect(readShows(services)).toHaveLength(1);
  });

  test('returns to the list, without the show', async () => {
    await requestDeletion();
    await press('Delete');
    expect(screen.getByText('No shows logged.')).toBeOnTheScreen();
  });

  test('counts a recording that is not saved yet', async () => {
    const { services, showId } = createDevice((store) => {
      const id = addShow(store);
      store.write((transaction) =>
        addPendingSegment(transaction, { id: 'pending', showId: id }, 'Audio/a.aac'),
      );
      return { showId: id };
    });
    services.databaseFile.failWrites();
    await launchApp(services, `/shows/${showId}/edit`);
    await press('Not now');
    await press('Delete show');
    expect(screen.getByText(/Its 1 recording will be deleted too/)).toBeOnTheScreen();
  });

  test('removes the recording files', async () => {
    const services = await requestDeletion();
    await press('Delete');
    expect(services.files.listUris()).toEqual([]);
  });

  test('keeps the recording files if the write fails', async () => {
    const services = await requestDeletion();
    services.databaseFile.failWrites();
    await press('Delete');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(services.files.listUris()).toEqual(FILE_URIS);
  });
});
