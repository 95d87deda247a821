import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { addJoke } from '@/test/support/factories';
import { createDevice, launchApp, press } from '@/test/support/launchApp';

test.each([
  '/no-such-page',
  '/jokes/missing',
  '/set-lists/missing',
  '/shows/missing',
  '/shows/missing/edit',
  '/shows/missing/timer',
  '/shows/missing/record',
  '/venues/missing',
])('%s is a not-found state with a way back', async (path) => {
  await launchApp(createFakeServices(), path);
  await press('Go back');
  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});

describe('a database that does not open', () => {
  const createDeviceWithJoke = () =>
    createDevice((store) => void addJoke(store, 'Airport bit')).services;

  test('is reported and left as it is when it is corrupt', async () => {
    const bytes = createDeviceWithJoke().databaseFile.exportBytes().fill(0xff, 4096, 8192);
    const services = await launchApp(createFakeServices(bytes.slice()));
    expect(screen.getByText('Couldn’t open your material')).toBeOnTheScreen();
    expect(services.databaseFile.exportBytes().slice(100)).toEqual(bytes.slice(100));
  });

  test('asks for an update when it is of a newer version', async () => {
    const services = createDeviceWithJoke();
    services.openDatabase().execute('PRAGMA user_version = 999');
    await launchApp(services);
    expect(screen.getByText('Update Tightset to continue')).toBeOnTheScreen();
  });

  test('opens on Retry once the cause is gone', async () => {
    const services = createDeviceWithJoke();
    jest.spyOn(services, 'openDatabase').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await launchApp(services);
    await press('Retry');
    expect(screen.getByText('Airport bit')).toBeOnTheScreen();
  });
});
