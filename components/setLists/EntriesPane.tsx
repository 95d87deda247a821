import { memo, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { JokePeek } from '@/components/jokes/JokePeek';
import { AppText } from '@/components/ui/AppText';
import { ReorderableList, type ReorderProps } from '@/components/ui/ReorderableList';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { JokeDrag } from '@/hooks/useJokeDrag';
import { useScrollToAppended } from '@/hooks/useScrollToAppended';
import type { EntryActions } from '@/hooks/useSetListEntries';
import { RADIUS, SPACING } from '@/lib/design/scales';
import type { Joke } from '@/lib/jokes/schema';

import { EntryRow } from './EntryRow';

const getTitle = (joke: Joke): string => joke.title;

interface Props {
  jokes: readonly Joke[];
  rowHeight: number;
  initialRowCount: number;
  actions: EntryActions;
  drag: JokeDrag;
  bottomInset: number;
}

/** The running order, which is also the drop target. */
export const EntriesPane = memo(function EntriesPane({
  jokes,
  rowHeight,
  initialRowCount,
  actions,
  drag,
  bottomInset,
}: Props): ReactNode {
  const styles = useStyles();
  const { paneRef, listRef, setScrollOffset } = drag;
  const [peekedJokeId, setPeekedJokeId] = useState<string | null>(null);
  useScrollToAppended(listRef, jokes);

  const renderRow = useCallback(
    (joke: Joke, reorderProps: ReorderProps, rowNumber?: number) => (
      <EntryRow
        joke={joke}
        rowNumber={rowNumber}
        onPeek={setPeekedJokeId}
        onRemove={actions.remove}
        {...reorderProps}
      />
    ),
    [actions],
  );

  function moveEntry(fromIndex: number, toIndex: number): void {
    const joke = jokes[fromIndex];
    if (joke) actions.upsert(joke, toIndex);
  }

  return (
    <View ref={paneRef} collapsable={false} testID="set-list-pane" style={styles.pane}>
      <ReorderableList
        isNumbered
        rows={jokes}
        rowHeight={rowHeight}
        initialNumToRender={initialRowCount}
        renderRow={renderRow}
        getLabel={getTitle}
        onMove={moveEntry}
        bottomPadding={bottomInset + SPACING.xs}
        listRef={listRef}
        onScrollOffsetChange={setScrollOffset}
      />
      {jokes.length === 0 && (
        <View style={styles.placeholder}>
          <AppText variant="title" isCentered>
            Drag bits here
          </AppText>
          <AppText variant="small" color="onSurfaceVariant" isCentered>
            or tap + to add one to the end.
          </AppText>
        </View>
      )}
      <JokePeek jokeId={peekedJokeId} onClose={() => setPeekedJokeId(null)} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  pane: { flex: 1, overflow: 'hidden' },
  placeholder: {
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    bottom: SPACING.md,
    justifyContent: 'center',
    left: SPACING.gutter,
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    position: 'absolute',
    right: SPACING.gutter,
    top: SPACING.xs,
  },
}));
