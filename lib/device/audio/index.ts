import type { AudioServices } from '@/lib/services/audio';

export function createDeviceAudioServices(): AudioServices {
  return {};
}
