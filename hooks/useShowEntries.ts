import { useMemo } from 'react';

import { useData, useDataStore } from '@/contexts/DataContext';
import type { JokeSummary } from '@/lib/jokes/labels';
import { readShowEntries } from '@/lib/shows/entries';
import type { Show, ShowEntry } from '@/lib/shows/schema';

export type ShowJoke = ShowEntry & JokeSummary;

/** Reads the entries of `show`. The store replaces a show's object whenever they are written. */
export function useShowEntries(show: Show): ShowJoke[] {
  const { reader } = useDataStore();
  const jokes = useData((data) => data.jokes.byId);
  return useMemo(
    () =>
      readShowEntries(reader, show.id).map((entry) => ({
        ...entry,
        status: jokes.get(entry.jokeId)?.status,
      })),
    [reader, show, jokes],
  );
}
