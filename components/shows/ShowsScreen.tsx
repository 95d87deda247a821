import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ReorderableList, type ReorderProps } from '@/components/ui/ReorderableList';
import { ADD_BUTTON_CLEARANCE, TabScreen } from '@/components/ui/TabScreen';
import { useData } from '@/contexts/DataContext';
import { useReorder } from '@/hooks/useReorder';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { summarizeShows } from '@/lib/shows/labels';
import type { Show } from '@/lib/shows/schema';

import { getShowRowHeight, ShowRow } from './ShowRow';

function openNewShow(): void {
  router.navigate('/shows/new');
}

function renderRow(show: Show, reorderProps: ReorderProps): ReactNode {
  return <ShowRow show={show} {...reorderProps} />;
}

export function ShowsScreen(): ReactNode {
  const shows = useData((data) => data.shows.rows);
  const venues = useData((data) => data.venues.byId);
  const { fontScale } = useWindowLayout();
  const moveShow = useReorder('show', shows);
  const getLabel = useCallback((show: Show) => venues.get(show.venueId)?.name ?? '', [venues]);

  return (
    <TabScreen
      title="Shows"
      summary={summarizeShows(shows)}
      addButton={{ label: 'Add show', onPress: openNewShow }}
    >
      {shows.length === 0 ? (
        <EmptyState
          illustration="ticket"
          title="No shows logged."
          actions={[{ label: 'Log a show', icon: 'plus', onPress: openNewShow }]}
        />
      ) : (
        <ReorderableList
          testID="show-list"
          rows={shows}
          rowHeight={getShowRowHeight(fontScale)}
          renderRow={renderRow}
          getLabel={getLabel}
          onMove={moveShow}
          bottomPadding={ADD_BUTTON_CLEARANCE}
        />
      )}
    </TabScreen>
  );
}
