import fc from 'fast-check';

import { moveRow } from '@/lib/database/sortOrder';
import { addJoke, openTestStore } from '@/test/support/factories';

import { getNextIdAfterDrop } from '../reorder';

/** Each letter of `titles` is a joke. Returns the titles after a drop among `visibleTitles`. */
function dropJoke(titles, visibleTitles, fromIndex, toIndex) {
  const { store } = openTestStore();
  for (const title of titles) addJoke(store, title);
  const allRows = store.getState().jokes.rows;
  const visibleRows = allRows.filter((joke) => visibleTitles.includes(joke.title));
  const nextId = getNextIdAfterDrop(allRows, visibleRows, fromIndex, toIndex);
  store.write((transaction) => moveRow(transaction, 'joke', visibleRows[fromIndex].id, nextId));
  return store
    .getState()
    .jokes.rows.map((joke) => joke.title)
    .join('');
}

test('a row lands just before the next visible row', () => {
  expect(dropJoke('ABCD', 'BD', 1, 0)).toBe('ADBC');
});

test('a row dropped last lands just after the previous visible row', () => {
  expect(dropJoke('ABCD', 'AC', 0, 1)).toBe('BCAD');
});

describe('any drop under any filter', () => {
  const TITLES = 'ABCDEFG';
  const dropArbitrary = fc
    .subarray([...TITLES], { minLength: 2 })
    .chain((visible) =>
      fc.tuple(fc.constant(visible), fc.nat(visible.length - 1), fc.nat(visible.length - 1)),
    )
    .filter(([, fromIndex, toIndex]) => fromIndex !== toIndex);

  const assertDrops = (check) =>
    fc.assert(
      fc.property(dropArbitrary, ([visible, fromIndex, toIndex]) =>
        check(dropJoke(TITLES, visible, fromIndex, toIndex), visible, fromIndex, toIndex),
      ),
      { numRuns: 40 },
    );

  test('puts the row at the dropped index of the visible rows', () => {
    assertDrops((result, visible, fromIndex, toIndex) => {
      expect([...result].filter((title) => visible.includes(title))[toIndex]).toBe(
        visible[fromIndex],
      );
    });
  });

  test('keeps the order of all other rows', () => {
    assertDrops((result, visible, fromIndex) => {
      expect(result.replace(visible[fromIndex], '')).toBe(TITLES.replace(visible[fromIndex], ''));
    });
  });
});
