import { screen } from '@testing-library/react-native';

import { addJoke } from '@/test/support/factories';
import { createDevice, launchApp, press } from '@/test/support/launchApp';

import { pressAndFinishTask } from './support';

jest.mock('@/components/settings/AppearanceCard', () => ({
  AppearanceCard() {
    throw new TypeError('Airport bit');
  },
}));

// React reports every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

function createSeededServices() {
  return createDevice((store) => void addJoke(store, 'Airport bit')).services;
}

async function crashSettings(services = createSeededServices()) {
  await launchApp(services);
  await press('Settings', 'tab');
  return services;
}

test('a screen that throws is replaced, and Continue leads to the jokes', async () => {
  await crashSettings();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Continue');
  expect(screen.getByText('Airport bit')).toBeOnTheScreen();
});

test('Continue leaves a failing screen that a link opened at launch', async () => {
  await launchApp(createSeededServices(), '/settings');
  await press('Continue');
  expect(screen.getByText('Airport bit')).toBeOnTheScreen();
});

test('the providers, which hold a running recording, stay mounted throughout', async () => {
  const services = createSeededServices();
  const openDatabase = jest.spyOn(services, 'openDatabase');
  await crashSettings(services);
  await press('Continue');
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('the error is logged if the user has opted in', async () => {
  const services = createSeededServices();
  services.keyValueStore.values.set('crashReportsOn', 'true');
  await crashSettings(services);
  expect(services.crashLogFile.read()).toMatch(/TypeError\n {2}at AppearanceCard/);
});

test('the error is not logged otherwise', async () => {
  const { crashLogFile } = await crashSettings();
  expect(crashLogFile.read()).toBe('');
});

test('a backup can be made from the error screen', async () => {
  const { shareSheet } = await crashSettings();
  await pressAndFinishTask('Back up');
  expect(shareSheet.files[0].text).toContain('Airport bit');
});

test('a failed backup is reported on the error screen', async () => {
  const { shareSheet } = await crashSettings();
  shareSheet.failsToOpen = true;
  await pressAndFinishTask('Back up');
  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
});
