import { createRecorder } from '@/lib/recording/recorder';
import { openDataStore } from '@/lib/store/dataStore';
import { createFakeServices } from '@/test/fakes/services';

import { addShow } from './factories';

/** Starts a process on the device `services`. Needs Jest's fake timers. */
export function openRecorder(services = createFakeServices()) {
  const store = openDataStore(services);
  const recorder = createRecorder(services, store);
  const getRecordings = () => store.getState().recordings.rows;
  return {
    services,
    audio: services.audio,
    files: services.files,
    store,
    recorder,
    showId: store.getState().shows.rows[0]?.id ?? addShow(store),
    getStatus: () => recorder.state.getState().status,
    getRecordings,
  };
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** Advances the fake timers until `promise` settles. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  const trackedPromise = promise.finally(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) await jest.advanceTimersByTimeAsync(10);
  return trackedPromise;
}

/** Opens a recorder, applies `configure` to its services, and records for `seconds`. */
export async function startRecording(seconds, configure = (services) => {}) {
  const context = openRecorder();
  configure(context.services);
  expect(await runUntilSettled(context.recorder.start(context.showId))).toBeNull();
  await advanceSeconds(seconds);
  return { ...context, stop: () => runUntilSettled(context.recorder.stop()) };
}
