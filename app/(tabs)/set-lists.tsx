import type { ReactNode } from 'react';

import { getSetListRowHeight, SetListRow } from '@/components/setLists/SetListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ReorderableList, type ReorderProps } from '@/components/ui/ReorderableList';
import { ADD_BUTTON_CLEARANCE, TabScreen } from '@/components/ui/TabScreen';
import { useData } from '@/contexts/DataContext';
import { useAddSetList } from '@/hooks/useAddSetList';
import { useReorder } from '@/hooks/useReorder';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { formatCount } from '@/lib/format/text';
import type { SetList } from '@/lib/setLists/schema';

const getName = (setList: SetList): string => setList.name;

const renderRow = (setList: SetList, reorderProps: ReorderProps): ReactNode => (
  <SetListRow setList={setList} {...reorderProps} />
);

export default function SetListsRoute(): ReactNode {
  const { fontScale } = useWindowLayout();
  const setLists = useData((data) => data.setLists.rows);
  const addSetList = useAddSetList();
  const moveSetList = useReorder('setList', setLists);
  const listRef = useScrollReset(setLists);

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
          message="Put your bits in order and see if they fit the slot."
          actions={[{ label: 'Build a set', icon: 'plus', onPress: addSetList }]}
        />
      ) : (
        <ReorderableList
          rows={setLists}
          rowHeight={getSetListRowHeight(fontScale)}
          renderRow={renderRow}
          getLabel={getName}
          onMove={moveSetList}
          bottomPadding={ADD_BUTTON_CLEARANCE}
          listRef={listRef}
        />
      )}
    </TabScreen>
  );
}
