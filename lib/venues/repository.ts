import type { Transaction } from '@/lib/database/transaction';

import { getVenueKey } from './identity';
import type { Venue, VenueFields } from './schema';

/** Returns the id of the venue that `fields` describe, and inserts the venue if it is new. */
export function findOrCreateVenue(transaction: Transaction, fields: VenueFields): string {
  const key = getVenueKey(fields);
  const existingVenue = transaction
    .getAll<Venue>('SELECT * FROM venue')
    .find((venue) => getVenueKey(venue) === key);
  if (existingVenue) return existingVenue.id;

  const id = transaction.createId();
  transaction.run(
    'INSERT INTO venue (id, name, city, region, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
    [id, fields.name, fields.city, fields.region, transaction.now, transaction.now],
  );
  return id;
}
