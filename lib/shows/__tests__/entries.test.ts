import fc from 'fast-check';

import { deleteJoke, updateJoke } from '@/lib/jokes/repository';
import { completePendingRecording } from '@/lib/recording/repository';
import { deleteSetList, replaceEntries } from '@/lib/setLists/repository';
import { copySetListToShow, matchesJokeIds, readShowEntries } from '@/lib/shows/entries';
import { setShowActual, setShowTime } from '@/lib/shows/repository';
import { addJoke, addSetList, addShow, openTestStore } from '@/test/support/factories';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T03:30:00Z') }));
afterEach(() => jest.useRealTimers());

/** Logs a show, at the current time, of a set list with the jokes A, B and C. */
function setUpShow() {
  const { store } = openTestStore();
  const jokeIds = ['A', 'B', 'C'].map((title) => addJoke(store, title));
  const setListId = addSetList(store, 'Tuesday mic', jokeIds);
  const showId = addShow(store, { setListId });
  const readEntries = () => readShowEntries(store.reader, showId);
  return {
    store,
    jokeIds,
    setListId,
    showId,
    readEntries,
    readTitles: () => readEntries().map((entry) => entry.title),
    editSetList: (ids = [...jokeIds].reverse()) =>
      store.write((transaction) => replaceEntries(transaction, setListId, ids)),
    reviseFirstJoke: () =>
      store.write((transaction) =>
        updateJoke(transaction, jokeIds[0], {
          title: 'A, revised',
          status: 'solid',
          durationSec: 95,
          notes: '',
        }),
      ),
  };
}

test('a show follows its set list until just before it is 6 hours past', () => {
  const { editSetList, readTitles } = setUpShow();
  jest.advanceTimersByTime(6 * HOUR_MS - 1);
  editSetList();
  expect(readTitles()).toEqual(['C', 'B', 'A']);
});

test('a show that is 6 hours past keeps its entries', () => {
  const { editSetList, readTitles } = setUpShow();
  jest.advanceTimersByTime(6 * HOUR_MS);
  editSetList();
  expect(readTitles()).toEqual(['A', 'B', 'C']);
});

test.each([0, 301])('a show with an actualSec of %i keeps its entries', (actualSec) => {
  const { store, showId, editSetList, readTitles } = setUpShow();
  store.write((transaction) => setShowActual(transaction, showId, actualSec));
  editSetList();
  expect(readTitles()).toEqual(['A', 'B', 'C']);
});

test('a show with a recording keeps its entries', () => {
  const { store, showId, editSetList, readTitles } = setUpShow();
  store.write((transaction) =>
    completePendingRecording(transaction, 'pending', [
      { showId, fileUri: 'a.m4a', durationSec: 10, sizeBytes: 1, createdAt: transaction.now },
    ]),
  );
  editSetList();
  expect(readTitles()).toEqual(['A', 'B', 'C']);
});

test('titles and lengths are live in a past show while the joke exists', () => {
  const { reviseFirstJoke, readEntries } = setUpShow();
  jest.advanceTimersByTime(WEEK_MS);
  reviseFirstJoke();
  expect(readEntries()[0]).toMatchObject({ title: 'A, revised', durationSec: 95 });
});

test('a deleted joke stays in a past show with its last title and length', () => {
  const { store, jokeIds, reviseFirstJoke, readEntries } = setUpShow();
  jest.advanceTimersByTime(WEEK_MS);
  reviseFirstJoke();
  store.write((transaction) => deleteJoke(transaction, jokeIds[0]));
  expect(readEntries()[0]).toEqual({ jokeId: jokeIds[0], title: 'A, revised', durationSec: 95 });
});

test('a deleted joke leaves an upcoming show', () => {
  const { store, jokeIds, readTitles } = setUpShow();
  store.write((transaction) => deleteJoke(transaction, jokeIds[0]));
  expect(readTitles()).toEqual(['B', 'C']);
});

test('a show keeps its entries when its set list is deleted', () => {
  const { store, setListId, readTitles } = setUpShow();
  store.write((transaction) => deleteSetList(transaction, setListId));
  expect(readTitles()).toEqual(['A', 'B', 'C']);
});

test('copySetListToShow brings a past show up to date', () => {
  const { store, showId, editSetList, readTitles } = setUpShow();
  jest.advanceTimersByTime(WEEK_MS);
  editSetList();
  store.write((transaction) => copySetListToShow(transaction, showId));
  expect(readTitles()).toEqual(['C', 'B', 'A']);
});

describe('re-dating a past show', () => {
  function moveShow(store, showId, deltaMs) {
    const performedAt = new Date(Date.now() + deltaMs).toISOString();
    store.write((transaction) =>
      setShowTime(transaction, showId, { performedAt, utcOffsetMinutes: 0 }),
    );
  }

  test('to the future makes it follow its set list again', () => {
    const { store, showId, editSetList, readTitles } = setUpShow();
    jest.advanceTimersByTime(WEEK_MS);
    editSetList();
    moveShow(store, showId, WEEK_MS);
    expect(readTitles()).toEqual(['C', 'B', 'A']);
  });

  test('to another past date keeps its entries', () => {
    const { store, showId, editSetList, readTitles } = setUpShow();
    jest.advanceTimersByTime(WEEK_MS);
    editSetList();
    moveShow(store, showId, -2 * WEEK_MS);
    expect(readTitles()).toEqual(['A', 'B', 'C']);
  });

  test('to the future keeps the entries of a deleted set list', () => {
    const { store, showId, setListId, readTitles } = setUpShow();
    store.write((transaction) => deleteSetList(transaction, setListId));
    moveShow(store, showId, WEEK_MS);
    expect(readTitles()).toEqual(['A', 'B', 'C']);
  });
});

test.each([
  [['a', 'b'], true],
  [['b', 'a'], false],
  [['a', 'b', 'c'], false],
])('matchesJokeIds of the entries a, b and %j is %s', (jokeIds, expected) => {
  expect(matchesJokeIds([{ jokeId: 'a' }, { jokeId: 'b' }], jokeIds)).toBe(expected);
});

test('no sequence of set list edits and joke deletions changes a past show', () => {
  const indexesArbitrary = fc.shuffledSubarray([0, 1, 2]);
  fc.assert(
    fc.property(fc.array(fc.oneof(indexesArbitrary, fc.nat(2)), { maxLength: 8 }), (steps) => {
      const { store, jokeIds, editSetList, readEntries } = setUpShow();
      const expectedEntries = readEntries();
      jest.advanceTimersByTime(WEEK_MS);
      for (const step of steps) {
        const exists = (id) => store.getState().jokes.byId.has(id);
        if (Array.isArray(step)) editSetList(step.map((index) => jokeIds[index]).filter(exists));
        else store.write((transaction) => deleteJoke(transaction, jokeIds[step]));
      }
      expect(readEntries()).toEqual(expectedEntries);
    }),
    { numRuns: 30 },
  );
});
