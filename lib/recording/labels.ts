import {
  formatLocalDate,
  formatLocalTime,
  getLocalDate,
  type ShowTime,
} from '@/lib/shows/localTime';

import type { Recording } from './types';

/** Uses decimal units, as both platforms' storage settings do. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

/** When `recording` began, on the show's clock. The date is added if it is not the show's. */
export function formatRecordingTime(
  recording: Pick<Recording, 'createdAt'>,
  show: ShowTime,
): string {
  const time = { performedAt: recording.createdAt, utcOffsetMinutes: show.utcOffsetMinutes };
  if (formatLocalDate(time) === formatLocalDate(show)) return formatLocalTime(time);
  const { month, day } = getLocalDate(time);
  return `${month} ${day}, ${formatLocalTime(time)}`;
}
