import { act, screen } from '@testing-library/react-native';

import { addShow } from '@/test/support/factories';
import { advanceTime, createDevice, launchApp, press } from '@/test/support/launchApp';

export const getScrubber = () => screen.getByRole('slider', { name: 'Position' });

/** Launches on the detail screen of a new show, after applying `configure` to the device. */
export async function openShow(configure = (services) => {}) {
  const { services, showId } = createDevice((store) => ({ showId: addShow(store) }));
  configure(services);
  await launchApp(services, `/shows/${showId}`);
  return {
    services,
    showId,
    audio: services.audio,
    files: services.files,
    getRecordingRows: () => services.databaseFile.getAll('SELECT * FROM recording'),
  };
}

export async function openRecorderScreen(configure?) {
  const context = await openShow(configure);
  await press('Record');
  return context;
}

export async function startRecording(seconds, configure?) {
  const context = await openRecorderScreen(configure);
  await press('Start');
  await advanceTime(seconds * 1000);
  return context;
}

export async function stopRecording() {
  await press('Stop');
  await advanceTime(100);
}

/** Runs an event of the operating system, and lets the app react. */
export async function emitSystemEvent(emit) {
  act(() => void emit());
  await advanceTime();
}
