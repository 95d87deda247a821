import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowCard, type RowCardProps } from '@/components/ui/RowCard';
import { formatDuration } from '@/lib/format/duration';
import { describeJoke, getStatusLabel, NO_TIME_LABEL, type JokeSummary } from '@/lib/jokes/labels';

import { HighlightedText } from './HighlightedText';

/** Returns the height of a row in a list, including the gap below it. */
export function getCompactRowHeight(fontScale: number): number {
  return 20 + Math.ceil(44 * fontScale);
}

interface Props extends Omit<RowCardProps, 'label' | 'children'> {
  joke: JokeSummary;
  /** The joke's number in the running order, from 1. */
  rowNumber?: number;
  /** The search term to highlight. */
  term?: string;
  /** Shown after the status, such as the part of the notes that matches `term`. */
  excerpt?: string | null;
}

/** A joke in a set list, in the Available pane or in a show. */
export function CompactJokeRow({
  joke,
  rowNumber,
  term = '',
  excerpt,
  style,
  ...rowProps
}: Props): ReactNode {
  const detail = excerpt ?? (joke.durationSec === 0 ? NO_TIME_LABEL : null);
  return (
    <RowCard
      label={`${rowNumber ? `${rowNumber}. ` : ''}${describeJoke(joke)}`}
      style={[styles.row, style]}
      {...rowProps}
    >
      {rowNumber !== undefined && (
        <AppText variant="bodyBold" color="primary" style={styles.rowNumber}>
          {rowNumber}
        </AppText>
      )}
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={1}>
          <HighlightedText text={joke.title} term={term} />
        </AppText>
        <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
          <AppText variant="small" color={joke.status ?? 'onSurfaceVariant'}>
            {getStatusLabel(joke)}
          </AppText>
          {detail !== null && <HighlightedText text={` · ${detail}`} term={excerpt ? term : ''} />}
        </AppText>
      </View>
      <AppText variant="bodyBold">{formatDuration(joke.durationSec)}</AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  rowNumber: { minWidth: 12 },
  text: { flex: 1 },
});
