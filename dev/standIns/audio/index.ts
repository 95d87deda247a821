import type { AudioServices } from '@/lib/services/audio';

export async function createPreviewAudioServices(query: URLSearchParams): Promise<AudioServices> {
  return {};
}
