import fc from 'fast-check';

import { deleteJoke } from '@/lib/jokes/repository';
import { selectByIds } from '@/lib/store/collection';
import { openDataStore } from '@/lib/store/dataStore';
import { addJoke, addSetList, openTestStore } from '@/test/support/factories';

import { getEstimate } from '../estimate';
import { upsertEntry, removeEntry } from '../repository';

const DURATIONS = [0, 15, 60, 105, 150, 3599];

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('upsert', 'upsert', 'upsert', 'upsert', 'remove', 'deleteJoke'),
    listIndex: fc.nat(1),
    jokeIndex: fc.nat(DURATIONS.length - 1),
    position: fc.nat(DURATIONS.length),
  }),
  { minLength: 5, maxLength: 40 },
);

/** Applies `operations` to a store and to plain arrays of joke indexes. */
function applyOperations(operations) {
  const { store, services } = openTestStore();
  const jokeIds = DURATIONS.map((durationSec) => addJoke(store, 'Joke', { durationSec }));
  const listIds = [addSetList(store, 'First'), addSetList(store, 'Second')];
  let expectedLists: number[][] = [[], []];

  for (const { type, listIndex, jokeIndex, position } of operations) {
    const [listId, jokeId] = [listIds[listIndex], jokeIds[jokeIndex]];
    if (!store.getState().jokes.byId.has(jokeId)) continue;
    const exclude = (list) => list.filter((index) => index !== jokeIndex);
    if (type === 'deleteJoke') {
      store.write((transaction) => deleteJoke(transaction, jokeId));
      expectedLists = expectedLists.map(exclude);
    } else if (type === 'remove') {
      store.write((transaction) => removeEntry(transaction, listId, jokeId));
      expectedLists[listIndex] = exclude(expectedLists[listIndex]);
    } else {
      store.write((transaction) => upsertEntry(transaction, listId, jokeId, position));
      expectedLists[listIndex] = exclude(expectedLists[listIndex]).toSpliced(
        position,
        0,
        jokeIndex,
      );
    }
  }
  return { store, services, jokeIds, listIds, expectedLists };
}

function assertAfterOperations(check) {
  fc.assert(
    fc.property(operationsArbitrary, (operations) => check(applyOperations(operations))),
    { numRuns: 40 },
  );
}

test('entries are unique and at gapless positions in the expected order', () => {
  assertAfterOperations(({ services, jokeIds, listIds, expectedLists }) => {
    const storedLists = listIds.map((id) =>
      services.databaseFile.getAll(
        `SELECT jokeId, position FROM setListEntry WHERE setListId = '${id}' ORDER BY position`,
      ),
    );
    expect(storedLists).toEqual(
      expectedLists.map((list) =>
        list.map((index, position) => ({ jokeId: jokeIds[index], position })),
      ),
    );
  });
});

test('each total is the sum of the expected jokes', () => {
  assertAfterOperations(({ store, expectedLists }) => {
    const { jokes, setLists } = store.getState();
    const totals = setLists.rows.map(
      (list) => getEstimate(selectByIds(jokes, list.jokeIds)).totalSec,
    );
    expect(totals).toEqual(
      expectedLists.map((list) => list.reduce((sum, index) => sum + DURATIONS[index], 0)),
    );
  });
});

test('the incrementally updated state equals a fresh load', () => {
  assertAfterOperations(({ store, services }) => {
    expect(store.getState()).toEqual(openDataStore(services).getState());
  });
});
