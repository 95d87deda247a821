import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

import { SetListCards } from '@/components/setLists/SetListCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useData } from '@/contexts/DataContext';
import { useAddSetList } from '@/hooks/useAddSetList';
import { formatCount } from '@/lib/format/text';

export default function SetListsRoute(): ReactNode {
  const setLists = useData((data) => data.setLists.rows);
  const addSetList = useAddSetList();
  // While the editor covers this list, each edit is painted there first.
  const deferredSetLists = useDeferredValue(setLists);
  const isFocused = useIsFocused();

  return (
    <TabScreen
      title="Set Lists"
      summary={formatCount(setLists.length, 'set list')}
      addButton={{ label: 'Add set list', onPress: addSetList }}
    >
      {setLists.length === 0 ? (
        <EmptyState
          illustration="setList"
          title="No set lists yet."
          actions={[{ label: 'Build a set', icon: 'plus', onPress: addSetList }]}
        />
      ) : (
        <SetListCards setLists={isFocused ? setLists : deferredSetLists} />
      )}
    </TabScreen>
  );
}
