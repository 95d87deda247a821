import { z } from 'zod';

import { jokeFieldsSchema } from '@/lib/jokes/schema';
import { setListFieldsSchema } from '@/lib/setLists/schema';
import { showFieldsSchema } from '@/lib/shows/schema';
import { venueFieldsSchema } from '@/lib/venues/schema';

import { BACKUP_FORMAT, BACKUP_VERSION } from './format';

/** An id becomes a segment of a route, so it holds no punctuation that a URL interprets. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** One fixed form, so that text order is time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

/** validateBackup checks that each one is the id of a joke. */
const jokeIdsSchema = z.array(z.string());

const recordShape = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

/** What a past show remembers of a joke that no longer exists. */
const deletedJokeSchema = jokeFieldsSchema
  .pick({ title: true, durationSec: true })
  .extend({ id: idSchema });

/** Each array is in the user's order. docs/data-formats.md describes the file. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  jokes: z.array(jokeFieldsSchema.extend(recordShape)),
  setLists: z.array(setListFieldsSchema.extend({ ...recordShape, jokeIds: jokeIdsSchema })),
  venues: z.array(venueFieldsSchema.extend(recordShape)),
  shows: z.array(
    showFieldsSchema.extend({
      ...recordShape,
      isSetListDeleted: z.boolean(),
      jokeIds: jokeIdsSchema,
      deletedJokes: z.array(deletedJokeSchema),
    }),
  ),
});

export type Backup = z.output<typeof backupSchema>;
export type BackupJoke = Backup['jokes'][number];
export type BackupSetList = Backup['setLists'][number];
export type BackupShow = Backup['shows'][number];
