import type { Venue, VenueFields } from './schema';

/** Two venues are the same when their keys are equal: case and extra spaces are ignored. */
export function getVenueKey({ name, city, region }: VenueFields): string {
  return JSON.stringify(
    [name, city, region].map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase()),
  );
}

export function findVenue(venues: readonly Venue[], fields: VenueFields): Venue | undefined {
  const key = getVenueKey(fields);
  return venues.find((venue) => getVenueKey(venue) === key);
}

/** Whether editing `venue` to `fields` would make it the same as another of `venues`. */
export function wouldDuplicateVenue(
  venues: readonly Venue[],
  venue: Venue,
  fields: VenueFields,
): boolean {
  return getVenueKey(fields) !== getVenueKey(venue) && findVenue(venues, fields) !== undefined;
}
