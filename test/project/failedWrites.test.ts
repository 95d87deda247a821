import { moveRow } from '@/lib/database/sortOrder';
import { createJoke, deleteJoke, updateJoke } from '@/lib/jokes/repository';
import {
  createSetList,
  deleteSetList,
  duplicateSetList,
  upsertEntry,
  removeEntry,
  renameSetList,
  setTarget,
} from '@/lib/setLists/repository';
import {
  createShow,
  deleteShow,
  setShowActual,
  setShowSlot,
  setShowSetList,
  setShowTime,
} from '@/lib/shows/repository';
import { deleteVenue, findOrCreateVenue, updateVenue } from '@/lib/venues/repository';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

const JOKE_FIELDS = { title: 'Changed', status: 'solid', durationSec: 5, notes: '' };
const VENUE_FIELDS = { name: 'Corner Tap', city: '', region: '' };

function createFixture() {
  const { services, store } = openTestStore();
  const [firstId, secondId, availableId] = ['A', 'B', 'C'].map((title) => addJoke(store, title));
  addSetList(store, 'Tuesday mic', [firstId, secondId]);
  const [setList] = store.getState().setLists.rows;
  addShow(store, { setListId: setList.id });
  const [show] = store.getState().shows.rows;
  const venueId = store.write((transaction) =>
    findOrCreateVenue(transaction, { ...VENUE_FIELDS, name: 'Unused' }),
  );
  return { services, store, firstId, availableId, setList, show, venueId };
}

const OPERATIONS = {
  createJoke: (transaction) => createJoke(transaction, JOKE_FIELDS),
  updateJoke: (transaction, { firstId }) => updateJoke(transaction, firstId, JOKE_FIELDS),
  deleteJoke: (transaction, { firstId }) => deleteJoke(transaction, firstId),
  moveRow: (transaction, { firstId }) => moveRow(transaction, 'joke', firstId, null),
  createSetList: (transaction) => createSetList(transaction),
  duplicateSetList: (transaction, { setList }) => duplicateSetList(transaction, setList),
  renameSetList: (transaction, { setList }) => renameSetList(transaction, setList.id, 'Changed'),
  setTarget: (transaction, { setList }) => setTarget(transaction, setList.id, 300),
  upsertEntry: (transaction, { setList, availableId }) =>
    upsertEntry(transaction, setList.id, availableId, 0),
  removeEntry: (transaction, { setList, firstId }) => removeEntry(transaction, setList.id, firstId),
  deleteSetList: (transaction, { setList }) => deleteSetList(transaction, setList.id),
  createShow: (transaction, { show }) =>
    createShow(transaction, { ...show, venueId: findOrCreateVenue(transaction, VENUE_FIELDS) }),
  setShowSetList: (transaction, { show }) => setShowSetList(transaction, show.id, null),
  setShowTime: (transaction, { show }) =>
    setShowTime(transaction, show.id, {
      performedAt: '2099-01-01T00:00:00.000Z',
      utcOffsetMinutes: 0,
    }),
  setShowSlot: (transaction, { show }) => setShowSlot(transaction, show.id, 300),
  setShowActual: (transaction, { show }) => setShowActual(transaction, show.id, 301),
  deleteShow: (transaction, { show }) => deleteShow(transaction, show.id),
  updateVenue: (transaction, { venueId }) => updateVenue(transaction, venueId, VENUE_FIELDS),
  deleteVenue: (transaction, { venueId }) => deleteVenue(transaction, venueId),
};

test.each(Object.entries(OPERATIONS))(
  '%s changes nothing when any one of its statements fails',
  (_name, operation) => {
    const fixture = createFixture();
    const { services, store } = fixture;
    const getSnapshot = () => [services.databaseFile.dumpTables(), store.getState()];
    const initialSnapshot = getSnapshot();

    for (let successCount = 0; ; successCount += 1) {
      services.databaseFile.failWrites(successCount);
      try {
        store.write((transaction) => operation(transaction, fixture));
        break;
      } catch (error) {
        expect(error.message).toBe('database or disk is full');
        expect(getSnapshot()).toEqual(initialSnapshot);
      }
    }

    expect(getSnapshot()).not.toEqual(initialSnapshot);
  },
);
