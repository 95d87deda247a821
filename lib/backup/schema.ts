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

const recordShape = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

const showEntrySchema = z.object({
  jokeId: idSchema,
  title: jokeFieldsSchema.shape.title,
  durationSec: jokeFieldsSchema.shape.durationSec,
});

/** Each array is in the user's order. docs/data-formats.md describes the file. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  jokes: z.array(jokeFieldsSchema.extend(recordShape)),
  setLists: z.array(setListFieldsSchema.extend({ ...recordShape, jokeIds: z.array(idSchema) })),
  venues: z.array(venueFieldsSchema.extend(recordShape)),
  shows: z.array(
    showFieldsSchema.extend({
      ...recordShape,
      isSetListDeleted: z.boolean(),
      entries: z.array(showEntrySchema),
    }),
  ),
});

export type Backup = z.output<typeof backupSchema>;
export type BackupJoke = Backup['jokes'][number];
export type BackupSetList = Backup['setLists'][number];
export type BackupShow = Backup['shows'][number];
