import type { PickerServices } from '@/lib/services/pickers';

import { DateTimeInput } from './DateTimeInput';

export function createPreviewPickerServices(): PickerServices {
  return { dateTimePicker: { kind: 'view', View: DateTimeInput } };
}
