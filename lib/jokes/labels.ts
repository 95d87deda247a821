import { formatDuration } from '@/lib/format/duration';

import type { JokeStatus } from './schema';

export const STATUS_LABELS: Record<JokeStatus, string> = { working: 'Working', solid: 'Solid' };

export const NO_TIME_LABEL = 'no time set';

export interface JokeSummary {
  title: string;
  durationSec: number;
  /** Undefined for a deleted joke that remains in a past show. */
  status?: JokeStatus;
}

export function getStatusLabel({ status }: JokeSummary): string {
  return status ? STATUS_LABELS[status] : 'Deleted joke';
}

/** The accessible name of a joke's row. */
export function describeJoke(joke: JokeSummary): string {
  const length = joke.durationSec === 0 ? NO_TIME_LABEL : formatDuration(joke.durationSec);
  return `${joke.title}, ${getStatusLabel(joke)}, ${length}`;
}
