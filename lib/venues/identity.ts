import type { VenueFields } from './schema';

/** Two venues are the same when their keys are equal: case and extra spaces are ignored. */
export function getVenueKey({ name, city, region }: VenueFields): string {
  return JSON.stringify(
    [name, city, region].map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase()),
  );
}
