import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShowEditor } from '@/components/shows/ShowEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useShowWithVenue } from '@/hooks/useShowWithVenue';

export default function ShowEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useShowWithVenue(id);
  return record ? <ShowEditor key={id} {...record} /> : <NotFoundScreen noun="show" />;
}
