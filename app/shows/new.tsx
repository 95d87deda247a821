import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewShowEditor } from '@/components/shows/NewShowEditor';

export default function NewShowRoute(): ReactNode {
  const { performSetListId } = useLocalSearchParams<{ performSetListId?: string }>();
  return <NewShowEditor performSetListId={performSetListId} />;
}
