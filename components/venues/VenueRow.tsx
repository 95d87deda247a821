import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { SPACING } from '@/lib/design/scales';
import { formatCount, joinDetails } from '@/lib/format/text';
import { formatLocation } from '@/lib/venues/labels';
import type { VenueWithUsage } from '@/lib/venues/usage';

interface Props {
  venue: VenueWithUsage;
  /** Includes the gap below the row. */
  height: number;
}

export function VenueRow({ venue, height }: Props): ReactNode {
  const usage = venue.showCount > 0 ? formatCount(venue.showCount, 'show') : 'No shows';
  const details = joinDetails(usage, formatLocation(venue));
  return (
    <View style={[styles.cell, { height }]}>
      <RowCard
        testID="venue-row"
        label={`${venue.name}, ${details}`}
        onPress={() => router.navigate(`/venues/${venue.id}`)}
        style={styles.fill}
      >
        <Icon name="map-marker-outline" />
        <View style={styles.fill}>
          <AppText variant="title" numberOfLines={1}>
            {venue.name}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {details}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  fill: { flex: 1 },
});
