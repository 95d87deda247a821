/** A smaller excess of the wall clock is jitter. A larger one is a change of date. */
const MIN_SLEEP_MS = 250;
const MAX_SLEEP_MS = 12 * 60 * 60 * 1000;

/** After sleep, the first tick can run this long before the queued background event. */
const LATE_EVENT_WINDOW_MS = 500;

export interface ClockSample {
  monotonicMs: number;
  wallMs: number;
}

export type StopwatchEvent = 'tick' | 'pause' | 'resume' | 'background' | 'foreground';

export interface Stopwatch {
  elapsedMs: number;
  isRunning: boolean;
  isInForeground: boolean;
  lastSample: ClockSample;
  /** A wall clock jump seen in the foreground. It was sleep if a background event follows at once. */
  unconfirmedSleep: { durationMs: number; monotonicMs: number } | null;
}

export function createStopwatch(
  fields: Pick<Stopwatch, 'elapsedMs' | 'isRunning' | 'isInForeground'>,
  sample: ClockSample,
): Stopwatch {
  return { ...fields, lastSample: sample, unconfirmedSleep: null };
}

/** Returns the time that the wall clock counted and the monotonic clock, which stops in sleep, did not. */
function getSleepMs(previous: ClockSample, current: ClockSample): number {
  const excessMs = current.wallMs - previous.wallMs - (current.monotonicMs - previous.monotonicMs);
  return excessMs >= MIN_SLEEP_MS && excessMs <= MAX_SLEEP_MS ? excessMs : 0;
}

function addInterval(stopwatch: Stopwatch, sample: ClockSample): Stopwatch {
  const { lastSample, isRunning, isInForeground } = stopwatch;
  const next = { ...stopwatch, lastSample: sample };
  if (!isRunning) return next;

  next.elapsedMs += sample.monotonicMs - lastSample.monotonicMs;
  const sleepMs = getSleepMs(lastSample, sample);
  if (!isInForeground) next.elapsedMs += sleepMs;
  else if (sleepMs > 0)
    next.unconfirmedSleep = { durationMs: sleepMs, monotonicMs: sample.monotonicMs };
  return next;
}

function enterBackground(stopwatch: Stopwatch): Stopwatch {
  const { unconfirmedSleep, lastSample, elapsedMs } = stopwatch;
  const isConfirmed =
    unconfirmedSleep !== null &&
    lastSample.monotonicMs - unconfirmedSleep.monotonicMs <= LATE_EVENT_WINDOW_MS;
  return {
    ...stopwatch,
    elapsedMs: elapsedMs + (isConfirmed ? unconfirmedSleep.durationMs : 0),
    isInForeground: false,
    unconfirmedSleep: null,
  };
}

/** Counts the time up to `sample`, then applies `event`. */
export function applyEvent(
  stopwatch: Stopwatch,
  event: StopwatchEvent,
  sample: ClockSample,
): Stopwatch {
  const current = addInterval(stopwatch, sample);
  switch (event) {
    case 'tick':
      return current;
    case 'pause':
      return { ...current, isRunning: false };
    case 'resume':
      return { ...current, isRunning: true };
    case 'background':
      return enterBackground(current);
    case 'foreground':
      return { ...current, isInForeground: true };
  }
}
