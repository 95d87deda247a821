import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '@/lib/services';

import { createDeviceAudioServices } from './audio';
import { openDeviceDatabase } from './database';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keepAwake';
import { createDevicePickerServices } from './pickers';
import { createDeviceSharingServices } from './sharing';
import { deviceClock, deviceLifecycle } from './system';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    createId: randomUUID,
    keyValueStore: AsyncStorage,
    clock: deviceClock,
    lifecycle: deviceLifecycle,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    ...createDeviceAudioServices(),
    ...createDevicePickerServices(),
    ...createDeviceSharingServices(),
  };
}
