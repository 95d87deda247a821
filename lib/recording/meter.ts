/** How many levels the meter keeps, which is 4 s. */
export const LEVEL_COUNT = 40;

const FLOOR_DB = -60;
const SILENCE_WARNING_MS = 10_000;

export interface Meter {
  /** Whole seconds of audio so far. Pauses and interruptions do not count. */
  elapsedSec: number;
  /** The latest levels from 0 to 1, oldest first. */
  levels: readonly number[];
  /** The elapsed time of the latest level above the floor. */
  lastSoundMs: number;
  isSilent: boolean;
}

export const INITIAL_METER: Meter = {
  elapsedSec: 0,
  levels: new Array<number>(LEVEL_COUNT).fill(0),
  lastSoundMs: 0,
  isSilent: false,
};

export function addSample(meter: Meter, elapsedMs: number, levelDb: number): Meter {
  const level = levelDb > FLOOR_DB ? Math.min(1, 1 - levelDb / FLOOR_DB) : 0;
  const lastSoundMs = level > 0 ? elapsedMs : meter.lastSoundMs;
  return {
    elapsedSec: Math.floor(elapsedMs / 1000),
    levels: [...meter.levels.slice(1), level],
    lastSoundMs,
    isSilent: elapsedMs - lastSoundMs >= SILENCE_WARNING_MS,
  };
}
