import { completePendingRecording } from '@/lib/recording/repository';
import { addJoke, addSetList, addShow } from '@/test/support/factories';
import { createDevice, launchApp } from '@/test/support/launchApp';

/** Sat, Jan 10, 2026, 9:30 PM at the factory's offset. */
export const PAST_TIME = '2026-01-11T03:30:00.000Z';

/** Adds "Tuesday mic": two jokes, 4:15 in all, with a target of 5:00. */
export function addTuesdayMic(store) {
  const jokeIds = [
    addJoke(store, 'Airport bit', { durationSec: 150, notes: 'Open on the TSA line.' }),
    addJoke(store, 'Self-checkout', { durationSec: 105, status: 'solid' }),
  ];
  return { jokeIds, setListId: addSetList(store, 'Tuesday mic', jokeIds, 300) };
}

export function addRecording(store, showId, fileUri) {
  store.write((transaction) =>
    completePendingRecording(transaction, 'pending', [
      { showId, fileUri, durationSec: 10, sizeBytes: 1, createdAt: transaction.now },
    ]),
  );
}

/** Opens Show Detail on a past show of "Tuesday mic". `prepare` changes the data beforehand. */
export async function launchShowDetail(fields = {}, prepare = (store, ids) => undefined) {
  const device = createDevice((store) => {
    const { jokeIds, setListId } = addTuesdayMic(store);
    const showId = addShow(store, { setListId, performedAt: PAST_TIME, ...fields });
    prepare(store, { jokeIds, setListId, showId });
    return { jokeIds, setListId, showId };
  });
  await launchApp(device.services, `/shows/${device.showId}`);
  return device;
}

export const readShows = (services) => services.databaseFile.getAll('SELECT * FROM show');
