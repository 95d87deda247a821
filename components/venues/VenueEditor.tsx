import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useData } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { goBack, useDiscardGuard } from '@/hooks/useLeaveGuard';
import { useWrite } from '@/hooks/useWrite';
import { formatCount } from '@/lib/format/text';
import { createVenueFormSchema } from '@/lib/venues/form';
import { deleteVenue, updateVenue } from '@/lib/venues/repository';
import type { Venue } from '@/lib/venues/schema';

import { VenueFieldGroup } from './VenueFieldGroup';

export function VenueEditor({ venue }: { venue: Venue }): ReactNode {
  const write = useWrite();
  const confirmDelete = useConfirmDelete();
  const { showDialog } = useOverlays();
  const venues = useData((data) => data.venues.rows);
  const showCount = useData(
    (data) => data.shows.rows.filter((show) => show.venueId === venue.id).length,
  );
  const form = useForm({
    defaultValues: { venue: { name: venue.name, city: venue.city, region: venue.region } },
    resolver: zodResolver(createVenueFormSchema(venues, venue)),
  });
  const { leave, hasLeft } = useDiscardGuard(form.formState.isDirty);

  const saveVenue = form.handleSubmit((output) => {
    if (hasLeft()) return;
    write(
      (transaction) => updateVenue(transaction, venue.id, output.venue),
      () => leave(),
    );
  });

  function requestDeletion(): void {
    if (showCount > 0) {
      showDialog({
        title: 'This venue can’t be deleted',
        message: `You logged ${formatCount(showCount, 'show')} here. A venue can be deleted once no show uses it.`,
        actions: [{ label: 'OK', variant: 'primary' }],
      });
      return;
    }
    confirmDelete('Delete this venue?', 'No show uses it. This can’t be undone.', () =>
      write(
        (transaction) => deleteVenue(transaction, venue.id),
        () => leave(),
      ),
    );
  }

  return (
    <FormScreen
      title="Edit venue"
      headerTrailing={
        <IconButton icon="trash-can-outline" label="Delete venue" onPress={requestDeletion} />
      }
      actions={[
        { label: 'Cancel', variant: 'tonal', onPress: goBack },
        { label: 'Save', onPress: () => void saveVenue() },
      ]}
    >
      <VenueFieldGroup form={form} />
      <AppText variant="small" color="onSurfaceVariant">
        {showCount > 0
          ? `Changes apply to the ${formatCount(showCount, 'show')} you logged here.`
          : 'No show uses this venue.'}
      </AppText>
    </FormScreen>
  );
}
