import type { AudioServices } from '@/lib/services/audio';

import { hasSpaceToStart } from './storage';
import type { Refusal } from './types';

/** Returns why Start would be refused, or null. Only `shouldPrompt` shows the system's prompt. */
export async function findRefusal(
  { audio, files }: AudioServices,
  { shouldPrompt }: { shouldPrompt: boolean },
): Promise<Refusal | null> {
  try {
    const isGranted = await (shouldPrompt ? audio.requestPermission() : audio.hasPermission());
    if (!isGranted) return 'permission';
    return hasSpaceToStart(files) ? null : 'storage';
  } catch {
    return 'failure';
  }
}
