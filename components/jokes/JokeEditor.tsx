import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import { DurationSteppers } from '@/components/ui/DurationField';
import { ErrorText, Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useJokeEditor } from '@/hooks/useJokeEditor';
import { goBack } from '@/hooks/useLeaveGuard';
import { STATUS_LABELS } from '@/lib/jokes/labels';
import type { Joke } from '@/lib/jokes/schema';
import { LIMITS } from '@/lib/validation/limits';

const STATUS_OPTIONS = (['working', 'solid'] as const).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

/** Edits `joke`, or creates a joke if it is null. */
export function JokeEditor({ joke }: { joke: Joke | null }): ReactNode {
  const { control, hasDraftFailed, focusNotes, save, confirmDelete } = useJokeEditor(joke);
  return (
    <FormScreen
      title={joke ? 'Edit joke' : 'New joke'}
      headerTrailing={
        joke && (
          <IconButton icon="trash-can-outline" label="Delete" onPress={() => confirmDelete(joke)} />
        )
      }
      actions={[
        { label: 'Cancel', variant: 'tonal', onPress: goBack },
        { label: 'Save', onPress: save },
      ]}
    >
      {hasDraftFailed && (
        <ErrorText>Couldn’t keep a draft of this bit. Check this phone’s free storage.</ErrorText>
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What do you call this bit?"
        lengthLimit={LIMITS.jokeTitle}
        autoFocus={joke === null}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusNotes}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <Field label="Status">
            <ChipGroup
              isStretched
              label="Status"
              options={STATUS_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="length"
        render={({ field }) => (
          <DurationSteppers label="Length" value={field.value} onChange={field.onChange} />
        )}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Setup, punchline, tags, act-outs…"
        lengthLimit={LIMITS.notes}
        multiline
        style={styles.notes}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ notes: { flexGrow: 1 } });
