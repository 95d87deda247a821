import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useOverlays } from '@/contexts/OverlayContext';
import { showFormSchema, type ShowFormOutput, type ShowFormValues } from '@/lib/shows/form';

import { useDiscardGuard, type LeaveGuard } from './useLeaveGuard';

export type ShowForm = UseFormReturn<ShowFormValues, unknown, ShowFormOutput>;

interface ShowFormState {
  form: ShowForm;
  leave: LeaveGuard['leave'];
  /** Validates the form and passes its output to `onValid`, unless the editor is already closing. */
  submit: (onValid: (output: ShowFormOutput) => void) => void;
}

export function useShowForm(defaultValues: ShowFormValues): ShowFormState {
  const { showDialog } = useOverlays();
  const form = useForm({ defaultValues, resolver: zodResolver(showFormSchema) });
  const guard = useDiscardGuard(form.formState.isDirty);

  function submit(onValid: (output: ShowFormOutput) => void): void {
    void form.handleSubmit(
      (output) => {
        if (!guard.hasLeft()) onValid(output);
      },
      ({ slot, venue, notes }) => {
        // An invalid text field takes the focus. The slot cannot, and may be scrolled out of view.
        if (slot && !venue && !notes)
          showDialog({
            title: 'Check the slot',
            message: slot.message,
            actions: [{ label: 'OK', variant: 'primary' }],
          });
      },
    )();
  }

  return { form, leave: guard.leave, submit };
}
