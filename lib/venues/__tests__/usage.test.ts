import { getDistinctName } from '@/lib/venues/labels';
import { sortVenuesByRecency, suggestVenues } from '@/lib/venues/usage';

const createVenue = (name, city = 'Austin') => ({
  id: `${name} ${city}`,
  name,
  city,
  region: 'TX',
});
const VENUES = ['Back Room', 'Corner Tap', 'Basement', 'Joe’s Tap'].map((name) =>
  createVenue(name),
);
const getNames = (venues) => venues.map((venue) => venue.name);

test('venues are sorted by their latest show, with the unused last', () => {
  const shows = [
    { venueId: VENUES[1].id, performedAt: '2027-01-05T00:00:00.000Z' },
    { venueId: VENUES[2].id, performedAt: '2027-01-09T00:00:00.000Z' },
    { venueId: VENUES[2].id, performedAt: '2027-01-02T00:00:00.000Z' },
  ];
  expect(sortVenuesByRecency(VENUES.slice(0, 3), shows)).toMatchObject([
    { name: 'Basement', showCount: 2 },
    { name: 'Corner Tap', showCount: 1 },
    { name: 'Back Room', showCount: 0 },
  ]);
});

test.each([
  ['', ['Back Room', 'Corner Tap', 'Basement']],
  ['TAP', ['Corner Tap', 'Joe’s Tap']],
  ["joe's", ['Joe’s Tap']],
  ['Somewhere new', ['Back Room', 'Corner Tap', 'Basement']],
])('the name "%s" suggests %j', (name, expectedNames) => {
  expect(getNames(suggestVenues(VENUES, { name, city: '', region: '' }))).toEqual(expectedNames);
});

test('choosing a recent venue leaves the suggestions unchanged', () => {
  expect(suggestVenues(VENUES, VENUES[1])).toEqual(VENUES.slice(0, 3));
});

test('venues of the same name are told apart by their location', () => {
  const venues = [createVenue('Improv'), createVenue('Improv', 'Dallas'), createVenue('Basement')];
  expect(venues.map((venue) => getDistinctName(venue, venues))).toEqual([
    'Improv (Austin, TX)',
    'Improv (Dallas, TX)',
    'Basement',
  ]);
});
