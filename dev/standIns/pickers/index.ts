import type { PickerServices } from '@/lib/services/pickers';

export function createPreviewPickerServices(): PickerServices {
  return {};
}
