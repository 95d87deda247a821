import { useState } from 'react';

import { formatOverflowCounter } from '@/lib/format/text';
import { renameSetList } from '@/lib/setLists/repository';
import { setListFieldsSchema, type SetList } from '@/lib/setLists/schema';
import { LIMITS } from '@/lib/validation/limits';

import { useWrite } from './useWrite';

export interface SetListName {
  text: string;
  error: string | undefined;
  /** The text is too long, or its write failed. */
  isUnsaved: boolean;
  changeText(text: string): void;
  finishEditing(): void;
}

/** Saves the name with each keystroke. A blank name reverts to the name before this edit. */
export function useSetListName(setList: SetList): SetListName {
  const write = useWrite();
  const [edit, setEdit] = useState<{
    text: string;
    name: string | null;
    previousName: string;
  } | null>(null);
  const counter = edit && formatOverflowCounter(edit.text.trim(), LIMITS.setListName);
  const isUnsaved = edit !== null && edit.name !== setList.name;

  return {
    text: edit?.text ?? setList.name,
    error: counter ? `${counter}. Shorten the name to save it.` : undefined,
    isUnsaved,
    changeText(text) {
      const previousName = edit?.previousName ?? setList.name;
      const name =
        setListFieldsSchema.shape.name.safeParse(text.trim() || previousName).data ?? null;
      setEdit({ text, name, previousName });
      if (name !== null) write((transaction) => renameSetList(transaction, setList.id, name));
    },
    finishEditing() {
      if (!isUnsaved) setEdit(null);
    },
  };
}
