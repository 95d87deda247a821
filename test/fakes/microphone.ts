import type { AudioService, Segment, SegmentEvent, SegmentOptions } from '@/lib/services/audio';

import { createToneStream, FRAME_MS } from './adtsFrames';
import type { FakeFiles } from './files';

const SAMPLE_INTERVAL_MS = 100;

export interface FakeMicrophone extends Omit<AudioService, 'createPlayer'> {
  permission: 'granted' | 'denied' | 'undetermined';
  /** What the user answers while `permission` is undetermined. A promise keeps the prompt open. */
  promptAnswer: boolean | Promise<boolean>;
  settingsOpenCount: number;
  getPrepareOutcome(options: SegmentOptions): 'ready' | 'rejected' | 'hung';
  getLevelDb(durationMs: number): number;
  /** While false, the clock runs but no audio reaches the file. */
  writesAudio: boolean;
  /** The frames written so far, which carry serial numbers from 0. */
  frameCount: number;
  /** Extra time that the next sample covers, to reach a long recording without waiting. */
  skippedMs: number;
  isSessionActive: boolean;
  isRecording(): boolean;
  /** A call `aborted` the segment on iOS, and `suspended` it on Android. */
  beginInterruption(type?: 'aborted' | 'suspended'): void;
  endInterruption(): void;
  pressNotificationStop(): void;
  /** Ends the open segment without an event, as the death of the process does. */
  kill(): void;
}

interface OpenSegment {
  listener(event: SegmentEvent): void;
  timer: ReturnType<typeof setInterval>;
  isSuspended: boolean;
}

/** Writes real ADTS frames to `files` as time passes, also under Jest's fake timers. */
export function createFakeMicrophone(
  files: Pick<FakeFiles, 'setBytes' | 'appendBytes'>,
): FakeMicrophone {
  let openSegment: OpenSegment | null = null;
  let isInterrupted = false;

  function closeSegment(finalEvent?: SegmentEvent): void {
    const segment = openSegment;
    openSegment = null;
    clearInterval(segment?.timer);
    if (finalEvent) segment?.listener(finalEvent);
  }

  function writeFrames(fileUri: string, frameCount: number): void {
    try {
      files.appendBytes(fileUri, createToneStream(frameCount, microphone.frameCount));
      microphone.frameCount += frameCount;
    } catch {
      closeSegment({ type: 'aborted' });
    }
  }

  function createSegment(fileUri: string): Segment {
    let segment: OpenSegment | null = null;
    let durationMs = 0;
    let previousTickMs = 0;

    function handleTick(): void {
      const deltaMs = performance.now() - previousTickMs;
      previousTickMs += deltaMs;
      if (!segment || segment.isSuspended) return;
      const previousFrameCount = Math.floor(durationMs / FRAME_MS);
      durationMs += deltaMs + microphone.skippedMs;
      microphone.skippedMs = 0;
      segment.listener({ type: 'sample', durationMs, levelDb: microphone.getLevelDb(durationMs) });
      if (microphone.writesAudio) {
        writeFrames(fileUri, Math.floor(durationMs / FRAME_MS) - previousFrameCount);
      }
    }

    return {
      fileUri,
      start(listener) {
        if (openSegment) throw new Error('Another segment is already recording.');
        previousTickMs = performance.now();
        const timer = setInterval(handleTick, SAMPLE_INTERVAL_MS);
        segment = openSegment = { listener, timer, isSuspended: false };
      },
      async stop() {
        if (openSegment === segment) closeSegment();
      },
    };
  }

  const microphone: FakeMicrophone = {
    permission: 'undetermined',
    promptAnswer: true,
    settingsOpenCount: 0,
    getPrepareOutcome: () => 'ready',
    getLevelDb: () => -24,
    writesAudio: true,
    frameCount: 0,
    skippedMs: 0,
    isSessionActive: false,
    isRecording: () => openSegment?.isSuspended === false,
    hasPermission: async () => microphone.permission === 'granted',
    async requestPermission() {
      if (microphone.permission === 'undetermined') {
        microphone.permission = (await microphone.promptAnswer) ? 'granted' : 'denied';
      }
      return microphone.permission === 'granted';
    },
    openSettings: () => void microphone.settingsOpenCount++,
    async prepareSegment(options) {
      microphone.isSessionActive = true;
      const outcome = isInterrupted ? 'rejected' : microphone.getPrepareOutcome(options);
      if (outcome === 'rejected') throw new Error('Failed to prepare recorder');
      if (outcome === 'hung') await new Promise(() => {});
      const fileUri = `Audio/recording-${Math.random().toString(36).slice(2)}.aac`;
      files.setBytes(fileUri, new Uint8Array());
      return createSegment(fileUri);
    },
    async endRecordingSession() {
      microphone.isSessionActive = false;
    },
    beginInterruption(type = 'aborted') {
      isInterrupted = true;
      if (type === 'aborted') return closeSegment({ type });
      if (!openSegment) return;
      openSegment.isSuspended = true;
      openSegment.listener({ type });
    },
    endInterruption() {
      isInterrupted = false;
      if (!openSegment?.isSuspended) return;
      openSegment.isSuspended = false;
      openSegment.listener({ type: 'continued' });
    },
    pressNotificationStop: () => closeSegment({ type: 'stoppedByUser' }),
    kill: () => closeSegment(),
  };
  return microphone;
}
