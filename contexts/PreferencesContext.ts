import { useStore } from 'zustand';

import type { Preferences, PreferenceStore } from '@/lib/preferences/preferenceStore';

import { createRequiredContext } from './createRequiredContext';

export const [PreferencesContext, usePreferenceStore] =
  createRequiredContext<PreferenceStore>('PreferencesContext');

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(usePreferenceStore(), (preferences) => preferences[name]);
}
