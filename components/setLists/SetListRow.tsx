import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ReorderProps } from '@/components/ui/ReorderableList';
import { RowCard } from '@/components/ui/RowCard';
import { useSetListJokes } from '@/hooks/useSetListJokes';
import { useWindowLayout, type WindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { formatCount, joinDetails } from '@/lib/format/text';
import {
  formatEstimate,
  formatTargetDifference,
  getEstimate,
  isOverTarget,
} from '@/lib/setLists/estimate';
import type { SetList } from '@/lib/setLists/schema';

import { SetBar } from './SetBar';

/** Returns the row height, including the gap. Large text gets four lines instead of two. */
export function getSetListRowHeight({ fontScale, hasLargeText }: WindowLayout): number {
  return 58 + Math.ceil((hasLargeText ? 88 : 44) * fontScale);
}

export function SetListRow({
  setList,
  ...reorderProps
}: ReorderProps & { setList: SetList }): ReactNode {
  const { id, name, targetSec } = setList;
  const { hasLargeText } = useWindowLayout();
  const lineStyle = !hasLargeText && styles.line;
  const leadingStyle = !hasLargeText && styles.leading;
  const jokes = useSetListJokes(setList);
  const estimate = getEstimate(jokes);
  const excess = isOverTarget(estimate, targetSec) && formatTargetDifference(estimate, targetSec);
  const details = joinDetails(
    formatCount(jokes.length, 'joke'),
    !!targetSec && `target ${formatDuration(targetSec)}`,
  );

  return (
    <RowCard
      testID="set-list-row"
      label={joinDetails(name, formatEstimate(estimate), details, excess)}
      onPress={() => router.navigate(`/set-lists/${id}`)}
      {...reorderProps}
    >
      <View style={styles.content}>
        <View style={lineStyle}>
          <AppText variant="title" numberOfLines={1} style={leadingStyle}>
            {name}
          </AppText>
          <AppText variant="bodyBold" color={excess ? 'error' : 'onSurface'} numberOfLines={1}>
            {formatEstimate(estimate)}
          </AppText>
        </View>
        <View style={[lineStyle, styles.details]}>
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1} style={leadingStyle}>
            {details}
          </AppText>
          {excess && (
            <AppText variant="smallBold" color="error">
              {excess}
            </AppText>
          )}
        </View>
        <SetBar jokes={jokes} targetSec={targetSec} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  details: { marginBottom: SPACING.md },
  leading: { flex: 1 },
});
