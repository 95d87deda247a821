import { screen } from 'expo-router/testing-library';

import { addShow } from '@/test/support/factories';
import { createDevice, launchApp, press, pressSystemBack } from '@/test/support/launchApp';

import { addTuesdayMic, PAST_TIME, readShows } from './fixtures';

async function openPerform() {
  const device = createDevice((store) => {
    addShow(store, { performedAt: PAST_TIME });
    return addTuesdayMic(store);
  });
  await launchApp(device.services, `/shows/new?performSetListId=${device.setListId}`);
  return device;
}

async function saveAtRecentVenue(services) {
  await press('The Back Room', 'radio');
  await press('Save and open timer');
  return readShows(services).find((show) => show.performedAt !== PAST_TIME);
}

test('Perform logs a show now, with the set list and its target as the slot', async () => {
  const { services, setListId } = await openPerform();
  const performedAt = new Date().toISOString();
  expect(await saveAtRecentVenue(services)).toMatchObject({ performedAt, setListId, slotSec: 300 });
});

test('saving opens the timer', async () => {
  const { services } = await openPerform();
  const { id } = await saveAtRecentVenue(services);
  expect(screen).toHavePathname(`/shows/${id}/timer`);
});

test('going back from the timer leads to the show', async () => {
  const { services } = await openPerform();
  const { id } = await saveAtRecentVenue(services);
  await pressSystemBack();
  expect(screen).toHavePathname(`/shows/${id}`);
});

test('leaving the untouched editor does not ask to discard', async () => {
  await openPerform();
  await press('Close');
  expect(screen).toHavePathname('/');
});

test('an unknown set list opens a plain new show', async () => {
  await launchApp(undefined, '/shows/new?performSetListId=missing');
  expect(screen.getByRole('button', { name: 'Set list, No set list' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
