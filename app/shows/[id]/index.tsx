import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShowDetail } from '@/components/shows/ShowDetail';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useShowWithVenue } from '@/hooks/useShowWithVenue';

export default function ShowDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useShowWithVenue(id);
  return record ? <ShowDetail key={id} {...record} /> : <NotFoundScreen noun="show" />;
}
