import AsyncStorage from '@react-native-async-storage/async-storage';

import { seedDatabase } from '@/dev/seed';
import { deviceClock, deviceLifecycle } from '@/lib/device/system';
import type { Services } from '@/lib/services';

import { createPreviewAudioServices } from './audio';
import { loadPreviewDatabase } from './database';
import { createPreviewPickerServices } from './pickers';
import { createPreviewSharingServices } from './sharing';

const doNothing = (): void => undefined;

/** `query` holds the preview's options, which docs/development.md lists. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const [database, audioServices, sharingServices] = await Promise.all([
    loadPreviewDatabase((emptyDatabase) => seedDatabase(emptyDatabase, query.get('seed'))),
    createPreviewAudioServices(query),
    createPreviewSharingServices(query),
  ]);
  return {
    openDatabase: () => database,
    createId: () => crypto.randomUUID(),
    keyValueStore: AsyncStorage,
    clock: deviceClock,
    lifecycle: deviceLifecycle,
    haptics: { play: doNothing, vibrate: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    setNativeAppearance: doNothing,
    ...audioServices,
    ...createPreviewPickerServices(),
    ...sharingServices,
  };
}
