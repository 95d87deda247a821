import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Joke } from '@/lib/jokes/schema';
import { upsertEntry, removeEntry } from '@/lib/setLists/repository';

import { useWrite } from './useWrite';

export interface EntryActions {
  /** Adds or moves `joke` to `position`, by default the end. */
  upsert(joke: Joke, position?: number): void;
  /** Removes `joke` and offers Undo. */
  remove(joke: Joke): void;
}

export function useSetListEntries(setListId: string): EntryActions {
  const store = useDataStore();
  const { haptics } = useServices();
  const { showSnackbar, hideSnackbar } = useOverlays();
  const write = useWrite();

  // Undo is withdrawn with the editor: elsewhere the set list or the joke could be deleted first.
  useFocusEffect(useCallback(() => hideSnackbar, [hideSnackbar]));

  return useMemo(() => {
    function upsert(joke: Joke, position?: number): void {
      write(
        (transaction) => upsertEntry(transaction, setListId, joke.id, position),
        () => haptics.play('impact'),
      );
    }

    function remove(joke: Joke): void {
      const position = store.getState().setLists.byId.get(setListId)?.jokeIds.indexOf(joke.id);
      if (position === -1) return;
      write(
        (transaction) => removeEntry(transaction, setListId, joke.id),
        () =>
          showSnackbar({
            message: `Removed “${joke.title}”`,
            action: { label: 'Undo', onPress: () => upsert(joke, position) },
          }),
      );
    }

    return { upsert, remove };
  }, [store, haptics, showSnackbar, write, setListId]);
}
