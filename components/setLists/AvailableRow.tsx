import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CompactJokeRow } from '@/components/jokes/CompactJokeRow';
import { DragHandle } from '@/components/ui/DragHandle';
import { IconButton } from '@/components/ui/IconButton';
import type { DragHandlers } from '@/hooks/useJokeDrag';
import { SPACING } from '@/lib/design/scales';
import type { Joke } from '@/lib/jokes/schema';
import { getExcerpt } from '@/lib/jokes/search';

interface Props {
  joke: Joke;
  term: string;
  height: number;
  dragHandlers: DragHandlers;
  onAdd: (joke: Joke) => void;
  onPeek: (jokeId: string) => void;
  onOpenMenu: (joke: Joke) => void;
}

export const AvailableRow = memo(function AvailableRow({
  joke,
  term,
  height,
  dragHandlers,
  onAdd,
  onPeek,
  onOpenMenu,
}: Props): ReactNode {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${joke.id}`)
        .runOnJS(true)
        // Less than the distance at which the list starts to scroll, so that the drag wins.
        .minDistance(2)
        .onUpdate((event) => dragHandlers.move(joke, { x: event.absoluteX, y: event.absoluteY }))
        .onEnd((_event, isCompleted) => dragHandlers.end(isCompleted)),
    [joke, dragHandlers],
  );

  return (
    <View style={[styles.cell, { height }]}>
      <CompactJokeRow
        testID="available-row"
        joke={joke}
        term={term}
        excerpt={getExcerpt(joke.notes, term)}
        style={styles.row}
        onPress={() => onPeek(joke.id)}
        onLongPress={() => onOpenMenu(joke)}
        leading={
          <IconButton
            variant="plain"
            icon="plus-circle"
            label={`Add ${joke.title} to end`}
            onPress={() => onAdd(joke)}
          />
        }
        trailing={
          <GestureDetector gesture={pan}>
            <DragHandle
              accessible
              aria-label={`Drag ${joke.title} into the set list`}
              accessibilityActions={[{ name: 'activate', label: 'Add to end' }]}
              onAccessibilityAction={() => onAdd(joke)}
            />
          </GestureDetector>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  row: { flex: 1 },
});
