import { createStore } from 'zustand/vanilla';

import { deleteCheckpoint, saveCheckpoint } from '@/lib/database/checkpoints';
import { DOUBLE_TAP_MS } from '@/lib/design/timing';
import type { Services } from '@/lib/services';
import type { DataStore } from '@/lib/store/dataStore';
import type { ReadonlyStore } from '@/lib/store/readonlyStore';

import { recoverTimer, type TimerCheckpoint } from './checkpoint';
import {
  applyEvent,
  createStopwatch,
  type ClockSample,
  type Stopwatch,
  type StopwatchEvent,
} from './stopwatch';

/** The checkpoint is renewed this often, so that a clock change does not skew a recovery. */
const CHECKPOINT_INTERVAL_SEC = 10;

/** `stopped` shows the time of the press while the stopwatch goes on, so "Keep going" loses nothing. */
export type TimerStatus = 'idle' | 'running' | 'paused' | 'stopped';

export interface TimerState {
  showId: string | null;
  status: TimerStatus;
  /** Floored. It drives the digits, the color and the saved duration. */
  elapsedSec: number;
  hasCheckpointFailed: boolean;
}

export interface Timer {
  state: ReadonlyStore<TimerState>;
  /** Starts listening to the clock and the app's lifecycle. Returns a function that ends this. */
  connect(): () => void;
  start(showId: string): void;
  pause(): void;
  resume(): void;
  stop(): void;
  keepGoing(): void;
  /** Returns to `idle` and deletes the checkpoint. */
  reset(): void;
}

const IDLE_STATE: TimerState = {
  showId: null,
  status: 'idle',
  elapsedSec: 0,
  hasCheckpointFailed: false,
};

export function createTimer(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  store: DataStore,
): Timer {
  const getSample = (): ClockSample => ({
    monotonicMs: clock.getMonotonicMs(),
    wallMs: clock.getWallMs(),
  });
  const createFromElapsed = (elapsedMs: number, isRunning: boolean): Stopwatch =>
    createStopwatch({ elapsedMs, isRunning, isInForeground: lifecycle.isActive() }, getSample());

  const recovered = recoverTimer(store, clock.getWallMs());
  let showId = recovered?.showId ?? null;
  let stoppedSec = recovered?.stoppedSec ?? null;
  let stopwatch = createFromElapsed(recovered?.elapsedMs ?? 0, recovered?.isRunning ?? false);
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;
  const state = createStore<TimerState>(() => ({ ...IDLE_STATE, ...getDisplayState() }));

  function getStatus(): TimerStatus {
    if (showId === null) return 'idle';
    if (stoppedSec !== null) return 'stopped';
    return stopwatch.isRunning ? 'running' : 'paused';
  }

  function getDisplayState(): Omit<TimerState, 'hasCheckpointFailed'> {
    return {
      showId,
      status: getStatus(),
      elapsedSec: stoppedSec ?? Math.floor(stopwatch.elapsedMs / 1000),
    };
  }

  function writeCheckpoint(): void {
    const { elapsedMs, isRunning, lastSample } = stopwatch;
    const checkpoint: TimerCheckpoint | null =
      showId === null
        ? null
        : { showId, elapsedMs, isRunning, stoppedSec, wallMs: lastSample.wallMs };
    try {
      store.write((transaction) =>
        checkpoint
          ? saveCheckpoint(transaction, 'timer', checkpoint)
          : deleteCheckpoint(transaction, 'timer'),
      );
      state.setState({ hasCheckpointFailed: false });
    } catch {
      state.setState({ hasCheckpointFailed: checkpoint !== null });
    }
  }

  function publish(): void {
    state.setState(getDisplayState());
    clearTimeout(tickTimeout);
    // Each tick aims at the next whole second of elapsed time, so lateness never accumulates.
    if (stopwatch.isRunning)
      tickTimeout = setTimeout(tick, Math.ceil(1000 - (stopwatch.elapsedMs % 1000)));
  }

  function tick(): void {
    stopwatch = applyEvent(stopwatch, 'tick', getSample());
    publish();
    if (Math.floor(stopwatch.elapsedMs / 1000) % CHECKPOINT_INTERVAL_SEC === 0) writeCheckpoint();
  }

  function dispatch(event: StopwatchEvent): void {
    stopwatch = applyEvent(stopwatch, event, getSample());
    publish();
    writeCheckpoint();
  }

  /** Returns the elapsed milliseconds at this instant, between two ticks. */
  function readElapsedMs(): number {
    stopwatch = applyEvent(stopwatch, 'tick', getSample());
    return stopwatch.elapsedMs;
  }

  function restart(nextShowId: string | null): void {
    showId = nextShowId;
    stoppedSec = null;
    stopwatch = createFromElapsed(0, nextShowId !== null);
    publish();
    writeCheckpoint();
  }

  return {
    state,
    connect() {
      publish();
      const unsubscribeFromStore = store.subscribe(({ shows }) => {
        if (showId !== null && !shows.byId.has(showId)) restart(null);
      });
      const unsubscribeFromLifecycle = lifecycle.subscribe((isActive) => {
        if (showId !== null) dispatch(isActive ? 'foreground' : 'background');
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromLifecycle();
        clearTimeout(tickTimeout);
      };
    },
    start(nextShowId) {
      if (showId !== nextShowId) restart(nextShowId);
    },
    pause() {
      if (getStatus() === 'running' && readElapsedMs() >= DOUBLE_TAP_MS) dispatch('pause');
    },
    resume() {
      if (getStatus() === 'paused') dispatch('resume');
    },
    stop() {
      if (showId === null || stoppedSec !== null || readElapsedMs() < DOUBLE_TAP_MS) return;
      stoppedSec = Math.floor(stopwatch.elapsedMs / 1000);
      dispatch('tick');
    },
    keepGoing() {
      stoppedSec = null;
      dispatch('tick');
    },
    reset: () => restart(null),
  };
}
