import type { SharingServices } from '@/lib/services/sharing';

export async function createPreviewSharingServices(
  query: URLSearchParams,
): Promise<SharingServices> {
  return {};
}
