import { createStore } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import type { SegmentEvent } from '@/lib/services/audio';
import type { DataStore } from '@/lib/store/dataStore';

import { coalesceCalls, createTaskQueue } from './async';
import { findRefusal } from './availability';
import { createCapture, type Capture } from './capture';
import { addSample, INITIAL_METER } from './meter';
import type { Recorder, RecorderState, RecorderStatus } from './recorderTypes';
import { createSaver } from './saver';
import { hasSpaceToContinue } from './storage';
import type { Refusal, SaveJob, SaveResult } from './types';

const KEEP_AWAKE_TAG = 'recorder';
/** iOS does not report the end of an interruption, but refuses the microphone until then. */
const AUTO_RESUME_INTERVAL_MS = 1000;

export function createRecorder(
  services: Pick<Services, 'audio' | 'files' | 'lifecycle' | 'keepAwake' | 'createId'>,
  store: DataStore,
): Recorder {
  const { audio, files, keepAwake } = services;
  const state = createStore<RecorderState>(() => ({
    status: 'idle',
    showId: null,
    isForegroundOnly: false,
    result: null,
    unsavedJobs: [],
  }));
  const meter = createStore(() => INITIAL_METER);
  const saver = createSaver(services, store, state);
  const enqueue = createTaskQueue();
  let capture: Capture | null = null;
  let autoResumeTimer: ReturnType<typeof setTimeout> | undefined;

  function hasStatus(...statuses: RecorderStatus[]): boolean {
    return statuses.includes(state.getState().status);
  }

  function setStatus(status: RecorderStatus, fields?: Partial<RecorderState>): void {
    clearTimeout(autoResumeTimer);
    if (status === 'idle' || status === 'failed') keepAwake.deactivate(KEEP_AWAKE_TAG);
    else keepAwake.activate(KEEP_AWAKE_TAG);
    state.setState({ ...fields, status });
  }

  function stopIfStorageIsLow(): void {
    if (!hasSpaceToContinue(files, meter.getState().elapsedSec)) void enqueueStop('lowStorage');
  }

  function handleSample(elapsedMs: number, levelDb: number): void {
    const isNewSecond = Math.floor(elapsedMs / 1000) !== meter.getState().elapsedSec;
    // Rendering every sample behind a locked screen would only drain the battery.
    if (!isNewSecond && !services.lifecycle.isActive()) return;
    meter.setState((current) => addSample(current, elapsedMs, levelDb));
    if (isNewSecond) stopIfStorageIsLow();
  }

  function handleSegmentEvent(event: SegmentEvent): void {
    switch (event.type) {
      case 'sample':
        return handleSample(event.durationMs, event.levelDb);
      case 'suspended':
        return setStatus('interrupted');
      case 'continued':
        return setStatus('recording');
      case 'aborted':
        setStatus('interrupted');
        return void enqueue(closeAbortedSegment);
      case 'stoppedByUser':
        return void enqueueStop('user');
    }
  }

  async function closeAbortedSegment(): Promise<void> {
    if (!hasStatus('interrupted')) return;
    await capture?.closeSegment();
    scheduleAutoResume();
    stopIfStorageIsLow();
  }

  function scheduleAutoResume(): void {
    clearTimeout(autoResumeTimer);
    autoResumeTimer = setTimeout(
      () => enqueue(async () => hasStatus('interrupted') && resume()),
      AUTO_RESUME_INTERVAL_MS,
    );
  }

  async function openSegment(): Promise<boolean> {
    const options = await capture?.openSegment();
    if (options) setStatus('recording', { isForegroundOnly: !options.allowsBackground });
    return Boolean(options);
  }

  async function endCapture(): Promise<void> {
    await capture?.closeSegment();
    capture = null;
    await audio.endRecordingSession();
  }

  async function start(showId: string): Promise<Refusal | null> {
    if (capture) return capture.showId === showId ? null : 'failure';
    meter.setState(INITIAL_METER);
    setStatus('starting', { showId, result: null, isForegroundOnly: false });

    const refusal = await findRefusal(services, { shouldPrompt: true });
    if (!refusal) {
      capture = createCapture(
        audio,
        store,
        { id: services.createId(), showId },
        handleSegmentEvent,
      );
      if (await openSegment()) return null;
      await endCapture();
    }
    setStatus('idle');
    return refusal ?? 'failure';
  }

  async function pause(): Promise<void> {
    if (!hasStatus('recording', 'interrupted')) return;
    setStatus('paused');
    await capture?.closeSegment();
  }

  async function resume(): Promise<Refusal | null> {
    if (!hasStatus('paused', 'interrupted') || (await openSegment())) return null;
    if (hasStatus('interrupted')) scheduleAutoResume();
    return 'failure';
  }

  function beginSaving(showId: string): void {
    saver.progress.setState(0);
    setStatus('saving', { showId });
  }

  function finishSaving(result: SaveResult): SaveResult {
    setStatus(result.outcome === 'failed' ? 'failed' : 'idle', { result });
    return result;
  }

  function enqueueStop(cause: SaveJob['cause']): Promise<SaveResult | null> {
    return enqueue(async () => {
      if (!capture) return null;
      const { id, showId } = capture;
      beginSaving(showId);
      await endCapture();
      const { elapsedSec } = meter.getState();
      return finishSaving(await saver.save({ id, showId, cause, elapsedSec }));
    });
  }

  async function retrySave(showId: string): Promise<SaveResult | null> {
    const jobs = state.getState().unsavedJobs.filter((job) => job.showId === showId);
    if (capture || jobs.length === 0) return null;
    beginSaving(showId);
    let result: SaveResult | null = null;
    for (const job of jobs) {
      result = await saver.save(job);
      if (result.outcome === 'failed') break;
    }
    return result && finishSaving(result);
  }

  function release(): void {
    saver.abort();
    void enqueue(async () => {
      if (!capture) return;
      setStatus('idle');
      await endCapture();
    });
  }

  return {
    state,
    meter,
    saveProgress: saver.progress,
    start: coalesceCalls((showId: string) => enqueue(() => start(showId))),
    pause: () => enqueue(pause),
    resume: () => enqueue(resume),
    stop: () => enqueueStop('user'),
    retrySave: (showId) => enqueue(() => retrySave(showId)),
    recover: () => enqueue(() => saver.recover(capture?.id)),
    release,
  };
}
