import { fireEvent, screen, within } from '@testing-library/react-native';

import { addShow } from '@/test/support/factories';
import { advanceTime, createDevice, launchApp, press, restartApp } from '@/test/support/launchApp';

import { addRecording, addTuesdayMic, PAST_TIME } from './fixtures';

async function launchList(seed) {
  return launchApp(createDevice((store) => void seed(store)).services, '/shows');
}

function addTwoShows(store) {
  addShow(store, { performedAt: PAST_TIME, actualSec: 292 });
  addShow(store, { venue: { name: 'Corner Tap', city: '', region: '' }, actualSec: 300 });
}

const getVenueNames = () =>
  screen.getAllByTestId('show-row').map((row) => row.props.accessibilityLabel.split(',')[0]);

async function moveFirstShowDown() {
  fireEvent(screen.getByLabelText('Reorder Corner Tap'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();
}

test('the list starts empty', async () => {
  await launchList(() => undefined);
  expect(screen.getByText('No shows logged.')).toBeOnTheScreen();
});

test('a row has the local date, venue, city, state and set list', async () => {
  await launchList((store) =>
    addShow(store, { performedAt: PAST_TIME, setListId: addTuesdayMic(store).setListId }),
  );
  const row = within(screen.getByTestId('show-row'));
  for (const text of ['JAN', '10', 'The Back Room', 'Austin, TX', 'Tuesday mic'])
    expect(row.getByText(text)).toBeOnTheScreen();
});

test('only a show with a recording is marked as recorded', async () => {
  await launchList((store) => {
    addRecording(store, addShow(store), 'recordings/a.m4a');
    addShow(store);
  });
  expect(screen.getAllByRole('button', { name: /, recorded$/ })).toHaveLength(1);
});

test('only a show with an actual time is marked as timed', async () => {
  await launchList((store) => [301, null].map((actualSec) => addShow(store, { actualSec })));
  expect(screen.getAllByRole('button', { name: /, timed$/ })).toHaveLength(1);
});

test('the summary counts the shows and the time on stage', async () => {
  await launchList(addTwoShows);
  expect(screen.getByText('2 shows · 9:52 on stage')).toBeOnTheScreen();
});

test('a row opens its show', async () => {
  await launchList(addTwoShows);
  await press(/^Corner Tap,/);
  expect(screen.getByRole('heading', { name: 'Corner Tap' })).toBeOnTheScreen();
});

test('a new order survives a restart', async () => {
  const services = await launchList(addTwoShows);
  await moveFirstShowDown();
  await restartApp(services);
  await press('Shows', 'tab');
  expect(getVenueNames()).toEqual(['The Back Room', 'Corner Tap']);
});

test('a failed reorder returns the row', async () => {
  const services = await launchList(addTwoShows);
  services.databaseFile.failWrites();
  await moveFirstShowDown();
  await press('Not now');
  expect(getVenueNames()).toEqual(['Corner Tap', 'The Back Room']);
});
