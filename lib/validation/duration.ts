import { z } from 'zod';

import { splitDuration } from '@/lib/format/duration';

export type DurationUnit = 'hours' | 'minutes' | 'seconds';

/** A duration as typed into its steppers. */
export type DurationInput = Record<DurationUnit, string>;

export const INVALID_DURATION_MESSAGE = 'Use whole numbers only, like 2 or 30.';

export const MAX_BY_UNIT: Record<DurationUnit, number> = { hours: 3, minutes: 59, seconds: 59 };

/** Parses typed digits and clamps them to `max`. Empty text is 0; any other text is null. */
export function parseStepperText(text: string, max: number): number | null {
  const digits = text.trim();
  return /^\d*$/.test(digits) ? Math.min(Number(digits), max) : null;
}

export function toDurationInput(totalSec: number | null): DurationInput {
  const { hours, minutes, seconds } = splitDuration(totalSec ?? 0);
  return { hours: String(hours), minutes: String(minutes), seconds: String(seconds) };
}

/** Returns total seconds, or null if a unit of `input` is not a whole number. */
export function parseDurationInput(input: DurationInput): number | null {
  const hours = parseStepperText(input.hours, MAX_BY_UNIT.hours);
  const minutes = parseStepperText(input.minutes, MAX_BY_UNIT.minutes);
  const seconds = parseStepperText(input.seconds, MAX_BY_UNIT.seconds);
  if (hours === null || minutes === null || seconds === null) return null;
  return hours * 3600 + minutes * 60 + seconds;
}

/** Converts a DurationInput to seconds. */
export const durationInputSchema = z
  .object({ hours: z.string(), minutes: z.string(), seconds: z.string() })
  .transform(parseDurationInput)
  .pipe(z.number(INVALID_DURATION_MESSAGE));

/** Converts a DurationInput to seconds, with null for 0, which means "none". */
export const optionalDurationInputSchema = durationInputSchema.transform(
  (totalSec) => totalSec || null,
);
