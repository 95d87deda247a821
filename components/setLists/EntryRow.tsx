import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CompactJokeRow } from '@/components/jokes/CompactJokeRow';
import { AppText } from '@/components/ui/AppText';
import type { ReorderProps } from '@/components/ui/ReorderableList';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';
import type { Joke } from '@/lib/jokes/schema';

/** Leaves the left edge to the system's back swipe, and the right edge to the drag handle. */
const SWIPE_AREA = { left: -SPACING.gutter, right: -SIZE.touchTarget };
const REMOVE_THRESHOLD = 72;

interface Props extends ReorderProps {
  joke: Joke;
  rowNumber: number | undefined;
  onPeek: (jokeId: string) => void;
  onRemove: (joke: Joke) => void;
}

/** A joke in the set list. A swipe in either direction removes it. */
export function EntryRow({ joke, rowNumber, onPeek, onRemove, ...reorderProps }: Props): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  const renderUnderlay = (alignItems: 'flex-start' | 'flex-end'): ReactNode => (
    <View aria-hidden style={[styles.underlay, { alignItems }]}>
      <AppText variant="bodyBold" color="error">
        Remove
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      hitSlop={SWIPE_AREA}
      leftThreshold={REMOVE_THRESHOLD}
      rightThreshold={REMOVE_THRESHOLD}
      renderLeftActions={() => renderUnderlay('flex-start')}
      renderRightActions={() => renderUnderlay('flex-end')}
      onSwipeableWillOpen={() => {
        // The row is still there if the write fails.
        swipeable.current?.close();
        onRemove(joke);
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.container}
    >
      <CompactJokeRow
        testID="entry-row"
        joke={joke}
        rowNumber={rowNumber}
        onPress={() => onPeek(joke.id)}
        actions={[{ label: 'Remove from set list', onPress: () => onRemove(joke) }]}
        {...reorderProps}
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, overflow: 'visible' },
  underlay: {
    backgroundColor: colors.errorContainer,
    borderRadius: RADIUS.card,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
