import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/lib/services/system';

// Both calls reject on Android while the app has no activity, when there is no screen to hold on.
export const deviceKeepAwake: KeepAwake = {
  activate: (tag) => void activateKeepAwakeAsync(tag).catch(console.warn),
  deactivate: (tag) => void deactivateKeepAwake(tag).catch(console.warn),
};
