import { moveRow } from '@/lib/database/sortOrder';
import { createJoke } from '@/lib/jokes/repository';
import { createSetList, replaceEntries } from '@/lib/setLists/repository';
import { createShow } from '@/lib/shows/repository';
import { openDataStore } from '@/lib/store/dataStore';
import { findOrCreateVenue } from '@/lib/venues/repository';
import { createFakeServices } from '@/test/fakes/services';

export function openTestStore(services = createFakeServices()) {
  return { services, store: openDataStore(services) };
}

/** Appends a joke, so that jokes are listed in the order in which a test adds them. */
export function addJoke(store, title, fields = {}) {
  return store.write((transaction) => {
    const id = createJoke(transaction, {
      title,
      status: 'working',
      durationSec: 60,
      notes: '',
      ...fields,
    });
    moveRow(transaction, 'joke', id, null);
    return id;
  });
}

/** Appends a set list. */
export function addSetList(store, name, jokeIds = [], targetSec = null) {
  return store.write((transaction) => {
    const id = createSetList(transaction, { name, targetSec });
    replaceEntries(transaction, id, jokeIds);
    moveRow(transaction, 'setList', id, null);
    return id;
  });
}

/** Adds a show, by default at the current time. */
export function addShow(
  store,
  { venue = { name: 'The Back Room', city: 'Austin', region: 'TX' }, ...fields } = {},
) {
  return store.write((transaction) =>
    createShow(transaction, {
      performedAt: transaction.now,
      utcOffsetMinutes: -360,
      venueId: findOrCreateVenue(transaction, venue),
      setListId: null,
      slotSec: null,
      actualSec: null,
      notes: '',
      ...fields,
    }),
  );
}
