import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useDataStore } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Transaction } from '@/lib/database/transaction';
import { deleteDraft, readDraft } from '@/lib/jokes/drafts';
import { describeJokeDeletion } from '@/lib/jokes/labels';
import { createJoke, deleteJoke, updateJoke } from '@/lib/jokes/repository';
import {
  hasSameValues,
  jokeFormSchema,
  toJokeFormValues,
  type Joke,
  type JokeFields,
  type JokeFormValues,
} from '@/lib/jokes/schema';

import { useConfirmDelete } from './useConfirmDelete';
import { useDraftAutosave } from './useDraftAutosave';
import { useDiscardGuard } from './useLeaveGuard';
import { useWrite } from './useWrite';

interface JokeEditorState {
  control: Control<JokeFormValues, unknown, JokeFields>;
  hasDraftFailed: boolean;
  focusNotes(): void;
  save(): void;
  confirmDelete(joke: Joke): void;
}

/** The form of `joke`, or of a new joke if it is null. It starts from the joke's draft, if any. */
export function useJokeEditor(joke: Joke | null): JokeEditorState {
  const store = useDataStore();
  const { haptics } = useServices();
  const write = useWrite();
  const confirm = useConfirmDelete();
  const jokeId = joke?.id ?? null;

  const [savedValues] = useState(() => toJokeFormValues(joke));
  const [defaultValues] = useState(() => readDraft(store.reader, jokeId)?.values ?? savedValues);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(jokeFormSchema),
    defaultValues,
  });
  const isDirty = useWatch({ control, compute: (values) => !hasSameValues(values, savedValues) });

  const guard = useDiscardGuard(isDirty, (leave) => {
    try {
      store.write((transaction) => deleteDraft(transaction, jokeId));
    } catch {
      // A full disk must not trap the user in the editor. The draft is offered again instead.
    }
    leave();
  });
  const hasDraftFailed = useDraftAutosave(jokeId, () =>
    isDirty && !guard.hasLeft() ? getValues() : null,
  );

  function writeAndLeave(operation: (transaction: Transaction) => void): void {
    if (guard.hasLeft()) return;
    write(
      (transaction) => {
        operation(transaction);
        deleteDraft(transaction, jokeId);
      },
      () => {
        haptics.play('success');
        guard.leave();
      },
    );
  }

  return {
    control,
    hasDraftFailed,
    focusNotes: () => setFocus('notes'),
    save: handleSubmit((fields) =>
      writeAndLeave((transaction) =>
        jokeId === null ? createJoke(transaction, fields) : updateJoke(transaction, jokeId, fields),
      ),
    ),
    confirmDelete({ id, title }) {
      const setListNames = store
        .getState()
        .setLists.rows.filter((setList) => setList.jokeIds.includes(id))
        .map((setList) => setList.name);
      confirm(`Delete “${title}”?`, describeJokeDeletion(setListNames), () =>
        writeAndLeave((transaction) => deleteJoke(transaction, id)),
      );
    },
  };
}
