import { formatDuration } from '@/lib/format/duration';
import { formatCount, formatNumber, joinDetails } from '@/lib/format/text';

import type { Joke, JokeStatus } from './schema';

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

const MAX_NAMED_SET_LISTS = 5;

/** The body of the delete confirmation for a joke that is in the set lists `setListNames`. */
export function describeJokeDeletion(setListNames: readonly string[]): string {
  if (setListNames.length === 0) return 'This can’t be undone.';
  const names = setListNames.slice(0, MAX_NAMED_SET_LISTS).map((name) => `“${name}”`);
  const unnamedCount = setListNames.length - names.length;
  const list = names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
  return `It’s used in ${formatCount(setListNames.length, 'set list')} and will be removed from ${list}. This can’t be undone.`;
}

/** The line below the Jokes title: "24 bits · 18:40 solid", or "2 of 24 bits" while filtered. */
export function summarizeJokes(jokes: readonly Joke[], visibleCount: number): string {
  const count = formatCount(jokes.length, 'bit');
  if (visibleCount !== jokes.length) return `${formatNumber(visibleCount)} of ${count}`;
  const solidSec = jokes.reduce(
    (sum, joke) => sum + (joke.status === 'solid' ? joke.durationSec : 0),
    0,
  );
  return joinDetails(count, solidSec > 0 && `${formatDuration(solidSec)} solid`);
}
