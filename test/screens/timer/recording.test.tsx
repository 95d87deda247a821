import { act, screen } from '@testing-library/react-native';

import { advanceTime, press, restartApp } from '@/test/support/launchApp';

import { getActualSec, getDigits, openTimer } from './openTimer';

const getRecordedSeconds = (services) =>
  services.databaseFile.getAll('SELECT durationSec FROM recording').map((row) => row.durationSec);

async function startRecordingTimer(prepareDevice = (services) => undefined) {
  const services = await openTimer();
  prepareDevice(services);
  await press('Record audio', 'switch');
  await press('Start');
  return services;
}

async function stopAndChoose(choice) {
  await press('Stop');
  await press(choice);
  await advanceTime(2000);
}

test('one Start runs both, and one Stop saves both', async () => {
  const services = await startRecordingTimer();
  await advanceTime(10_200);
  await stopAndChoose('Save as actual duration');
  expect([getActualSec(services), getRecordedSeconds(services)]).toEqual([10, [10]]);
});

test('Discard keeps the audio', async () => {
  const services = await startRecordingTimer();
  await advanceTime(10_200);
  await stopAndChoose('Discard');
  expect(getRecordedSeconds(services)).toEqual([10]);
});

test('Pause pauses the recording too', async () => {
  const services = await startRecordingTimer();
  await advanceTime(5100);
  await press('Pause');
  await advanceTime(30_000);
  await press('Resume');
  await advanceTime(5100);
  await stopAndChoose('Discard');
  expect(getRecordedSeconds(services)).toEqual([10]);
});

test('60 s, a 20 s call and 30 s give a 1:30 recording while the timer reads 1:50', async () => {
  const services = await startRecordingTimer();
  await advanceTime(60_000);
  act(() => services.audio.beginInterruption('suspended'));
  await advanceTime(20_000);
  act(() => services.audio.endInterruption());
  await advanceTime(30_200);
  await stopAndChoose('Save as actual duration');
  expect([getActualSec(services), getRecordedSeconds(services)]).toEqual([110, [90]]);
});

test('an interruption is reported on the timer', async () => {
  const services = await startRecordingTimer();
  act(() => services.audio.beginInterruption());
  await advanceTime(100);
  expect(screen.getByText('Paused — interrupted')).toBeOnTheScreen();
});

test.each([
  [
    'a refused microphone',
    ({ audio }) => (audio.permission = 'denied'),
    /Microphone access is off/,
  ],
  ['full storage', ({ files }) => (files.freeBytes = 99_999_999), /Not enough storage/],
])('%s is reported and does not block the timer', async (_name, prepareDevice, message) => {
  await startRecordingTimer(prepareDevice);
  await advanceTime(3000);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getDigits()).toBe('0:03');
});

test('a recording that stopped for lack of storage is explained after the set', async () => {
  const services = await startRecordingTimer();
  await advanceTime(10_200);
  services.files.freeBytes = 1_000_000;
  await advanceTime(5000);
  await stopAndChoose('Save as actual duration');
  expect(screen.getByText(/^Recording stopped at 0:11/)).toBeOnTheScreen();
});

test('a timer that is recovered after a kill can record again', async () => {
  const services = await startRecordingTimer();
  await advanceTime(10_200);
  services.audio.kill();
  await restartApp(services);
  await advanceTime(2000);
  await press('OK');
  await press('Record');
  expect(services.audio.isRecording()).toBe(true);
});
