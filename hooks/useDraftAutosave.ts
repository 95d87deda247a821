import { useEffect, useState } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteDraft, saveDraft } from '@/lib/jokes/drafts';
import type { JokeFormValues } from '@/lib/jokes/schema';

import { useStableCallback } from './useStableCallback';

/** A kill in the foreground loses at most this much typing. */
const DRAFT_INTERVAL_MS = 500;

/**
 * Stores the draft of joke `jokeId` at a fixed interval and when the app leaves the foreground.
 * `getValues` returns null when there is nothing unsaved. Returns whether the last write failed.
 */
export function useDraftAutosave(
  jokeId: string | null,
  getValues: () => JokeFormValues | null,
): boolean {
  const store = useDataStore();
  const { lifecycle } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const getLatestValues = useStableCallback(getValues);

  useEffect(() => {
    let storedJson = JSON.stringify(getLatestValues());

    function storeDraft(): void {
      const values = getLatestValues();
      const json = JSON.stringify(values);
      if (json === storedJson) return;
      try {
        store.write((transaction) =>
          values ? saveDraft(transaction, { jokeId, values }) : deleteDraft(transaction, jokeId),
        );
        storedJson = json;
        setHasFailed(false);
      } catch {
        setHasFailed(true);
      }
    }

    const interval = setInterval(storeDraft, DRAFT_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(storeDraft);
    return () => {
      clearInterval(interval);
      unsubscribe();
      // Undoing the last edit and closing at once must not leave the older draft behind.
      if (getLatestValues() === null) storeDraft();
    };
  }, [store, lifecycle, jokeId, getLatestValues]);

  return hasFailed;
}
