import { useEffect, useMemo, useState } from 'react';

import type { Joke } from '@/lib/jokes/schema';
import { prepareSearch, type JokeQuery, type StatusFilter } from '@/lib/jokes/search';

const SEARCH_DEBOUNCE_MS = 200;

export interface JokeQueryState {
  /** The text in the search field. `query.term` follows it after the debounce. */
  text: string;
  query: JokeQuery;
  setText(text: string): void;
  setStatus(status: StatusFilter): void;
}

export function useJokeQuery(jokes: readonly Joke[]): JokeQueryState {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');

  useEffect(() => {
    const timeout = setTimeout(() => setTerm(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  // The first search has to fold every joke's text, which is done while the debounce runs.
  const hasText = text !== '';
  useEffect(() => {
    if (!hasText) return;
    const timeout = setTimeout(() => prepareSearch(jokes), SEARCH_DEBOUNCE_MS / 4);
    return () => clearTimeout(timeout);
  }, [hasText, jokes]);

  const query = useMemo(() => ({ term, status }), [term, status]);
  return useMemo(
    () => ({
      text,
      query,
      setStatus,
      setText(nextText) {
        setText(nextText);
        if (nextText === '') setTerm('');
      },
    }),
    [text, query],
  );
}
