import { useStore } from 'zustand';

import type { Data, DataStore } from '@/lib/store/dataStore';

import { createRequiredContext } from './createRequiredContext';

export const [DataContext, useDataStore] = createRequiredContext<DataStore>('DataContext');

/** Subscribes to part of the data. `selector` must return a stored value, never a new object. */
export function useData<Selected>(selector: (data: Data) => Selected): Selected {
  return useStore(useDataStore(), selector);
}
