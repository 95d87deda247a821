import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useDataStore } from '@/contexts/DataContext';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { goBack } from '@/hooks/useLeaveGuard';
import { useRecordingCleanup } from '@/hooks/useRecordingCleanup';
import { useShowForm } from '@/hooks/useShowForm';
import type { ShowWithVenue } from '@/hooks/useShowWithVenue';
import { useWrite } from '@/hooks/useWrite';
import { countRecordings } from '@/lib/recording/repository';
import { getShowValues, updateShowFromForm } from '@/lib/shows/form';
import { describeShowDeletion } from '@/lib/shows/labels';
import { deleteShow } from '@/lib/shows/repository';

import { ShowFormFields } from './ShowFormFields';

export function ShowEditor({ show, venue }: ShowWithVenue): ReactNode {
  const write = useWrite();
  const confirmDelete = useConfirmDelete();
  const deleteRecordingFiles = useRecordingCleanup();
  const { reader } = useDataStore();
  const [initialValues] = useState(() => getShowValues(show, venue));
  const { form, submit, leave } = useShowForm(initialValues);

  function saveShow(): void {
    submit((output) =>
      write(
        (transaction) => updateShowFromForm(transaction, show.id, initialValues, output),
        () => leave(),
      ),
    );
  }

  function deleteAndLeave(): void {
    write(
      (transaction) => deleteShow(transaction, show.id),
      () => {
        deleteRecordingFiles();
        leave(() => router.dismissTo('/shows'));
      },
    );
  }

  return (
    <FormScreen
      title="Edit show"
      headerTrailing={
        <IconButton
          icon="trash-can-outline"
          label="Delete show"
          onPress={() =>
            confirmDelete(
              'Delete this show?',
              describeShowDeletion(countRecordings(reader, show.id)),
              deleteAndLeave,
            )
          }
        />
      }
      actions={[
        { label: 'Cancel', variant: 'tonal', onPress: goBack },
        { label: 'Save', onPress: saveShow },
      ]}
    >
      <ShowFormFields form={form} />
    </FormScreen>
  );
}
