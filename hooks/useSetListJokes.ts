import { useMemo } from 'react';

import { useData } from '@/contexts/DataContext';
import type { Joke } from '@/lib/jokes/schema';
import type { SetList } from '@/lib/setLists/schema';
import { selectByIds } from '@/lib/store/collection';

export function useSetListJokes({ jokeIds }: SetList): Joke[] {
  const jokes = useData((data) => data.jokes);
  return useMemo(() => selectByIds(jokes, jokeIds), [jokes, jokeIds]);
}
