import { foldText } from '@/lib/jokes/search';
import type { Show } from '@/lib/shows/schema';

import { findVenue } from './identity';
import type { Venue, VenueFields } from './schema';

/** With long names each suggestion takes a line, and three lines fit a small phone unscrolled. */
const SUGGESTION_COUNT = 3;

export interface VenueWithUsage extends Venue {
  showCount: number;
  /** The latest `performedAt` of its shows in epoch milliseconds, or 0 without a show. */
  lastShowMs: number;
}

/** Returns `venues` with the most recently played first and the unused last. */
export function sortVenuesByRecency(
  venues: readonly Venue[],
  shows: readonly Show[],
): VenueWithUsage[] {
  const byId = new Map(
    venues.map((venue) => [venue.id, { ...venue, showCount: 0, lastShowMs: 0 }]),
  );
  for (const show of shows) {
    const venue = byId.get(show.venueId);
    if (!venue) continue;
    venue.showCount += 1;
    venue.lastShowMs = Math.max(venue.lastShowMs, Date.parse(show.performedAt));
  }
  return [...byId.values()].sort((first, second) => second.lastShowMs - first.lastShowMs);
}

/**
 * Returns the venues to offer beside the `typed` fields: those whose name contains the typed name,
 * or else the first of `recentVenues`. Choosing one of the first leaves the suggestions unchanged.
 */
export function suggestVenues(recentVenues: readonly Venue[], typed: VenueFields): Venue[] {
  const mostRecent = recentVenues.slice(0, SUGGESTION_COUNT);
  if (findVenue(mostRecent, typed)) return mostRecent;

  const term = foldText(typed.name.trim());
  const matches = recentVenues.filter((venue) => foldText(venue.name).includes(term));
  return matches.length > 0 ? matches.slice(0, SUGGESTION_COUNT) : mostRecent;
}
