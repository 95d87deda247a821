import { updateUpcomingShows } from '@/lib/shows/entries';
import type { Data, DataStore } from '@/lib/store/dataStore';

import { findChanges, getChangedRows, type Changes } from './changes';
import { SECTIONS } from './format';
import { mergeOrder, mergeOrderByDate } from './mergeOrder';
import { findVenueChanges, type VenueChanges } from './mergeVenues';
import { writeJokes, writeSetLists, writeShows, writeVenues } from './repository';
import type { Backup, BackupJoke, BackupSetList, BackupShow } from './schema';

export interface RestorePlan {
  jokes: Changes<BackupJoke>;
  setLists: Changes<BackupSetList>;
  venues: VenueChanges;
  shows: Changes<BackupShow>;
}

export function planRestore(data: Data, backup: Backup): RestorePlan {
  return {
    jokes: findChanges(data.jokes, backup.jokes),
    setLists: findChanges(data.setLists, backup.setLists),
    venues: findVenueChanges(data.venues, backup.venues),
    shows: findChanges(data.shows, backup.shows),
  };
}

export function hasChanges(plan: RestorePlan): boolean {
  return SECTIONS.some((section) => plan[section].added.length + plan[section].updated.length > 0);
}

/** Returns the changed shows, each with the id that its venue has after the merge. */
function resolveVenueAliases({ shows, venues }: RestorePlan): BackupShow[] {
  return getChangedRows(shows).map((show) => ({
    ...show,
    venueId: venues.aliases.get(show.venueId) ?? show.venueId,
  }));
}

/** New and re-dated shows are inserted by date. The others keep their local order. */
function getShowOrder(data: Data, backup: Backup, plan: RestorePlan): string[] {
  const insertedIds = new Set(
    getChangedRows(plan.shows)
      .filter((show) => show.performedAt !== data.shows.byId.get(show.id)?.performedAt)
      .map((show) => show.id),
  );
  return mergeOrderByDate(
    data.shows.rows.filter((show) => !insertedIds.has(show.id)),
    backup.shows.filter((show) => insertedIds.has(show.id)),
  );
}

/** Returns the set lists of the restored shows that have been edited locally since the backup. */
function findLocallyNewerSetListIds(data: Data, backup: Backup, plan: RestorePlan): string[] {
  const usedIds = new Set(getChangedRows(plan.shows).map((show) => show.setListId));
  return backup.setLists
    .filter(({ id }) => usedIds.has(id))
    .filter(({ id, updatedAt }) => (data.setLists.byId.get(id)?.updatedAt ?? '') > updatedAt)
    .map(({ id }) => id);
}

/** Merges `backup` in one transaction. It deletes nothing, and the newer `updatedAt` wins. */
export function restoreBackup(store: DataStore, backup: Backup): void {
  const data = store.getState();
  const plan = planRestore(data, backup);
  store.write((transaction) => {
    writeVenues(transaction, getChangedRows(plan.venues));
    writeJokes(transaction, getChangedRows(plan.jokes), mergeOrder(data.jokes.rows, backup.jokes));
    writeSetLists(
      transaction,
      getChangedRows(plan.setLists),
      mergeOrder(data.setLists.rows, backup.setLists),
    );

    // An upcoming show follows the version of its set list that won, whichever side it is from.
    for (const { id } of plan.setLists.updated) updateUpcomingShows(transaction, id);
    writeShows(transaction, resolveVenueAliases(plan), getShowOrder(data, backup, plan));
    for (const id of findLocallyNewerSetListIds(data, backup, plan)) {
      updateUpcomingShows(transaction, id);
    }
  });
}
