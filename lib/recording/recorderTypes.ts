import type { ReadonlyStore } from '@/lib/store/readonlyStore';

import type { Meter } from './meter';
import type { Refusal, SaveJob, SaveResult } from './types';

export type RecorderStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'saving' | 'failed';

export interface RecorderState {
  status: RecorderStatus;
  /** The show of the current or latest recording. */
  showId: string | null;
  /** Whether recording pauses while the app is in the background. */
  isForegroundOnly: boolean;
  /** How the latest recording ended, also if it stopped by itself. Start resets it. */
  result: SaveResult | null;
  /** Recordings of any show whose save failed. */
  unsavedJobs: readonly SaveJob[];
}

/** Commands run in call order and never reject. One that does not fit the status does nothing. */
export interface Recorder {
  state: ReadonlyStore<RecorderState>;
  /** Changes about 10 times a second while recording. */
  meter: ReadonlyStore<Meter>;
  /** From 0 to 1 while the status is `saving`. */
  saveProgress: ReadonlyStore<number>;
  /** Asks for permission if needed. Resolves to null once the microphone is recording. */
  start(showId: string): Promise<Refusal | null>;
  /** Also applies during an interruption, which then does not resume by itself. */
  pause(): Promise<void>;
  resume(): Promise<Refusal | null>;
  /** Stops and saves. Resolves to null if nothing is being recorded, as on a second call. */
  stop(): Promise<SaveResult | null>;
  /** Saves the show's `unsavedJobs` again. Resolves to null if it has none. */
  retrySave(showId: string): Promise<SaveResult | null>;
  /** Saves what an earlier process left pending, without changing the status. */
  recover(): Promise<SaveResult[]>;
  /** Frees the microphone and aborts a save. The audio stays pending, for `recover`. */
  release(): void;
}

/** Whether Stop would save something. */
export function isCapturing(status: RecorderStatus): boolean {
  return ['starting', 'recording', 'paused', 'interrupted'].includes(status);
}
