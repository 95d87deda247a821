import { screen } from 'expo-router/testing-library';

import { deleteJoke } from '@/lib/jokes/repository';
import { removeEntry } from '@/lib/setLists/repository';
import { launchApp, press, typeText } from '@/test/support/launchApp';

import { launchShowDetail, readShows } from './fixtures';

const removeFirstEntry = (store, { setListId, jokeIds }) =>
  store.write((transaction) => removeEntry(transaction, setListId, jokeIds[0]));

test('the date and time are those of the zone in which the show was entered', async () => {
  await launchShowDetail({ utcOffsetMinutes: 540 });
  expect(screen.getByText('Sun, Jan 11, 2026 · 12:30 PM')).toBeOnTheScreen();
});

test('the slot, planned and actual times are displayed', async () => {
  await launchShowDetail({ slotSec: 300, actualSec: 314 });
  for (const label of ['Slot, 5:00', 'Planned, 4:15', 'Actual, 5:14, +0:14 over'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([
  ['Actual', 'actualSec'],
  ['Slot', 'slotSec'],
])('%s can be edited', async (label, column) => {
  const { services } = await launchShowDetail();
  await press(`${label}, not set`);
  await typeText(`${label} minutes`, '7');
  await press('Done');
  expect(screen.getByLabelText(`${label}, 7:00`)).toBeOnTheScreen();
  expect(readShows(services)[0][column]).toBe(420);
});

test('a failed save of the actual time keeps the input', async () => {
  const { services } = await launchShowDetail();
  await press('Actual, not set');
  await typeText('Actual minutes', '7');
  services.databaseFile.failWrites();
  await press('Done');
  await press('Not now');
  expect(screen.getByLabelText('Actual minutes')).toHaveDisplayValue('7');
});

test('a tap on a joke opens Joke Peek', async () => {
  await launchShowDetail();
  await press(/Airport bit/);
  expect(screen.getByText('Open on the TSA line.')).toBeOnTheScreen();
});

test.each([
  ['Record', 'record'],
  ['Timer', 'timer'],
])('%s opens its screen', async (label, segment) => {
  const { showId } = await launchShowDetail();
  await press(label);
  expect(screen).toHavePathname(`/shows/${showId}/${segment}`);
});

test('a joke deleted today still appears in last week’s show', async () => {
  const performedAt = new Date(Date.now() - 7 * 24 * 3_600_000).toISOString();
  await launchShowDetail({ performedAt }, (store, { jokeIds }) =>
    store.write((transaction) => deleteJoke(transaction, jokeIds[0])),
  );
  expect(screen.getByLabelText('1. Airport bit, Deleted joke, 2:30')).toBeOnTheScreen();
});

test('"Use current set list" is not offered while the show matches its set list', async () => {
  await launchShowDetail();
  expect(screen.queryByText('Use current set list')).toBeNull();
});

test('"Use current set list" replaces the jokes once confirmed', async () => {
  await launchShowDetail({}, removeFirstEntry);
  await press('Use current set list');
  await press('Replace');
  expect(screen.getByTestId('show-entry')).toHaveTextContent(/Self-checkout/);
});

test('canceling "Use current set list" keeps the jokes', async () => {
  await launchShowDetail({}, removeFirstEntry);
  await press('Use current set list');
  await press('Cancel');
  expect(screen.getAllByTestId('show-entry')).toHaveLength(2);
});

test.each(['/shows/missing', '/shows/missing/edit'])('%s is not found', async (url) => {
  await launchApp(undefined, url);
  expect(screen.getByText('This show isn’t here.')).toBeOnTheScreen();
});
