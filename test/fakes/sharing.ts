import type { SharingServices } from '@/lib/services/sharing';

export function createFakeSharingServices(): SharingServices {
  return {};
}
