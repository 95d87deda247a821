import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { SetListCards } from '@/components/setLists/SetListCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useData } from '@/contexts/DataContext';
import { useAddSetList } from '@/hooks/useAddSetList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatCount } from '@/lib/format/text';

/** While the editor covers this list, it catches up between edits instead of slowing each one. */
const HIDDEN_UPDATE_DELAY_MS = 500;

export default function SetListsRoute(): ReactNode {
  const setLists = useData((data) => data.setLists.rows);
  const addSetList = useAddSetList();
  const settledSetLists = useDebouncedValue(setLists, HIDDEN_UPDATE_DELAY_MS);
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
        <SetListCards setLists={isFocused ? setLists : settledSetLists} />
      )}
    </TabScreen>
  );
}
