import { useEffect, useMemo } from 'react';

import { useData, useDataStore } from '@/contexts/DataContext';
import type { Joke } from '@/lib/jokes/schema';
import { filterJokes } from '@/lib/jokes/search';

import { useJokeQuery, type JokeQueryState } from './useJokeQuery';
import { useStableCallback } from './useStableCallback';

interface JokeList {
  jokes: readonly Joke[];
  visibleJokes: readonly Joke[];
  queryState: JokeQueryState;
}

/** The jokes under the search and filter. Whichever of the two would hide a new joke is cleared. */
export function useJokeList(): JokeList {
  const store = useDataStore();
  const jokes = useData((data) => data.jokes.rows);
  const queryState = useJokeQuery(jokes);
  const { query } = queryState;

  const revealJoke = useStableCallback((joke: Joke) => {
    if (filterJokes([joke], { ...query, term: '' }).length === 0) queryState.setStatus('all');
    if (filterJokes([joke], { ...query, status: 'all' }).length === 0) queryState.setText('');
  });

  useEffect(
    () =>
      store.subscribe((data, previousData) => {
        const [topJoke] = data.jokes.rows;
        if (topJoke && !previousData.jokes.byId.has(topJoke.id)) revealJoke(topJoke);
      }),
    [store, revealJoke],
  );

  const visibleJokes = useMemo(() => filterJokes(jokes, query), [jokes, query]);
  return { jokes, visibleJokes, queryState };
}
