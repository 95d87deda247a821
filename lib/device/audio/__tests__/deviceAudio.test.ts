import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceAudioServices } from '@/lib/device/audio';
import { createPlayback } from '@/lib/recording/playback';
import { system } from '@/test/fakes/expoAudio';
import { native, resetNativeState } from '@/test/fakes/expoAudio/state';
import { disk, moveDocumentsDirectory, Paths, resetDisk } from '@/test/fakes/expoFileSystem';
import { createFakeServices } from '@/test/fakes/services';
import { advanceSeconds, openRecorder, runUntilSettled } from '@/test/support/recorder';

jest.mock('expo-audio', () => jest.requireActual('@/test/fakes/expoAudio'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const isIos = Platform.OS === 'ios';

function setPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetDisk();
  resetNativeState();
  system.setBackground(false);
  setPlatformVersion(isIos ? '26.0' : 35);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

function openDeviceRecorder() {
  return openRecorder({ ...createFakeServices(), ...createDeviceAudioServices() });
}

async function record(seconds) {
  const context = openDeviceRecorder();
  expect(await context.recorder.start(context.showId)).toBeNull();
  await advanceSeconds(seconds);
  return { ...context, stop: () => runUntilSettled(context.recorder.stop()) };
}

async function recordAndOpenPlayback() {
  const { services, stop, getRecordings } = await record(10);
  await stop();
  const [recording] = getRecordings();
  const playback = createPlayback(services);
  return { playback, recording, getTrack: () => playback.state.getState().tracks[recording.id] };
}

describe('recording', () => {
  test('asks for mono AAC in ADTS at 44.1 kHz and 64 kbit/s', async () => {
    await record(1);
    expect(native.recorders[0].options).toMatchObject({
      extension: '.aac',
      sampleRate: 44100,
      numberOfChannels: 1,
      bitRate: 64000,
      ...(isIos ? { outputFormat: 'aac ' } : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
    });
  });

  test('reports the level and the elapsed time', async () => {
    const { recorder } = await record(3);
    const { elapsedSec, levels } = recorder.meter.getState();
    expect([elapsedSec, levels.at(-1)]).toEqual([3, 0.5]);
  });

  test('leaves one .m4a, and no native resource in use', async () => {
    const { stop } = await record(10);
    expect(await stop()).toMatchObject({ outcome: 'saved', durationSec: 10, unconvertedCount: 0 });
    expect(disk.files.listUris()).toEqual([
      expect.stringMatching(/Documents\/recordings\/.*\.m4a$/),
    ]);
    expect([...native.recorders, ...native.players].every((each) => each.isReleased)).toBe(true);
    expect(disk.openHandleCount).toBe(0);
    expect(native).toMatchObject({ isSessionActive: false, isFocusRequested: false });
  });

  test('continues in the background', async () => {
    const { stop } = await record(5);
    system.setBackground(true);
    await advanceSeconds(20);
    system.setBackground(false);
    expect(await stop()).toMatchObject({ durationSec: 25 });
  });

  test('of 60 s, a 20 s call and 30 s gives one 1:30 recording', async () => {
    const { stop, getStatus, getRecordings } = await record(60);
    system.beginCall();
    await advanceSeconds(20);
    expect(getStatus()).toBe('interrupted');
    system.endCall();
    await advanceSeconds(30);
    await stop();
    expect(getRecordings()).toMatchObject([{ durationSec: 90 }]);
  });

  test('that the user paused is not restarted by the end of a call', async () => {
    const { recorder, stop } = await record(5);
    await recorder.pause();
    system.beginCall();
    system.endCall();
    await advanceSeconds(10);
    expect(await stop()).toMatchObject({ durationSec: 5 });
  });

  test('is refused if the native recorder silently does not start', async () => {
    const { AudioRecorder } = jest.requireMock('expo-audio').AudioModule;
    jest.spyOn(AudioRecorder.prototype, 'record').mockImplementation();
    const { recorder, showId } = openDeviceRecorder();
    expect(await recorder.start(showId)).toBe('failure');
    expect(native.recorders[0].isReleased).toBe(true);
  });

  test('is saved if the native stop rejects', async () => {
    const { stop } = await record(5);
    native.recorders[0].stop = () => Promise.reject(new Error('The activity is gone'));
    expect(await stop()).toMatchObject({ durationSec: 5 });
    expect(native.recorders[0].isRecording).toBe(false);
  });

  test('is refused without microphone permission', async () => {
    native.hasMicrophonePermission = false;
    const { recorder, showId } = openDeviceRecorder();
    expect(await recorder.start(showId)).toBe('permission');
  });

  test.each([
    [5e7, 'storage'],
    [null, null],
  ])('with %s bytes available gives the refusal %s', async (freeBytes, expected) => {
    Paths.availableDiskSpace = freeBytes;
    const { recorder, showId } = openDeviceRecorder();
    expect(await recorder.start(showId)).toBe(expected);
  });

  test('is not stopped by a player', async () => {
    const { audio, stop } = await record(5);
    const player = audio.createPlayer('recordings/other.m4a', () => {});
    await player.play();
    player.release();
    await advanceSeconds(5);
    expect(native.mode.allowsRecording).toBe(true);
    expect(await stop()).toMatchObject({ outcome: 'saved' });
  });
});

if (isIos) {
  test.each([
    ['AVAudioRecorder stops by itself', (recorder) => recorder.stopUnderlyingRecorder()],
    ['media services are reset', (recorder) => recorder.setState('prepared')],
  ])('continues in a new segment after %s', async (_, interrupt) => {
    const { stop } = await record(10);
    interrupt(native.recorders[0]);
    await advanceSeconds(11);
    expect(await stop()).toMatchObject({ durationSec: 20 });
  });

  test('starts no player while recording', async () => {
    await record(5);
    expect(native.players).toEqual([]);
  });
} else {
  test('follows a call in the background without timers, and keeps its foreground service', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const { stop } = await record(10);
    const pollIndex = setIntervalSpy.mock.calls.findIndex(([{ name }]) => name === 'poll');
    clearInterval(setIntervalSpy.mock.results[pollIndex].value);
    system.setBackground(true);
    system.beginCall();
    await advanceSeconds(20);
    system.endCall();
    await advanceSeconds(10);
    expect(native.isForegroundServiceRunning).toBe(true);
    expect(await stop()).toMatchObject({ durationSec: 20 });
  });

  test('records in the foreground only without notification permission', async () => {
    native.hasNotificationPermission = false;
    const { recorder, stop } = await record(5);
    system.setBackground(true);
    await advanceSeconds(20);
    expect(recorder.state.getState()).toMatchObject({
      status: 'interrupted',
      isForegroundOnly: true,
    });
    system.setBackground(false);
    await advanceSeconds(5);
    expect(await stop()).toMatchObject({ durationSec: 10 });
  });

  test.each([
    [32, 0],
    [33, 1],
  ])('at API level %i asks for notifications %i times', async (apiLevel, expected) => {
    setPlatformVersion(apiLevel);
    const { audio } = createDeviceAudioServices();
    await audio.requestPermission();
    await audio.requestPermission();
    expect(native.notificationRequestCount).toBe(expected);
  });

  test.each([
    [25, 'duckOthers'],
    [26, 'doNotMix'],
  ])('at API level %i takes audio focus as %s', async (apiLevel, expected) => {
    setPlatformVersion(apiLevel);
    await record(1);
    expect(native.mode.interruptionMode).toBe(expected);
  });

  test("saves on the notification's Stop action", async () => {
    const { getRecordings } = await record(10);
    await native.recorders[0].stop();
    await advanceSeconds(1);
    expect(getRecordings()).toMatchObject([{ durationSec: 10 }]);
  });

  test('continues in a new segment after an encoder error', async () => {
    const { stop } = await record(10);
    native.recorders[0].emit({ isFinished: true, hasError: true });
    await advanceSeconds(11);
    expect(await stop()).toMatchObject({ durationSec: 20 });
  });

  test('keeps recording if the silent player fails', async () => {
    const { getStatus } = await record(5);
    native.players[0].emit({ playing: false, playbackState: 'idle', error: 'Source error' });
    await advanceSeconds(0.5);
    expect(getStatus()).toBe('recording');
  });
}

describe('playback', () => {
  test('is audible with the silent switch on', async () => {
    const { playback, recording } = await recordAndOpenPlayback();
    playback.play(recording);
    await advanceSeconds(1);
    expect(native.players.at(-1).playing).toBe(true);
    expect(native.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
  });

  test('works after the documents directory moves', async () => {
    const { playback, recording, getTrack } = await recordAndOpenPlayback();
    moveDocumentsDirectory('file:///app-2/Documents/');
    playback.play(recording);
    await advanceSeconds(2);
    expect(getTrack()).toEqual({ isPlaying: true, positionSec: 2, hasFailed: false });
  });

  test('seeks exactly', async () => {
    const { playback, recording, getTrack } = await recordAndOpenPlayback();
    playback.play(recording);
    playback.seekTo(recording, 7);
    await advanceSeconds(1);
    expect(getTrack().positionSec).toBe(8);
  });

  test('returns the audio session at the end', async () => {
    const { playback, recording, getTrack } = await recordAndOpenPlayback();
    playback.play(recording);
    await advanceSeconds(11);
    expect(getTrack()).toMatchObject({ isPlaying: false, positionSec: 0 });
    expect(native).toMatchObject({ isSessionActive: false, isFocusRequested: false });
  });

  test('reports a file that the player cannot load', async () => {
    const { playback, recording, getTrack } = await recordAndOpenPlayback();
    native.failsPlayerLoad = true;
    playback.play(recording);
    await advanceSeconds(0);
    expect(getTrack().hasFailed).toBe(true);
  });
});

test('opens the system settings through expo-linking', () => {
  createDeviceAudioServices().audio.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('deleting a missing file does nothing', () => {
  expect(() => createDeviceAudioServices().files.delete('recordings/missing.m4a')).not.toThrow();
});
