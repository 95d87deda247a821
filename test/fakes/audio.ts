import type { AudioServices } from '@/lib/services/audio';

export function createFakeAudioServices(): AudioServices {
  return {};
}
