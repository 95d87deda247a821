import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { JokeList } from '@/components/jokes/JokeList';
import { JokeQueryControls } from '@/components/jokes/JokeQueryControls';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useJokeList } from '@/hooks/useJokeList';
import { summarizeJokes } from '@/lib/jokes/labels';

const openNewJoke = (): void => router.navigate('/jokes/new');

export default function JokesRoute(): ReactNode {
  const { jokes, visibleJokes, queryState } = useJokeList();
  return (
    <TabScreen
      title="Jokes"
      summary={summarizeJokes(jokes, visibleJokes.length)}
      addButton={{ label: 'Add joke', onPress: openNewJoke }}
    >
      {jokes.length === 0 ? (
        <EmptyState
          illustration="stage"
          title={'No jokes yet.\nAdd your first bit.'}
          actions={[{ label: 'Add a bit', icon: 'plus', onPress: openNewJoke }]}
        />
      ) : (
        <>
          <JokeQueryControls state={queryState} />
          <JokeList jokes={jokes} visibleJokes={visibleJokes} query={queryState.query} />
        </>
      )}
    </TabScreen>
  );
}
