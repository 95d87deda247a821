import fc from 'fast-check';

import { deleteVenue, findOrCreateVenue } from '@/lib/venues/repository';
import { addShow, openTestStore } from '@/test/support/factories';

const VENUE = { name: 'Café Époque', city: 'New York', region: 'NY' };

const saveVenue = (store, fields) =>
  store.write((transaction) => findOrCreateVenue(transaction, fields));

test('a venue is found again whatever its case and spacing', () => {
  const { store } = openTestStore();
  const id = saveVenue(store, VENUE);
  fc.assert(
    fc.property(fc.mixedCase(fc.constant(VENUE.name)), fc.nat(3), (name, spaceCount) => {
      const spaces = ' '.repeat(spaceCount);
      expect(saveVenue(store, { name, city: `${spaces}new ${spaces}york`, region: 'ny' })).toBe(id);
    }),
  );
});

test.each(['name', 'city', 'region'])('another %s makes another venue', (key) => {
  const { store } = openTestStore();
  expect(saveVenue(store, { ...VENUE, [key]: 'Other' })).not.toBe(saveVenue(store, VENUE));
});

test('a venue that a show uses cannot be deleted', () => {
  const { store } = openTestStore();
  addShow(store, { venue: VENUE });
  const [{ id }] = store.getState().venues.rows;
  expect(() => store.write((transaction) => deleteVenue(transaction, id))).toThrow(/FOREIGN KEY/);
});
