import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { getCompactRowHeight } from '@/components/jokes/CompactJokeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getFixedRowProps } from '@/components/ui/fixedRows';
import { useRecentVenues } from '@/hooks/useRecentVenues';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';

import { VenueRow } from './VenueRow';

export function VenuesScreen(): ReactNode {
  const venues = useRecentVenues();
  const rowHeight = getCompactRowHeight(useWindowLayout().fontScale) + SPACING.md;
  return (
    <Screen>
      <ScreenHeader title="Venues" />
      {venues.length === 0 ? (
        <EmptyState
          illustration="venue"
          title="No venues yet."
          message="A venue is saved here when you log your first show at it."
          actions={[
            { label: 'Log a show', icon: 'plus', onPress: () => router.navigate('/shows/new') },
          ]}
        />
      ) : (
        <FlatList
          data={venues}
          renderItem={({ item }) => <VenueRow venue={item} height={rowHeight} />}
          {...getFixedRowProps(rowHeight, SPACING.lg)}
        />
      )}
    </Screen>
  );
}
