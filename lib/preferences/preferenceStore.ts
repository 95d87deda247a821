import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/lib/services/system';
import type { ReadonlyStore } from '@/lib/store/readonlyStore';

export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  lastExportEmail: string | null;
  crashReportsOn: boolean;
  appearance: Appearance;
  timerRecordsAudio: boolean;
  timerVibrates: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  lastExportEmail: null,
  crashReportsOn: false,
  appearance: 'system',
  timerRecordsAudio: false,
  timerVibrates: false,
};

export interface PreferenceStore extends ReadonlyStore<Preferences> {
  /** Stores `value` as JSON under the key `name`. If that rejects, the state is unchanged. */
  save<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): Promise<void>;
}

export async function openPreferenceStore(keyValueStore: KeyValueStore): Promise<PreferenceStore> {
  const entries = await Promise.all(
    Object.entries(DEFAULT_PREFERENCES).map(async ([name, defaultValue]) => {
      try {
        return [name, JSON.parse((await keyValueStore.getItem(name)) ?? 'null') ?? defaultValue];
      } catch {
        // An unreadable preference must not keep the user from their jokes.
        return [name, defaultValue];
      }
    }),
  );

  const { setState, ...store } = createStore<Preferences>(() => Object.fromEntries(entries));
  return {
    ...store,
    async save(name, value) {
      await keyValueStore.setItem(name, JSON.stringify(value));
      setState({ [name]: value });
    },
  };
}
