import { router } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JokePeek } from '@/components/jokes/JokePeek';
import { JokeQueryControls } from '@/components/jokes/JokeQueryControls';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { getFixedRowProps } from '@/components/ui/fixedRows';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { DragHandlers } from '@/hooks/useJokeDrag';
import { useJokeQuery } from '@/hooks/useJokeQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import { RADIUS, SPACING } from '@/lib/design/scales';
import type { Joke } from '@/lib/jokes/schema';
import { describeEmptyResult, filterJokes, getQueryKey } from '@/lib/jokes/search';

import { AvailableRow } from './AvailableRow';

interface Props {
  allJokes: readonly Joke[];
  /** The jokes that are already in the set list. */
  entryJokes: readonly Joke[];
  rowHeight: number;
  initialRowCount: number;
  /** An active search or filter keeps its controls regardless. */
  hasControls: boolean;
  dragHandlers: DragHandlers;
  onAdd: (joke: Joke) => void;
  style: StyleProp<ViewStyle>;
}

export const AvailablePane = memo(function AvailablePane({
  allJokes,
  entryJokes,
  rowHeight,
  initialRowCount,
  hasControls,
  dragHandlers,
  onAdd,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const queryState = useJokeQuery(allJokes);
  const { query } = queryState;
  const listRef = useScrollReset(allJokes);
  const [peekedJokeId, setPeekedJokeId] = useState<string | null>(null);
  const [menuJoke, setMenuJoke] = useState<Joke | null>(null);

  const matchingJokes = useMemo(() => filterJokes(allJokes, query), [allJokes, query]);
  const jokes = useMemo(() => {
    const entryIds = new Set(entryJokes.map((joke) => joke.id));
    return matchingJokes.filter((joke) => !entryIds.has(joke.id));
  }, [matchingJokes, entryJokes]);

  const renderItem = useCallback(
    ({ item }: { item: Joke }) => (
      <AvailableRow
        joke={item}
        term={query.term}
        height={rowHeight}
        dragHandlers={dragHandlers}
        onAdd={onAdd}
        onPeek={setPeekedJokeId}
        onOpenMenu={setMenuJoke}
      />
    ),
    [query.term, rowHeight, dragHandlers, onAdd],
  );

  function describeEmptyPane(): string {
    if (allJokes.length === 0) return 'No jokes yet. Add your first bit.';
    if (matchingJokes.length === 0) return describeEmptyResult(query);
    return matchingJokes === allJokes
      ? 'Every bit is in this set.'
      : 'Every matching bit is in this set.';
  }

  return (
    <View testID="available-pane" style={[styles.pane, style]}>
      {(hasControls || matchingJokes !== allJokes) && allJokes.length > 0 && (
        <JokeQueryControls state={queryState} chipFill="surface" />
      )}
      {jokes.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <AppText color="onSurfaceVariant" isCentered>
            {describeEmptyPane()}
          </AppText>
          <Button
            variant="tonal"
            icon="plus"
            label="Write a new bit"
            onPress={() => router.navigate('/jokes/new')}
          />
        </ScrollView>
      ) : (
        <FlatList
          key={getQueryKey(query)}
          ref={listRef}
          data={jokes}
          renderItem={renderItem}
          {...getFixedRowProps(rowHeight, insets.bottom + SPACING.md)}
          initialNumToRender={initialRowCount}
        />
      )}
      <JokePeek jokeId={peekedJokeId} onClose={() => setPeekedJokeId(null)} />
      {menuJoke && (
        <MenuSheet
          title={menuJoke.title}
          onClose={() => setMenuJoke(null)}
          items={[{ icon: 'playlist-plus', label: 'Add to end', onPress: () => onAdd(menuJoke) }]}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  pane: {
    backgroundColor: colors.surfaceVariant,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    paddingTop: SPACING.md,
  },
  empty: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.md,
  },
}));
