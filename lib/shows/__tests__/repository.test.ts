import fc from 'fast-check';

import { moveRow } from '@/lib/database/sortOrder';
import { deleteShow, setShowTime } from '@/lib/shows/repository';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

const getTime = (day) => ({
  performedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  utcOffsetMinutes: 0,
});
const getDays = (store) =>
  store.getState().shows.rows.map((show) => new Date(show.performedAt).getUTCDate());

test('a new show is inserted by date, newest first', () => {
  const { store } = openTestStore();
  [5, 9, 2, 7].forEach((day) => addShow(store, getTime(day)));
  expect(getDays(store)).toEqual([9, 7, 5, 2]);
});

test('a new show leaves the order of dragged shows alone', () => {
  const { store } = openTestStore();
  const [olderId, newerId] = [2, 5].map((day) => addShow(store, getTime(day)));
  store.write((transaction) => moveRow(transaction, 'show', olderId, newerId));
  addShow(store, getTime(9));
  expect(getDays(store)).toEqual([9, 2, 5]);
});

test('shows stay in date order through any re-dating', () => {
  const dayArbitrary = fc.integer({ min: 1, max: 28 });
  fc.assert(
    fc.property(fc.array(fc.tuple(dayArbitrary, dayArbitrary), { maxLength: 8 }), (dayPairs) => {
      const { store } = openTestStore();
      const ids = dayPairs.map(([day]) => addShow(store, getTime(day)));
      dayPairs.forEach(([, day], index) =>
        store.write((transaction) => setShowTime(transaction, ids[index], getTime(day))),
      );
      const expectedDays = dayPairs.map(([, day]) => day).sort((first, second) => second - first);
      expect(getDays(store)).toEqual(expectedDays);
    }),
    { numRuns: 30 },
  );
});

test('deleting a show deletes its entries and keeps its venue, set list and jokes', () => {
  const { store, services } = openTestStore();
  const setListId = addSetList(store, 'Tuesday mic', [addJoke(store, 'Airport bit')]);
  const showId = addShow(store, { setListId });
  const tablesBefore = services.databaseFile.dumpTables();
  store.write((transaction) => deleteShow(transaction, showId));
  expect(services.databaseFile.dumpTables()).toEqual({ ...tablesBefore, show: [], showEntry: [] });
});
