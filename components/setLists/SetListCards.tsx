import { memo, type ReactNode } from 'react';

import { ReorderableList, type ReorderProps } from '@/components/ui/ReorderableList';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/TabScreen';
import { useReorder } from '@/hooks/useReorder';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { SetList } from '@/lib/setLists/schema';

import { getSetListRowHeight, SetListRow } from './SetListRow';

const getName = (setList: SetList): string => setList.name;

const renderRow = (setList: SetList, reorderProps: ReorderProps): ReactNode => (
  <SetListRow setList={setList} {...reorderProps} />
);

export const SetListCards = memo(function SetListCards({
  setLists,
}: {
  setLists: readonly SetList[];
}): ReactNode {
  const windowLayout = useWindowLayout();
  const moveSetList = useReorder('setList', setLists);
  const listRef = useScrollReset(setLists);
  return (
    <ReorderableList
      rows={setLists}
      rowHeight={getSetListRowHeight(windowLayout)}
      renderRow={renderRow}
      getLabel={getName}
      onMove={moveSetList}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      listRef={listRef}
    />
  );
});
