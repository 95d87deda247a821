import fc from 'fast-check';

import { findVenueChanges } from '@/lib/backup/mergeVenues';

/** `names` maps ids to venue names. */
function createVenues(names, updatedAt) {
  return Object.entries(names).map(([id, name]) => ({ id, name, city: '', region: '', updatedAt }));
}

/** Returns the names by id after merging a backup in which every venue is newer. */
function mergeNames(localNames, backupNames) {
  const rows = createVenues(localNames, '2026');
  const local = { rows, byId: new Map(rows.map((venue) => [venue.id, venue])) };
  const { added, updated } = findVenueChanges(local, createVenues(backupNames, '2027'));
  return Object.fromEntries([...rows, ...updated, ...added].map(({ id, name }) => [id, name]));
}

test('a venue is not renamed to the name of another', () => {
  expect(mergeNames({ a: 'Tap', b: 'Cellar' }, { a: 'Cellar' })).toEqual({ a: 'Tap', b: 'Cellar' });
});

test('two venues can swap names', () => {
  const swapped = { a: 'Cellar', b: 'Tap' };
  expect(mergeNames({ a: 'Tap', b: 'Cellar' }, swapped)).toEqual(swapped);
});

test('a new venue can take the name that another gives up', () => {
  const renamed = { b: 'Tap', a: 'Cellar' };
  expect(mergeNames({ a: 'Tap' }, renamed)).toEqual(renamed);
});

test('a merge leaves no duplicates, and a second one changes nothing', () => {
  const names = fc.dictionary(fc.constantFrom(...'abcde'), fc.constantFrom(...'VWXYZ'));
  const hasNoDuplicates = (byId) => new Set(Object.values(byId)).size === Object.keys(byId).length;
  fc.assert(
    fc.property(names.filter(hasNoDuplicates), names, (localNames, backupNames) => {
      const merged = mergeNames(localNames, backupNames);
      expect(hasNoDuplicates(merged)).toBe(true);
      expect(mergeNames(merged, backupNames)).toEqual(merged);
    }),
    { numRuns: 2000 },
  );
});
