import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JokeEditor } from '@/components/jokes/JokeEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useData } from '@/contexts/DataContext';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';

export default function EditJokeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const joke = useRetainedRecord(useData((data) => data.jokes.byId.get(id)));
  return joke ? <JokeEditor key={id} joke={joke} /> : <NotFoundScreen noun="joke" />;
}
