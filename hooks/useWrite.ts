import { useCallback } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { usePreferenceStore } from '@/contexts/PreferencesContext';
import type { Transaction } from '@/lib/database/transaction';
import { createWriteFailureDialog } from '@/lib/overlays/retryDialog';
import type { Preferences } from '@/lib/preferences/preferenceStore';

export type Write = <Result>(
  operation: (transaction: Transaction) => Result,
  onSuccess?: (result: Result) => void,
) => void;

/** Runs `operation` in a transaction, then `onSuccess`. A failure shows a dialog that retries both. */
export function useWrite(): Write {
  const store = useDataStore();
  const { showDialog } = useOverlays();

  return useCallback<Write>(
    function write(operation, onSuccess) {
      let result;
      try {
        result = store.write(operation);
      } catch (error) {
        showDialog(createWriteFailureDialog(error, () => write(operation, onSuccess)));
        return;
      }
      onSuccess?.(result);
    },
    [store, showDialog],
  );
}

type SavePreference = <Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
) => void;

/** Saves a preference. A failure shows a dialog that retries. */
export function useSavePreference(): SavePreference {
  const store = usePreferenceStore();
  const { showDialog } = useOverlays();

  return function savePreference(name, value) {
    store
      .save(name, value)
      .catch((error) =>
        showDialog(createWriteFailureDialog(error, () => savePreference(name, value))),
      );
  };
}
