import type { Appearance } from '@/lib/preferences/preferenceStore';

import type { AudioServices } from './audio';
import type { Database } from './database';
import type { PickerServices } from './pickers';
import type { SharingServices } from './sharing';
import type { AppLifecycle, Clock, Haptics, KeepAwake, KeyValueStore } from './system';

/** Everything that the app needs from the device. Each entry point hands in its own set. */
export interface Services extends AudioServices, PickerServices, SharingServices {
  openDatabase(): Database;
  createId(): string;
  keyValueStore: KeyValueStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  keepAwake: KeepAwake;
  /** Makes the keyboard and the system's pickers follow the app's Appearance setting. */
  setNativeAppearance(appearance: Appearance): void;
}
