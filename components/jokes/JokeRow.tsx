import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ReorderProps } from '@/components/ui/ReorderableList';
import { RowCard } from '@/components/ui/RowCard';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { describeJoke, NO_TIME_LABEL } from '@/lib/jokes/labels';
import type { Joke } from '@/lib/jokes/schema';
import { getExcerpt } from '@/lib/jokes/search';

import { HighlightedText } from './HighlightedText';
import { StatusChip } from './StatusChip';

/** Returns the row height, including the gap. Search results have a line for an excerpt. */
export function getJokeRowHeight(fontScale: number, isSearching: boolean): number {
  return 42 + Math.ceil((isSearching ? 60 : 40) * fontScale);
}

interface Props extends ReorderProps {
  joke: Joke;
  /** The search term to highlight. */
  term: string;
}

export function JokeRow({ joke, term, ...reorderProps }: Props): ReactNode {
  const excerpt = getExcerpt(joke.notes, term);
  return (
    <RowCard
      testID="joke-row"
      label={describeJoke(joke)}
      onPress={() => router.navigate(`/jokes/${joke.id}`)}
      {...reorderProps}
    >
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={1}>
          <HighlightedText text={joke.title} term={term} />
        </AppText>
        {excerpt !== null && (
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
            <HighlightedText text={excerpt} term={term} />
          </AppText>
        )}
        <View style={styles.status}>
          <StatusChip status={joke.status} />
          {joke.durationSec === 0 && (
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={1} style={styles.flag}>
              {NO_TIME_LABEL}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="bodyBold">{formatDuration(joke.durationSec)}</AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  status: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  flag: { flexShrink: 1 },
});
