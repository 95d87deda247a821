import { deleteDiscardedFiles } from '@/lib/recording/discardedFiles';
import { deleteRecording } from '@/lib/recording/repository';
import { createFakeServices } from '@/test/fakes/services';
import { createRange, readSavedSerials } from '@/test/support/audioFiles';
import { advanceSeconds, openRecorder, runUntilSettled } from '@/test/support/recorder';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/**
 * Returns a view of `device` in which each fallible call is a numbered step. A `failure` throws at
 * `faultStep`. A `kill` also throws at every later step, so that nothing more reaches the disk.
 */
function injectFault(device, faultType, faultStep) {
  const progress = { stepCount: 0 };

  function runStep(operation) {
    const step = progress.stepCount++;
    if (faultType === 'kill' && step >= faultStep) device.audio.kill();
    if (faultType === 'kill' ? step >= faultStep : step === faultStep) throw new Error(faultType);
    return operation();
  }

  function instrument(target, methodNames) {
    const methods = methodNames.map((name) => [
      name,
      (...args) => runStep(() => target[name](...args)),
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  const audio = instrument(device.audio, ['requestPermission', 'prepareSegment', 'createPlayer']);
  const files = instrument(device.files, ['getSizeBytes', 'openReader', 'createWriter', 'delete']);
  const services = {
    ...device,
    openDatabase() {
      const database = device.openDatabase();
      return {
        ...instrument(database, ['run']),
        execute: (sql) =>
          sql === 'COMMIT' ? runStep(() => database.execute(sql)) : database.execute(sql),
      };
    },
    audio: {
      ...audio,
      prepareSegment: async (options) => instrument(await audio.prepareSegment(options), ['start']),
    },
    files: {
      ...files,
      openReader: async (uri) => instrument(await files.openReader(uri), ['read', 'close']),
      createWriter: (uri) => instrument(files.createWriter(uri), ['write', 'close']),
    },
  };
  return { services, progress };
}

async function recordTwoSegments({ recorder, showId }) {
  await recorder.start(showId);
  await advanceSeconds(1);
  await recorder.pause();
  await recorder.resume();
  await advanceSeconds(1);
}

async function recordAndStop(context) {
  await recordTwoSegments(context);
  await runUntilSettled(context.recorder.stop());
}

/** Runs `scenario` once per step with a fault there, and calls `verify` after a relaunch. */
async function forEachStep(faultType, { prepare, scenario, verify }) {
  for (let faultStep = 0; ; faultStep++) {
    const device = createFakeServices();
    await prepare(openRecorder(device));
    const { services, progress } = injectFault(device, faultType, faultStep);
    await scenario(openRecorder(services));
    device.audio.kill();

    const relaunched = openRecorder(device);
    await runUntilSettled(relaunched.recorder.recover());
    await verify(relaunched);
    if (progress.stepCount <= faultStep) return expect(faultStep).toBeGreaterThan(5);
  }
}

function expectOnlyListedFiles({ files, getRecordings }) {
  const audioUris = files.listUris().filter((uri) => files.getSizeBytes(uri) > 0);
  expect(audioUris.sort()).toEqual(
    getRecordings()
      .map(({ fileUri }) => fileUri)
      .sort(),
  );
}

async function expectEachFrameOnce(context) {
  const serials = (await readSavedSerials(context)).sort((first, second) => first - second);
  expect(serials).toEqual(createRange(context.audio.frameCount));
  expectOnlyListedFiles(context);
}

describe.each(['kill', 'failure'])('a %s at each step', (faultType) => {
  test('of start, resume, stop and remux loses and duplicates no frame', () =>
    forEachStep(faultType, { prepare() {}, scenario: recordAndStop, verify: expectEachFrameOnce }));

  test('of recovery loses and duplicates no frame', () =>
    forEachStep(faultType, {
      async prepare(context) {
        await recordTwoSegments(context);
        context.audio.kill();
      },
      scenario: ({ recorder }) => runUntilSettled(recorder.recover()),
      verify: expectEachFrameOnce,
    }));

  test('of delete leaves the recording either whole or gone with its file', () =>
    forEachStep(faultType, {
      prepare: recordAndStop,
      scenario({ store, files, getRecordings }) {
        try {
          store.write((transaction) => deleteRecording(transaction, getRecordings()[0].id));
        } catch (error) {
          return expect(error.message).toBe(faultType);
        }
        deleteDiscardedFiles(files, store);
      },
      verify: expectOnlyListedFiles,
    }));
});
