import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecorderScreen } from '@/components/recorder/RecorderScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useData } from '@/contexts/DataContext';

export default function RecorderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const show = useData((data) => data.shows.byId.get(id));
  return show ? <RecorderScreen show={show} /> : <NotFoundScreen noun="show" />;
}
