import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SetListEditor } from '@/components/setLists/SetListEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useData } from '@/contexts/DataContext';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';

export default function SetListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const setList = useRetainedRecord(useData((data) => data.setLists.byId.get(id)));
  return setList ? (
    <SetListEditor key={id} setList={setList} />
  ) : (
    <NotFoundScreen noun="set list" />
  );
}
