import { deleteSetList } from '@/lib/setLists/repository';
import { readShowEntries } from '@/lib/shows/entries';
import { getShowValues, showFormSchema, updateShowFromForm } from '@/lib/shows/form';
import { setShowActual, setShowSlot } from '@/lib/shows/repository';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

/** Opens a form on a past show of the set list "Tuesday mic". */
function openForm({ isSetListDeleted = false } = {}) {
  const { store, services } = openTestStore();
  const setListId = addSetList(store, 'Tuesday mic', [addJoke(store, 'Airport bit')]);
  const id = addShow(store, { setListId, slotSec: 300, performedAt: '2026-01-10T03:30:00.000Z' });
  if (isSetListDeleted) store.write((transaction) => deleteSetList(transaction, setListId));
  const getShow = () => store.getState().shows.byId.get(id);
  const initialValues = getShowValues(getShow(), store.getState().venues.rows[0]);
  return {
    store,
    services,
    id,
    getShow,
    readTitles: () => readShowEntries(store.reader, id).map((entry) => entry.title),
    save(changes) {
      const output = showFormSchema.parse({ ...initialValues, ...changes });
      store.write((transaction) => updateShowFromForm(transaction, id, initialValues, output));
    },
  };
}

test('saving an untouched form writes nothing', () => {
  const { services, save } = openForm();
  services.clock.shiftWallClock(60_000);
  const tablesBefore = services.databaseFile.dumpTables();
  save({});
  expect(services.databaseFile.dumpTables()).toEqual(tablesBefore);
});

test('a slot and an actual time stored while the form was open are kept', () => {
  const { store, id, getShow, save } = openForm();
  store.write((transaction) => {
    setShowSlot(transaction, id, 420);
    setShowActual(transaction, id, 301);
  });
  save({ notes: 'Cold room' });
  expect(getShow()).toMatchObject({ notes: 'Cold room', slotSec: 420, actualSec: 301 });
});

test('a slot of 0 is stored as none', () => {
  const { getShow, save } = openForm();
  save({ slot: { hours: '', minutes: '0', seconds: '' } });
  expect(getShow().slotSec).toBeNull();
});

test('editing another field keeps a deleted set list and its entries', () => {
  const { getShow, readTitles, save } = openForm({ isSetListDeleted: true });
  save({ notes: 'Cold room' });
  expect(getShow().isSetListDeleted).toBe(true);
  expect(readTitles()).toEqual(['Airport bit']);
});

test('choosing no set list clears a deleted set list and its entries', () => {
  const { getShow, readTitles, save } = openForm({ isSetListDeleted: true });
  save({ setList: { setListId: null, isSetListDeleted: false } });
  expect(getShow().isSetListDeleted).toBe(false);
  expect(readTitles()).toEqual([]);
});

test('choosing another set list replaces the entries of a past show', () => {
  const { store, readTitles, save } = openForm({ isSetListDeleted: true });
  const setListId = addSetList(store, 'Clean ten', [addJoke(store, 'Smart fridge')]);
  save({ setList: { setListId, isSetListDeleted: false } });
  expect(readTitles()).toEqual(['Smart fridge']);
});

test('another city links the show to a new venue and leaves the old one unchanged', () => {
  const { store, getShow, save } = openForm();
  const [oldVenue] = store.getState().venues.rows;
  save({ venue: { name: 'The Back Room', city: 'Dallas', region: 'TX' } });
  const { byId } = store.getState().venues;
  expect(byId.get(getShow().venueId).city).toBe('Dallas');
  expect(byId.get(oldVenue.id)).toEqual(oldVenue);
});
