import type { Venue, VenueFields } from './schema';

/** Returns "Austin, TX", either part alone, or "". */
export function formatLocation({ city, region }: VenueFields): string {
  return [city, region].filter(Boolean).join(', ');
}

/** Returns the name of `venue`, with its location if another of `venues` has the same name. */
export function getDistinctName(venue: Venue, venues: readonly Venue[]): string {
  const isAmbiguous = venues.some(({ id, name }) => id !== venue.id && name === venue.name);
  const location = formatLocation(venue);
  return isAmbiguous && location ? `${venue.name} (${location})` : venue.name;
}
