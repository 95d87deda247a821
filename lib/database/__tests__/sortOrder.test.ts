import { addJoke, openTestStore } from '@/test/support/factories';

import { moveRow } from '../sortOrder';

test('the order stays right after the gap between two rows is used up', () => {
  const { store } = openTestStore();
  const expectedIds = ['A', 'B', 'C', 'D'].map((title) => addJoke(store, title));

  for (let moveCount = 0; moveCount < 40; moveCount += 1) {
    const id = expectedIds.pop();
    store.write((transaction) => moveRow(transaction, 'joke', id, expectedIds[1]));
    expectedIds.splice(1, 0, id);
  }

  expect(store.getState().jokes.rows.map((joke) => joke.id)).toEqual(expectedIds);
});

test('a move rewrites no other row', () => {
  const { store } = openTestStore();
  const [firstId, , thirdId] = ['A', 'B', 'C'].map((title) => addJoke(store, title));
  const [first, second] = store.getState().jokes.rows;

  store.write((transaction) => moveRow(transaction, 'joke', thirdId, firstId));

  expect(store.getState().jokes.rows.slice(1)).toEqual([first, second]);
});
