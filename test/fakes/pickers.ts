import type { PickerServices } from '@/lib/services/pickers';

export function createFakePickerServices(): PickerServices {
  return {};
}
