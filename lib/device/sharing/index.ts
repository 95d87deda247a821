import type { SharingServices } from '@/lib/services/sharing';

export function createDeviceSharingServices(): SharingServices {
  return {};
}
