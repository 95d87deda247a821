import type { DateTimeRequest } from '@/lib/services/pickers';

/** A picker dialog. A test answers it by calling `onChange` of the last request. */
export function createFakePickerServices() {
  const requests: DateTimeRequest[] = [];
  return {
    dateTimePicker: {
      kind: 'dialog' as const,
      requests,
      open: (request: DateTimeRequest) => void requests.push(request),
    },
  };
}
