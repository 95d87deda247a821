import type { Collection } from '@/lib/store/collection';
import { getVenueKey } from '@/lib/venues/identity';
import type { Venue } from '@/lib/venues/schema';

import { findChanges, type Changes } from './changes';

export interface VenueChanges extends Changes<Venue> {
  /** Maps the id of a backup venue to the venue that has the same key under another id. */
  aliases: Map<string, string>;
}

/** Returns the ids of the local venues by key, as they would be after `updates`. */
function groupIdsByKey(localVenues: readonly Venue[], updates: Venue[]): Map<string, string[]> {
  const updatesById = new Map(updates.map((venue) => [venue.id, venue]));
  const idsByKey = new Map<string, string[]>();
  for (const venue of localVenues) {
    const key = getVenueKey(updatesById.get(venue.id) ?? venue);
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), venue.id]);
  }
  return idsByKey;
}

/** Drops each update that would give two venues one key. Dropping one can make another collide. */
function dropCollidingUpdates(localVenues: readonly Venue[], updates: Venue[]): Venue[] {
  const idsByKey = groupIdsByKey(localVenues, updates);
  const remaining = updates.filter((venue) => idsByKey.get(getVenueKey(venue))?.length === 1);
  return remaining.length < updates.length ? dropCollidingUpdates(localVenues, remaining) : updates;
}

/** Merges by id, and then by key, so that a restore never creates a duplicate venue. */
export function findVenueChanges(
  local: Collection<Venue>,
  backupVenues: readonly Venue[],
): VenueChanges {
  const changesById = findChanges(local, backupVenues);
  const updated = dropCollidingUpdates(local.rows, changesById.updated);
  const idsByKey = groupIdsByKey(local.rows, updated);
  const added: Venue[] = [];
  const aliases = new Map<string, string>();
  for (const venue of changesById.added) {
    const key = getVenueKey(venue);
    const existingId = idsByKey.get(key)?.[0];
    if (existingId) {
      aliases.set(venue.id, existingId);
    } else {
      idsByKey.set(key, [venue.id]);
      added.push(venue);
    }
  }
  return { added, updated, aliases };
}
