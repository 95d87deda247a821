import type { Transaction } from '@/lib/database/transaction';

import { findVenue } from './identity';
import type { Venue, VenueFields } from './schema';

/** Returns the id of the venue that `fields` describe, and inserts the venue if it is new. */
export function findOrCreateVenue(transaction: Transaction, fields: VenueFields): string {
  const existingVenue = findVenue(transaction.getAll<Venue>('SELECT * FROM venue'), fields);
  if (existingVenue) return existingVenue.id;

  const id = transaction.createId();
  transaction.run(
    'INSERT INTO venue (id, name, city, region, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
    [id, fields.name, fields.city, fields.region, transaction.now, transaction.now],
  );
  return id;
}

export function updateVenue(transaction: Transaction, id: string, fields: VenueFields): void {
  transaction.run('UPDATE venue SET name = ?, city = ?, region = ?, updatedAt = ? WHERE id = ?', [
    fields.name,
    fields.city,
    fields.region,
    transaction.now,
    id,
  ]);
}

/** Throws a foreign key error while a show references venue `id`. */
export function deleteVenue(transaction: Transaction, id: string): void {
  transaction.run('DELETE FROM venue WHERE id = ?', [id]);
}
