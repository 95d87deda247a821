import { memo, useCallback, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ReorderableList, type ReorderProps } from '@/components/ui/ReorderableList';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/TabScreen';
import { useReorder } from '@/hooks/useReorder';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Joke } from '@/lib/jokes/schema';
import { describeEmptyResult, getQueryKey, type JokeQuery } from '@/lib/jokes/search';

import { getJokeRowHeight, JokeRow } from './JokeRow';

const getTitle = (joke: Joke): string => joke.title;

interface Props {
  jokes: readonly Joke[];
  visibleJokes: readonly Joke[];
  query: JokeQuery;
}

export const JokeList = memo(function JokeList({ jokes, visibleJokes, query }: Props): ReactNode {
  const { fontScale } = useWindowLayout();
  const moveJoke = useReorder('joke', jokes, visibleJokes);
  const listRef = useScrollReset(jokes);
  const renderRow = useCallback(
    (joke: Joke, reorderProps: ReorderProps) => (
      <JokeRow joke={joke} term={query.term} {...reorderProps} />
    ),
    [query.term],
  );

  if (visibleJokes.length === 0) {
    return <EmptyState illustration="search" title={describeEmptyResult(query)} />;
  }
  return (
    <ReorderableList
      key={getQueryKey(query)}
      rows={visibleJokes}
      rowHeight={getJokeRowHeight(fontScale, query.term !== '')}
      renderRow={renderRow}
      getLabel={getTitle}
      onMove={moveJoke}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      listRef={listRef}
    />
  );
});
