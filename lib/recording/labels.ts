import type { Show } from '@/lib/shows/schema';

import type { Recording } from './types';

/** Uses decimal units, as both platforms' storage settings do. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

/** The time at which `recording` began, on the clock of the show's venue. */
export function formatRecordingTime(recording: Recording, show: Show): string {
  const localMs = Date.parse(recording.createdAt) + show.utcOffsetMinutes * 60_000;
  return new Date(localMs).toLocaleTimeString('en-US', {
    timeZone: 'UTC',
    hour: 'numeric',
    minute: '2-digit',
  });
}
