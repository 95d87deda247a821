import { describeSaveResult } from '@/lib/recording/messages';
import { createRange, readSavedSerials } from '@/test/support/audioFiles';
import {
  advanceSeconds,
  openRecorder,
  runUntilSettled,
  startRecording,
} from '@/test/support/recorder';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('start', () => {
  test('is refused without microphone permission', async () => {
    const { recorder, audio, showId, getStatus } = openRecorder();
    audio.promptAnswer = false;
    expect(await recorder.start(showId)).toBe('permission');
    expect(getStatus()).toBe('idle');
  });

  test.each([
    [99_999_999, 'storage'],
    [100_000_000, null],
    [null, null],
  ])('with %s free bytes gives the refusal %s', async (freeBytes, expected) => {
    const { recorder, files, showId } = openRecorder();
    files.freeBytes = freeBytes;
    expect(await recorder.start(showId)).toBe(expected);
  });

  test('called twice opens one segment', async () => {
    const { recorder, files, showId } = openRecorder();
    await Promise.all([recorder.start(showId), recorder.start(showId)]);
    await recorder.start(showId);
    expect(files.listUris()).toHaveLength(1);
  });

  test.each(['rejected', 'hung'])(
    'falls back to the foreground if prepare is %s',
    async (outcome) => {
      const { recorder } = await startRecording(1, ({ audio }) => {
        audio.getPrepareOutcome = ({ allowsBackground }) => (allowsBackground ? outcome : 'ready');
      });
      expect(recorder.state.getState()).toMatchObject({
        status: 'recording',
        isForegroundOnly: true,
      });
    },
  );

  test('falls back to .m4a if ADTS cannot be prepared', async () => {
    const { recorder } = await startRecording(1, ({ audio }) => {
      audio.getPrepareOutcome = ({ container }) => (container === 'adts' ? 'rejected' : 'ready');
    });
    expect(recorder.state.getState()).toMatchObject({
      status: 'recording',
      isForegroundOnly: false,
    });
  });

  test('frees a segment that becomes ready after its timeout', async () => {
    const stop = jest.fn(async () => {});
    await startRecording(10, ({ audio }) => {
      jest
        .spyOn(audio, 'prepareSegment')
        .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 6000, { stop })));
    });
    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('fails and frees the session and the screen if every prepare hangs', async () => {
    const { recorder, audio, services, showId } = openRecorder();
    audio.getPrepareOutcome = () => 'hung';
    expect(await runUntilSettled(recorder.start(showId))).toBe('failure');
    expect(audio.isSessionActive).toBe(false);
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  test('does not record audio whose file it cannot store in the database', async () => {
    const { recorder, audio, services, showId } = openRecorder();
    services.databaseFile.failWrites();
    expect(await recorder.start(showId)).toBe('failure');
    expect(audio.isRecording()).toBe(false);
  });
});

describe('while recording', () => {
  test('keeps the screen on until the recording is saved', async () => {
    const { services, stop } = await startRecording(1);
    expect([...services.keepAwake.activeTags]).toEqual(['recorder']);
    await stop();
    expect(services.keepAwake.activeTags.size).toBe(0);
  });

  test('updates the meter without notifying subscribers of the state', async () => {
    const { recorder } = await startRecording(0);
    const listener = jest.fn();
    recorder.state.subscribe(listener);
    await advanceSeconds(3);
    expect(recorder.meter.getState().elapsedSec).toBe(3);
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    [-160, 0],
    [NaN, 0],
    [-60, 0],
    [-30, 0.5],
    [3, 1],
  ])('shows %d dBFS as level %d', async (levelDb, expected) => {
    const { recorder } = await startRecording(1, ({ audio }) => (audio.getLevelDb = () => levelDb));
    expect(recorder.meter.getState().levels.at(-1)).toBe(expected);
  });

  test('updates the meter once a second in the background', async () => {
    const { recorder } = await startRecording(0, ({ lifecycle }) => lifecycle.setActive(false));
    const listener = jest.fn();
    recorder.meter.subscribe(listener);
    await advanceSeconds(3);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('reports silence from 10 s at the floor until the next sound', async () => {
    const { recorder } = await startRecording(9.9, ({ audio }) => {
      audio.getLevelDb = (durationMs) => (durationMs <= 10_000 ? -160 : -20);
    });
    expect(recorder.meter.getState().isSilent).toBe(false);
    await advanceSeconds(0.1);
    expect(recorder.meter.getState().isSilent).toBe(true);
    await advanceSeconds(0.1);
    expect(recorder.meter.getState().isSilent).toBe(false);
  });

  test('stops and saves while the conversion still fits', async () => {
    const { recorder, files, getRecordings } = await startRecording(60);
    files.freeBytes = 20_000_000;
    await advanceSeconds(5);
    expect(getRecordings()).toMatchObject([{ durationSec: 61 }]);
    expect(describeSaveResult(recorder.state.getState().result).detail).toBe(
      'Recording stopped at 1:01 because storage is almost full.',
    );
  });

  test('saves when Stop is pressed in the notification', async () => {
    const { audio, services, getRecordings } = await startRecording(120);
    services.lifecycle.setActive(false);
    const timerSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    audio.pressNotificationStop();
    await advanceSeconds(0);
    timerSpy.mockRestore();
    expect(getRecordings()).toMatchObject([{ durationSec: 120 }]);
  });
});

describe('pause', () => {
  test('leaves the paused time out of one recording', async () => {
    const { recorder, stop, getRecordings } = await startRecording(5);
    await recorder.pause();
    await advanceSeconds(30);
    await Promise.all([recorder.resume(), recorder.resume()]);
    await advanceSeconds(7);
    expect(await stop()).toMatchObject({ elapsedSec: 12, durationSec: 12 });
    expect(getRecordings()).toHaveLength(1);
  });

  test('stays paused if the microphone refuses to resume', async () => {
    const { recorder, audio, getStatus } = await startRecording(5);
    await recorder.pause();
    audio.beginInterruption();
    expect(await recorder.resume()).toBe('failure');
    audio.endInterruption();
    await advanceSeconds(5);
    expect(getStatus()).toBe('paused');
  });
});

describe.each(['aborted', 'suspended'])('an interruption that leaves the segment %s', (type) => {
  test('of 20 s between 60 s and 30 s gives one 1:30 recording', async () => {
    const { audio, files, stop, getStatus, getRecordings } = await startRecording(60);
    audio.beginInterruption(type);
    await advanceSeconds(19.9);
    expect(getStatus()).toBe('interrupted');
    audio.endInterruption();
    await advanceSeconds(30.1);
    await stop();
    expect(getRecordings()).toMatchObject([{ durationSec: 90 }]);
    expect(await readSavedSerials({ files, getRecordings })).toEqual(createRange(audio.frameCount));
  });

  test('does not resume after the user pauses during it', async () => {
    const { recorder, audio, getStatus } = await startRecording(5);
    audio.beginInterruption(type);
    await recorder.pause();
    audio.endInterruption();
    await advanceSeconds(10);
    expect([getStatus(), audio.isRecording()]).toEqual(['paused', false]);
  });

  test('does not resume after Stop', async () => {
    const { audio, stop, getStatus } = await startRecording(5);
    audio.beginInterruption(type);
    expect(await stop()).toMatchObject({ outcome: 'saved', durationSec: 5 });
    audio.endInterruption();
    await advanceSeconds(10);
    expect([getStatus(), audio.isRecording()]).toEqual(['idle', false]);
  });

  test('still resumes by itself after a refused Resume', async () => {
    const { recorder, audio, getStatus } = await startRecording(5);
    audio.beginInterruption(type);
    expect(await recorder.resume()).toBe('failure');
    audio.endInterruption();
    await advanceSeconds(1);
    expect(getStatus()).toBe('recording');
  });
});
