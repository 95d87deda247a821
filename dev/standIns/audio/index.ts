import type { AudioServices } from '@/lib/services/audio';
import { createFakeMicrophone, type FakeMicrophone } from '@/test/fakes/microphone';

import { openPreviewFiles, type PreviewFiles } from './files';
import { createPreviewPlayer } from './player';

const DEFAULT_FREE_BYTES = 8_000_000_000;

/** Rises and falls like syllables within phrases. */
function getSpeechLevelDb(durationMs: number): number {
  const phrase = Math.abs(Math.sin(durationMs / 520));
  const syllable = Math.abs(Math.sin(durationMs / 67));
  return -54 + 48 * phrase * (0.35 + 0.65 * syllable);
}

/** By the value of the query parameter `microphone`. */
const MICROPHONE_SCENARIOS: Record<string, Partial<FakeMicrophone>> = {
  denied: { permission: 'denied' },
  asking: { promptAnswer: new Promise(() => {}) },
  busy: { getPrepareOutcome: () => 'rejected' },
  silent: { getLevelDb: () => -160 },
  foreground: {
    getPrepareOutcome: ({ allowsBackground }) => (allowsBackground ? 'rejected' : 'ready'),
  },
};

/** By the value of the query parameter `files`. */
const FILE_SCENARIOS: Record<string, Partial<PreviewFiles>> = {
  missing: { getSizeBytes: () => null },
  stalled: { openReader: () => new Promise(() => {}) },
  unreadable: { openReader: () => Promise.reject(new Error('Input/output error')) },
};

/** docs/recording.md lists the query parameters. */
export async function createPreviewAudioServices(query: URLSearchParams): Promise<AudioServices> {
  const files = await openPreviewFiles(Number(query.get('freeBytes') ?? DEFAULT_FREE_BYTES));
  const microphone = Object.assign(
    createFakeMicrophone(files),
    { getLevelDb: getSpeechLevelDb, skippedMs: Number(query.get('recordedSec')) * 1000 },
    MICROPHONE_SCENARIOS[query.get('microphone') ?? ''],
  );
  window.addEventListener('callstart', () => microphone.beginInterruption());
  window.addEventListener('callend', () => microphone.endInterruption());

  return {
    audio: {
      ...microphone,
      createPlayer: (fileUri, listener) => createPreviewPlayer(files.readBlob(fileUri), listener),
    },
    files: { ...files, ...FILE_SCENARIOS[query.get('files') ?? ''] },
  };
}
