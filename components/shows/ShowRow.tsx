import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ReorderProps } from '@/components/ui/ReorderableList';
import { RowCard } from '@/components/ui/RowCard';
import { useData } from '@/contexts/DataContext';
import { SPACING } from '@/lib/design/scales';
import { getSetListLabel } from '@/lib/shows/labels';
import { formatLocalDate } from '@/lib/shows/localTime';
import type { Show } from '@/lib/shows/schema';
import { formatLocation } from '@/lib/venues/labels';

import { DateTile } from './DateTile';

/** Returns the height of a row in the list, including the gap below it. */
export function getShowRowHeight(fontScale: number): number {
  return 28 + Math.ceil(64 * fontScale);
}

/** Subscribes to what it shows of other tables, so that a change there renders only its rows. */
export function ShowRow({ show, ...reorderProps }: ReorderProps & { show: Show }): ReactNode {
  const venue = useData((data) => data.venues.byId.get(show.venueId));
  const setListLabel = useData((data) => getSetListLabel(show, data.setLists));
  const isRecorded = useData((data) => data.recordings.rows.some((row) => row.showId === show.id));
  if (!venue) return null;

  const isTimed = show.actualSec !== null;
  const location = formatLocation(venue);
  const label = [
    venue.name,
    formatLocalDate(show),
    location,
    setListLabel,
    isRecorded && 'recorded',
    isTimed && 'timed',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <RowCard
      testID="show-row"
      label={label}
      onPress={() => router.navigate(`/shows/${show.id}`)}
      {...reorderProps}
    >
      <DateTile time={show} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={1}>
          {venue.name}
        </AppText>
        {location !== '' && (
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {location}
          </AppText>
        )}
        <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
          {setListLabel}
        </AppText>
      </View>
      {(isRecorded || isTimed) && (
        <View style={styles.icons}>
          {isRecorded && <Icon name="microphone" size={20} />}
          {isTimed && <Icon name="timer-outline" size={20} />}
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  icons: { gap: SPACING.sm, marginHorizontal: -SPACING.xs },
});
