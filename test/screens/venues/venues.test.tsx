import { screen } from '@testing-library/react-native';

import { findOrCreateVenue } from '@/lib/venues/repository';
import { addShow } from '@/test/support/factories';
import {
  createDevice,
  launchApp,
  press,
  pressSystemBack,
  typeText,
} from '@/test/support/launchApp';

/** Opens Venues with The Back Room, which has two shows, and Corner Tap, which has none. */
async function launchVenues() {
  const { services } = createDevice((store) => {
    store.write((transaction) =>
      findOrCreateVenue(transaction, { name: 'Corner Tap', city: 'Austin', region: 'TX' }),
    );
    addShow(store);
    addShow(store);
  });
  return launchApp(services, '/venues');
}

const getRowLabels = () =>
  screen.getAllByTestId('venue-row').map((row) => row.props.accessibilityLabel);
const readNames = (services) =>
  services.databaseFile.getAll('SELECT name FROM venue ORDER BY name').map((row) => row.name);

test('the list starts empty', async () => {
  await launchApp(undefined, '/venues');
  expect(screen.getByText('No venues yet.')).toBeOnTheScreen();
});

test('venues are listed with their show count, the unused last', async () => {
  await launchVenues();
  expect(getRowLabels()).toEqual([
    'The Back Room, 2 shows · Austin, TX',
    'Corner Tap, No shows · Austin, TX',
  ]);
});

test('an edit reaches the shows at the venue', async () => {
  await launchVenues();
  await press(/^The Back Room,/);
  await typeText('City', 'Dallas');
  await press('Save');
  await press('Back');
  await press('Shows', 'tab');
  expect(screen.getAllByText('Dallas, TX')).toHaveLength(2);
});

test('the case of a name can be corrected', async () => {
  const services = await launchVenues();
  await press(/^Corner Tap,/);
  await typeText('Venue', 'CORNER TAP');
  await press('Save');
  expect(readNames(services)).toContain('CORNER TAP');
});

test.each([
  [' ', 'Enter a venue name.'],
  ['the back  room', 'Another venue already has this name, city and state.'],
])('the name "%s" is refused', async (name, message) => {
  const services = await launchVenues();
  await press(/^Corner Tap,/);
  await typeText('Venue', name);
  await press('Save');
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(readNames(services)).toContain('Corner Tap');
});

test('a failed save can be retried', async () => {
  const services = await launchVenues();
  await press(/^Corner Tap,/);
  await typeText('Venue', 'Corner Stage');
  services.databaseFile.failWrites();
  await press('Save');
  services.databaseFile.allowWrites();
  await press('Retry');
  expect(getRowLabels()).toContain('Corner Stage, No shows · Austin, TX');
});

test('leaving with changes asks first', async () => {
  await launchVenues();
  await press(/^Corner Tap,/);
  await typeText('City', 'Dallas');
  await pressSystemBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an unused venue can be deleted', async () => {
  await launchVenues();
  await press(/^Corner Tap,/);
  await press('Delete venue');
  await press('Delete');
  expect(getRowLabels()).toEqual(['The Back Room, 2 shows · Austin, TX']);
});

test('a venue with shows cannot be deleted', async () => {
  await launchVenues();
  await press(/^The Back Room,/);
  await press('Delete venue');
  expect(screen.getByText(/You logged 2 shows here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an unknown venue is not found', async () => {
  await launchApp(undefined, '/venues/missing');
  expect(screen.getByText('This venue isn’t here.')).toBeOnTheScreen();
});
