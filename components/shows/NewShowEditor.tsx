import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/ui/FormScreen';
import { useData } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { goBack } from '@/hooks/useLeaveGuard';
import { useShowForm } from '@/hooks/useShowForm';
import { useWrite } from '@/hooks/useWrite';
import { createShowFromForm, getNewShowValues } from '@/lib/shows/form';

import { ShowFormFields } from './ShowFormFields';

interface Props {
  /** The set list that is about to be performed. It fills the form, and saving opens the timer. */
  performSetListId?: string;
}

export function NewShowEditor({ performSetListId = '' }: Props): ReactNode {
  const write = useWrite();
  const { clock } = useServices();
  const performedSetList = useData((data) => data.setLists.byId.get(performSetListId));
  const [initialValues] = useState(() => getNewShowValues(clock.getWallMs(), performedSetList));
  const { form, submit, leave } = useShowForm(initialValues);

  function openShow(id: string): void {
    router.replace(`/shows/${id}`);
    if (performedSetList) router.push(`/shows/${id}/timer`);
  }

  function saveShow(): void {
    submit((output) =>
      write(
        (transaction) => createShowFromForm(transaction, output),
        (id) => leave(() => openShow(id)),
      ),
    );
  }

  return (
    <FormScreen
      title="New show"
      actions={
        performedSetList
          ? [{ label: 'Save and open timer', icon: 'timer-outline', onPress: saveShow }]
          : [
              { label: 'Cancel', variant: 'tonal', onPress: goBack },
              { label: 'Save', onPress: saveShow },
            ]
      }
    >
      <ShowFormFields form={form} />
    </FormScreen>
  );
}
