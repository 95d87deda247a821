import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { VenueEditor } from '@/components/venues/VenueEditor';
import { useData } from '@/contexts/DataContext';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';

export default function VenueEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const venue = useRetainedRecord(useData((data) => data.venues.byId.get(id)));
  return venue ? <VenueEditor key={id} venue={venue} /> : <NotFoundScreen noun="venue" />;
}
