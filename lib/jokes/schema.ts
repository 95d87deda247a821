import { z } from 'zod';

import {
  durationInputSchema,
  parseDurationInput,
  toDurationInput,
} from '@/lib/validation/duration';
import { LIMITS } from '@/lib/validation/limits';
import { createLineSchema, createTextSchema } from '@/lib/validation/text';

export const jokeFieldsSchema = z.object({
  title: createLineSchema('The title', LIMITS.jokeTitle).min(1, 'Give this bit a title.'),
  status: z.enum(['solid', 'working']),
  durationSec: z.int().min(0).max(LIMITS.jokeDurationSec),
  notes: createTextSchema('Notes', LIMITS.notes),
});

/** Converts the values of the editor to JokeFields. */
export const jokeFormSchema = jokeFieldsSchema
  .omit({ durationSec: true })
  .extend({ length: durationInputSchema })
  .transform(({ length, ...fields }) => ({ ...fields, durationSec: length }));

export type JokeFields = z.output<typeof jokeFieldsSchema>;
export type JokeFormValues = z.input<typeof jokeFormSchema>;
export type JokeStatus = JokeFields['status'];

export interface Joke extends JokeFields {
  id: string;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

/** Returns the editor's initial values for `joke`, or for a new joke if it is null. */
export function toJokeFormValues(joke: JokeFields | null): JokeFormValues {
  return {
    title: joke?.title ?? '',
    status: joke?.status ?? 'working',
    length: toDurationInput(joke?.durationSec ?? 0),
    notes: joke?.notes ?? '',
  };
}

export function hasSameValues(first: JokeFormValues, second: JokeFormValues): boolean {
  return (
    first.title === second.title &&
    first.status === second.status &&
    first.notes === second.notes &&
    parseDurationInput(first.length) === parseDurationInput(second.length)
  );
}
