import { padTwoDigits } from '@/lib/format/duration';

import type { ShowFields } from './schema';

export type ShowTime = Pick<ShowFields, 'performedAt' | 'utcOffsetMinutes'>;

const MINUTE_MS = 60_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Returns a Date whose UTC fields are the local time of the show. */
function shiftToLocal({ performedAt, utcOffsetMinutes }: ShowTime): Date {
  return new Date(Date.parse(performedAt) + utcOffsetMinutes * MINUTE_MS);
}

/** Returns the instant `date` with the offset of the device's time zone at that instant. */
export function createShowTime(date: Date): ShowTime {
  // Subtraction, because negation would yield -0 in UTC.
  return { performedAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** Returns the Date that reads, in the device's time zone, as the local time of the show. */
export function toPickerDate(time: ShowTime): Date {
  const local = shiftToLocal(time);
  return new Date(
    local.getUTCFullYear(),
    local.getUTCMonth(),
    local.getUTCDate(),
    local.getUTCHours(),
    local.getUTCMinutes(),
  );
}

/**
 * Moves `time` to the local time that `pickerDate` reads as. A show of the device's time zone takes
 * that zone's offset on the new date, which follows daylight saving. Any other keeps its offset.
 */
export function applyPickerDate(time: ShowTime, pickerDate: Date): ShowTime {
  if (pickerDate.getTime() === toPickerDate(time).getTime()) return time;

  const { utcOffsetMinutes } = time;
  const picked = createShowTime(pickerDate);
  const deviceOffsetMinutes = createShowTime(new Date(time.performedAt)).utcOffsetMinutes;
  if (utcOffsetMinutes === deviceOffsetMinutes) return picked;

  const performedMs = shiftToLocal(picked).getTime() - utcOffsetMinutes * MINUTE_MS;
  return { performedAt: new Date(performedMs).toISOString(), utcOffsetMinutes };
}

export interface LocalDate {
  year: number;
  /** Abbreviated, as is `weekday`. */
  month: string;
  day: number;
  weekday: string;
}

export function getLocalDate(time: ShowTime): LocalDate {
  const local = shiftToLocal(time);
  return {
    year: local.getUTCFullYear(),
    month: MONTHS[local.getUTCMonth()] ?? '',
    day: local.getUTCDate(),
    weekday: WEEKDAYS[local.getUTCDay()] ?? '',
  };
}

/** Returns "Sat, Jan 9, 2027". */
export function formatLocalDate(time: ShowTime): string {
  const { year, month, day, weekday } = getLocalDate(time);
  return `${weekday}, ${month} ${day}, ${year}`;
}

/** Returns "9:30 PM". */
export function formatLocalTime(time: ShowTime): string {
  const local = shiftToLocal(time);
  const hours = local.getUTCHours();
  return `${hours % 12 || 12}:${padTwoDigits(local.getUTCMinutes())} ${hours < 12 ? 'AM' : 'PM'}`;
}
