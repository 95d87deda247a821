import type { PickerServices } from '@/lib/services/pickers';

export function createDevicePickerServices(): PickerServices {
  return {};
}
