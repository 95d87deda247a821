import { formatDuration } from '@/lib/format/duration';

import type { RecorderStatus } from './recorderTypes';
import { MIN_FREE_BYTES } from './storage';
import type { Refusal, SaveResult } from './types';

/** Starting and stopping the encoder costs a fraction of a second for each segment. */
const SHORTFALL_TOLERANCE_SEC = 2;

export const REFUSAL_MESSAGES: Record<Refusal, string> = {
  permission: 'Microphone access is off. Enable it in Settings or use the timer.',
  storage: `Not enough storage to record. Tightset needs ${MIN_FREE_BYTES / 1e6} MB free.`,
  failure: 'The microphone didn’t start. A call or another app may be using it.',
};

export const STATUS_LABELS: Record<RecorderStatus, string> = {
  idle: 'Ready',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Paused — interrupted',
  saving: 'Saving…',
  failed: 'Not saved yet',
};

export const NO_SOUND_MESSAGE = 'No sound detected';
export const FOREGROUND_ONLY_MESSAGE = 'Keep Tightset open while recording.';
export const SAVE_FAILED_TITLE = 'Recording not saved yet';
export const SAVE_FAILED_MESSAGE =
  'Your audio is safe on this phone, but saving didn’t finish. Free up some storage, then retry.';

export interface SaveMessage {
  title: string;
  /** Null for an ordinary save, which needs no more than a brief confirmation. */
  detail: string | null;
}

function listSaveDetails(result: SaveResult, venueName?: string): string[] {
  const { cause, durationSec, elapsedSec, unconvertedCount } = result;
  const length = formatDuration(durationSec);
  const details: string[] = [];
  if (cause === 'recovery') {
    const show = venueName === undefined ? 'your show' : `your show at ${venueName}`;
    details.push(`Tightset closed before saving. ${length} of audio is now with ${show}.`);
  }
  if (cause === 'lowStorage') {
    details.push(`Recording stopped at ${length} because storage is almost full.`);
  }
  if (elapsedSec !== null && elapsedSec - durationSec > SHORTFALL_TOLERANCE_SEC) {
    details.push(
      `The phone captured only ${length} of the ${formatDuration(elapsedSec)} you recorded.`,
    );
  }
  if (unconvertedCount > 0) {
    details.push('Some audio couldn’t be converted, so it’s kept just as it was recorded.');
  }
  return details;
}

/** `venueName` says where to find a recovered recording, since the user may be on any screen. */
export function describeSaveResult(result: SaveResult, venueName?: string): SaveMessage {
  switch (result.outcome) {
    case 'failed':
      return { title: SAVE_FAILED_TITLE, detail: SAVE_FAILED_MESSAGE };
    case 'empty':
      return { title: 'Nothing was recorded', detail: 'The microphone delivered no audio.' };
    case 'saved':
      return {
        title: result.cause === 'recovery' ? 'Recording recovered' : 'Recording saved',
        detail: listSaveDetails(result, venueName).join(' ') || null,
      };
  }
}
