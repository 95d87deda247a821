import { z } from 'zod';

import { LIMITS } from '@/lib/validation/limits';
import { createTextSchema } from '@/lib/validation/text';

export const showFieldsSchema = z.object({
  /** UTC with milliseconds, as from toISOString(), so that text order is time order. */
  performedAt: z.iso.datetime({ precision: 3 }),
  /** Local time minus UTC where the show was entered: -360 in Austin in January. */
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  venueId: z.string(),
  setListId: z.string().nullable(),
  slotSec: z.int().min(0).max(LIMITS.slotSec).nullable(),
  actualSec: z.int().min(0).nullable(),
  notes: createTextSchema('Notes', LIMITS.notes),
});

export type ShowFields = z.output<typeof showFieldsSchema>;

export interface Show extends ShowFields {
  id: string;
  /** Distinguishes "(deleted set list)" from "No set list" while setListId is null. */
  isSetListDeleted: boolean;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

/** One joke of a show. `title` and `durationSec` are live while the joke exists. */
export interface ShowEntry {
  jokeId: string;
  title: string;
  durationSec: number;
}
