import { randomUUID } from 'node:crypto';

import { createFakeAudioServices } from './audio';
import { createFakeDatabaseFile } from './database';
import { createFakePickerServices } from './pickers';
import { createFakeSharingServices } from './sharing';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeKeyValueStore,
  createFakeLifecycle,
} from './system';

/** One fake device. Launching the app on the same instance again finds its stored data. */
export function createFakeServices(databaseBytes?: Uint8Array) {
  const databaseFile = createFakeDatabaseFile(databaseBytes);
  return {
    databaseFile,
    openDatabase: () => databaseFile.open(),
    createId: () => randomUUID(),
    keyValueStore: createFakeKeyValueStore(),
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    setNativeAppearance: jest.fn(),
    ...createFakeAudioServices(),
    ...createFakePickerServices(),
    ...createFakeSharingServices(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
