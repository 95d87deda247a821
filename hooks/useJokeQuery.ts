import { useEffect, useMemo, useState } from 'react';

import type { JokeQuery, StatusFilter } from '@/lib/jokes/search';

const SEARCH_DEBOUNCE_MS = 200;

export interface JokeQueryState {
  /** The text in the search field. `query.term` follows it after the debounce. */
  text: string;
  query: JokeQuery;
  setText(text: string): void;
  setStatus(status: StatusFilter): void;
}

export function useJokeQuery(): JokeQueryState {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');

  useEffect(() => {
    const timeout = setTimeout(() => setTerm(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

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
