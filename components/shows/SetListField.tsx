import { useState, type ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { useData } from '@/contexts/DataContext';
import { formatDuration } from '@/lib/format/duration';
import { formatCount, joinDetails } from '@/lib/format/text';
import { formatEstimate, getEstimate } from '@/lib/setLists/estimate';
import {
  DELETED_SET_LIST_LABEL,
  getSetListLabel,
  NO_SET_LIST_LABEL,
  type SetListLink,
} from '@/lib/shows/labels';
import { selectByIds } from '@/lib/store/collection';

import { OptionSheet, type Option } from './OptionSheet';
import { SelectButton } from './SelectButton';

const NONE_OPTION: Option = { id: 'none', label: NO_SET_LIST_LABEL, description: '' };
const DELETED_OPTION: Option = {
  id: 'deleted',
  label: DELETED_SET_LIST_LABEL,
  description: 'Keeps this show’s jokes',
};

interface Props {
  value: SetListLink;
  /** `targetSec` is the target of the chosen set list. */
  onChange: (value: SetListLink, targetSec: number | null) => void;
}

export function SetListField({ value, onChange }: Props): ReactNode {
  const setLists = useData((data) => data.setLists);
  const jokes = useData((data) => data.jokes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // "(deleted set list)" stays on offer after another choice, so that the choice can be undone.
  const [offersDeleted] = useState(value.isSetListDeleted);

  function getOptions(): Option[] {
    const setListOptions = setLists.rows.map(({ id, name, jokeIds, targetSec }) => ({
      id,
      label: name,
      description: joinDetails(
        formatCount(jokeIds.length, 'joke'),
        formatEstimate(getEstimate(selectByIds(jokes, jokeIds))),
        !!targetSec && `target ${formatDuration(targetSec)}`,
      ),
    }));
    return [...(offersDeleted ? [DELETED_OPTION] : []), NONE_OPTION, ...setListOptions];
  }

  function chooseOption(id: string): void {
    const setList = setLists.byId.get(id);
    onChange(
      { setListId: setList?.id ?? null, isSetListDeleted: id === DELETED_OPTION.id },
      setList?.targetSec ?? null,
    );
  }

  return (
    <Field label="Set list">
      <SelectButton
        label="Set list"
        value={getSetListLabel(value, setLists)}
        icon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Set list"
          searchLabel="Search set lists"
          options={getOptions()}
          selectedId={value.setListId ?? (value.isSetListDeleted ? DELETED_OPTION : NONE_OPTION).id}
          onSelect={chooseOption}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
