import { readCheckpoint } from '@/lib/database/checkpoints';
import type { DataStore } from '@/lib/store/dataStore';

const RECOVERY_PERIOD_MS = 4 * 60 * 60 * 1000;

export interface TimerCheckpoint {
  showId: string;
  elapsedMs: number;
  isRunning: boolean;
  stoppedSec: number | null;
  /** The wall clock when the checkpoint was written. */
  wallMs: number;
}

/** Returns the timer that an earlier process left, advanced to `wallMs`, or null if it has expired. */
export function recoverTimer(store: DataStore, wallMs: number): TimerCheckpoint | null {
  const checkpoint = readCheckpoint<TimerCheckpoint>(store.reader, 'timer');
  if (!checkpoint || !store.getState().shows.byId.has(checkpoint.showId)) return null;

  const ageMs = Math.max(wallMs - checkpoint.wallMs, 0);
  if (ageMs > RECOVERY_PERIOD_MS) return null;
  return {
    ...checkpoint,
    wallMs,
    elapsedMs: checkpoint.elapsedMs + (checkpoint.isRunning ? ageMs : 0),
  };
}
