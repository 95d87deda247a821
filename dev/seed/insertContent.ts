import { moveRow } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';
import { createJoke } from '@/lib/jokes/repository';
import type { JokeFields } from '@/lib/jokes/schema';
import type { Database } from '@/lib/services/database';
import { createSetList, deleteSetList, replaceEntries } from '@/lib/setLists/repository';
import type { SetListFields } from '@/lib/setLists/schema';
import { createShow } from '@/lib/shows/repository';
import type { ShowFields } from '@/lib/shows/schema';
import { findOrCreateVenue } from '@/lib/venues/repository';
import type { VenueFields } from '@/lib/venues/schema';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Rows refer to each other by index, and get the ids "joke-0", "set-list-0", "venue-0", "show-0". */
export interface Content {
  jokes: JokeFields[];
  setLists: (SetListFields & { jokeIndexes: number[]; isDeleted?: boolean })[];
  venues: VenueFields[];
  shows: (Pick<ShowFields, 'slotSec' | 'actualSec' | 'notes'> & {
    daysAgo: number;
    venueIndex: number;
    setListIndex: number | null;
  })[];
}

export function insertContent(database: Database, content: Content): void {
  const now = new Date().toISOString();
  const transaction: Transaction = { ...database, now, createId: () => crypto.randomUUID() };
  const withId = (id: string): Transaction => ({ ...transaction, createId: () => id });

  content.jokes.forEach((fields, index) => {
    moveRow(transaction, 'joke', createJoke(withId(`joke-${index}`), fields), null);
  });
  content.setLists.forEach(({ name, targetSec, jokeIndexes }, index) => {
    const id = createSetList(withId(`set-list-${index}`), { name, targetSec });
    moveRow(transaction, 'setList', id, null);
    replaceEntries(
      transaction,
      id,
      jokeIndexes.map((jokeIndex) => `joke-${jokeIndex}`),
    );
  });
  content.venues.forEach((fields, index) => findOrCreateVenue(withId(`venue-${index}`), fields));

  // Oldest first, so that each show is inserted at the top without a search.
  for (const [index, { daysAgo, venueIndex, setListIndex, ...fields }] of [
    ...content.shows.entries(),
  ].reverse()) {
    const performedAt = new Date(new Date().setHours(21, 30, 0, 0) - daysAgo * DAY_MS);
    createShow(withId(`show-${index}`), {
      ...fields,
      performedAt: performedAt.toISOString(),
      utcOffsetMinutes: -performedAt.getTimezoneOffset(),
      venueId: `venue-${venueIndex}`,
      setListId: setListIndex === null ? null : `set-list-${setListIndex}`,
    });
  }
  content.setLists.forEach(
    ({ isDeleted }, index) => isDeleted && deleteSetList(transaction, `set-list-${index}`),
  );
}
