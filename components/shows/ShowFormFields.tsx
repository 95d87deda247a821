import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DurationField } from '@/components/ui/DurationField';
import { TextField } from '@/components/ui/TextField';
import type { ShowForm } from '@/hooks/useShowForm';
import { parseDurationInput, toDurationInput } from '@/lib/validation/duration';
import { LIMITS } from '@/lib/validation/limits';

import { DateTimeField } from './DateTimeField';
import { SetListField } from './SetListField';
import { ShowVenueFields } from './ShowVenueFields';

export function ShowFormFields({ form }: { form: ShowForm }): ReactNode {
  const { control } = form;

  function fillEmptySlot(targetSec: number | null): void {
    if (targetSec && parseDurationInput(form.getValues('slot')) === 0)
      form.setValue('slot', toDurationInput(targetSec), { shouldDirty: true });
  }

  return (
    <>
      <Controller
        control={control}
        name="time"
        render={({ field }) => <DateTimeField value={field.value} onChange={field.onChange} />}
      />
      <ShowVenueFields form={form} />
      <Controller
        control={control}
        name="setList"
        render={({ field }) => (
          <SetListField
            value={field.value}
            onChange={(link, targetSec) => {
              field.onChange(link);
              fillEmptySlot(targetSec);
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="slot"
        render={({ field }) => (
          <DurationField label="Slot" hasPresets value={field.value} onChange={field.onChange} />
        )}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="The room, the light, what landed"
        multiline
        lengthLimit={LIMITS.notes}
        style={styles.notes}
      />
    </>
  );
}

const styles = StyleSheet.create({ notes: { flexGrow: 1 } });
