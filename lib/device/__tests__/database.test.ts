import { openDataStore } from '@/lib/store/dataStore';
import { createFakeServices } from '@/test/fakes/services';

import { openDeviceDatabase } from '../database';

// Like the native module, this returns the cached connection unless a new one is requested.
jest.mock('expo-sqlite', () => {
  const { createFakeDatabaseFile } = jest.requireActual('@/test/fakes/database');
  let file;
  let cachedConnection;
  return {
    openDatabaseSync(_name, { useNewConnection } = {}) {
      file ??= createFakeDatabaseFile();
      const { execute, run, getAll, close } = useNewConnection
        ? file.open()
        : (cachedConnection ??= file.open());
      return { execSync: execute, runSync: run, getAllSync: getAll, closeSync: close };
    },
  };
});

test('the store opens again in the same process, as when Android recreates the activity', () => {
  const services = { ...createFakeServices(), openDatabase: openDeviceDatabase };
  openDataStore(services);
  expect(() => openDataStore(services)).not.toThrow();
});
