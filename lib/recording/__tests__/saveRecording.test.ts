import { deleteDiscardedFiles } from '@/lib/recording/discardedFiles';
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

describe('stop', () => {
  test('leaves one .m4a under a relative fileUri, with its size', async () => {
    const { files, showId, stop, getRecordings } = await startRecording(10);
    await stop();
    const [fileUri, ...otherUris] = files.listUris();
    expect(fileUri).toMatch(/^recordings\/[\w-]+\.m4a$/);
    expect(otherUris).toEqual([]);
    expect(getRecordings()).toMatchObject([
      { showId, fileUri, durationSec: 10, sizeBytes: files.getSizeBytes(fileUri) },
    ]);
  });

  test('called twice saves one recording', async () => {
    const { recorder, getRecordings } = await startRecording(10);
    const results = await Promise.all([recorder.stop(), recorder.stop()]);
    expect(results).toMatchObject([{ outcome: 'saved' }, null]);
    expect(getRecordings()).toHaveLength(1);
  });

  test('called during start leaves the microphone off', async () => {
    const { recorder, audio, showId, getRecordings } = openRecorder();
    void recorder.start(showId);
    expect(await recorder.stop()).toMatchObject({ outcome: 'empty' });
    expect([audio.isRecording(), getRecordings()]).toEqual([false, []]);
  });

  test('saves even if the native recorder never confirms', async () => {
    const { stop } = await startRecording(10, ({ audio }) => {
      const { prepareSegment } = audio;
      audio.prepareSegment = async (options) => ({
        ...(await prepareSegment(options)),
        stop: () => new Promise(audio.kill),
      });
    });
    expect(await stop()).toMatchObject({ outcome: 'saved', durationSec: 10 });
  });

  test('lists a file shorter than the elapsed time at its true length, and says so', async () => {
    const { audio, stop, getRecordings } = await startRecording(40);
    audio.writesAudio = false;
    await advanceSeconds(20);
    expect(describeSaveResult(await stop()).detail).toBe(
      'The phone captured only 0:40 of the 1:00 you recorded.',
    );
    expect(getRecordings()).toMatchObject([{ durationSec: 40 }]);
  });

  test('keeps the .m4a if a subscriber of the store throws after the commit', async () => {
    const { store, files, stop, getRecordings } = await startRecording(10);
    store.subscribe(() => {
      throw new Error('subscriber failed');
    });
    await stop();
    expect(files.listUris()).toContain(getRecordings()[0].fileUri);
  });

  test('needs no explanation after an ordinary recording', async () => {
    const { stop } = await startRecording(10.4);
    expect(describeSaveResult(await stop())).toEqual({ title: 'Recording saved', detail: null });
  });
});

describe('audio that cannot be converted', () => {
  test.each([
    ['cannot load the .m4a', null],
    ['reads a wrong duration from the .m4a', 3],
  ])('is kept as it is if the player %s', async (_, durationSec) => {
    const { audio, files, stop, getRecordings } = await startRecording(10);
    const [segmentUri] = files.listUris();
    audio.readDurationSec = () => durationSec;
    expect(await stop()).toMatchObject({ outcome: 'saved', unconvertedCount: 1 });
    expect(getRecordings()).toMatchObject([{ fileUri: segmentUri, durationSec: 10 }]);
    expect(files.listUris()).toEqual([segmentUri]);
  });

  test('is listed beside the converted audio', async () => {
    const { recorder, files, stop, getRecordings } = await startRecording(10);
    const [segmentUri] = files.listUris();
    await recorder.pause();
    files.setBytes(segmentUri, new Uint8Array(50_000).fill(7));
    await recorder.resume();
    await advanceSeconds(5);
    await stop();
    expect(
      getRecordings()
        .map(({ durationSec }) => durationSec)
        .sort(),
    ).toEqual([0, 5]);
    expect(files.getSizeBytes(segmentUri)).toBe(50_000);
  });

  test('has the duration that the player reads, if the phone wrote an .m4a', async () => {
    const { recorder, files, showId, stop, getRecordings } = await startRecording(10);
    await stop();
    await recorder.start(showId);
    const [savedUri, segmentUri] = files.listUris();
    files.setBytes(segmentUri, files.getBytes(savedUri));
    await stop();
    expect(getRecordings()[1]).toMatchObject({ fileUri: segmentUri, durationSec: 10 });
  });
});

describe('a save on a full disk', () => {
  async function failSave() {
    const context = await startRecording(10);
    context.files.freeBytes = 1000;
    expect(await context.stop()).toMatchObject({ outcome: 'failed' });
    return context;
  }

  test('keeps the segment and removes the partial .m4a', async () => {
    const { files, getStatus } = await failSave();
    expect(getStatus()).toBe('failed');
    expect(files.listUris()).toEqual([expect.stringMatching(/\.aac$/)]);
  });

  test('succeeds on retry once there is space', async () => {
    const { recorder, files, showId } = await failSave();
    files.freeBytes = null;
    expect(await recorder.retrySave(showId)).toMatchObject({ outcome: 'saved', durationSec: 10 });
    expect(recorder.state.getState()).toMatchObject({ status: 'idle', unsavedJobs: [] });
  });

  test('neither blocks nor is lost to the next recording', async () => {
    const { recorder, files, showId, stop, getRecordings } = await failSave();
    files.freeBytes = null;
    await recorder.start(showId);
    await advanceSeconds(5);
    await stop();
    await recorder.retrySave(showId);
    expect(getRecordings()).toMatchObject([{ durationSec: 10 }, { durationSec: 5 }]);
  });
});

describe('recover', () => {
  test('turns a kill at 90 s into a 1:30 recording of its show', async () => {
    const { services, audio, files, showId } = await startRecording(90);
    audio.kill();
    const { recorder, getRecordings } = openRecorder(services);
    expect(await runUntilSettled(recorder.recover())).toMatchObject([{ cause: 'recovery' }]);
    expect(getRecordings()).toMatchObject([{ showId, durationSec: 90 }]);
    expect(await readSavedSerials({ files, getRecordings })).toEqual(createRange(audio.frameCount));
  });

  test('says nothing about a kill before the first frame', async () => {
    const { services, audio, files } = await startRecording(0);
    audio.kill();
    expect(await openRecorder(services).recorder.recover()).toEqual([]);
    expect(files.listUris()).toEqual([]);
  });

  test('leaves the recording in progress alone', async () => {
    const { recorder, stop } = await startRecording(5);
    expect(await recorder.recover()).toEqual([]);
    expect(await stop()).toMatchObject({ durationSec: 5 });
  });

  test('saves a recording that was released', async () => {
    const { services, recorder, audio } = await startRecording(5);
    recorder.release();
    await advanceSeconds(10);
    expect(audio.isRecording()).toBe(false);
    expect(await openRecorder(services).recorder.recover()).toMatchObject([{ durationSec: 5 }]);
  });

  test('saves once if it overlaps a released save', async () => {
    const { services, recorder, store, audio } = await startRecording(200);
    const isStarted = new Promise((resolve) => recorder.saveProgress.subscribe(resolve));
    void recorder.stop();
    await isStarted;
    recorder.release();
    const next = openRecorder(services);
    await runUntilSettled(next.recorder.recover());
    expect(store.getState().recordings.rows).toEqual([]);
    expect(await readSavedSerials(next)).toEqual(createRange(audio.frameCount));
  });

  test('never deletes a file that the database does not know', async () => {
    const { recorder, files } = openRecorder();
    files.setBytes('recordings/unknown.m4a', Uint8Array.of(1));
    await recorder.recover();
    expect(files.listUris()).toEqual(['recordings/unknown.m4a']);
  });
});

test('deleting a show discards its saved and its pending audio', async () => {
  const { recorder, store, files, showId, stop } = await startRecording(5);
  await stop();
  await recorder.start(showId);
  await advanceSeconds(5);
  await recorder.pause();
  store.write((transaction) => transaction.run('DELETE FROM show'));
  expect(files.listUris()).toHaveLength(2);
  deleteDiscardedFiles(files, store);
  expect(files.listUris()).toEqual([]);
});
