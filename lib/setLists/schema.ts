import { z } from 'zod';

import { LIMITS } from '@/lib/validation/limits';
import { createLineSchema } from '@/lib/validation/text';

export const setListFieldsSchema = z.object({
  name: createLineSchema('The name', LIMITS.setListName).min(1, 'Give this set list a name.'),
  targetSec: z.int().min(0).max(LIMITS.slotSec).nullable(),
});

export type SetListFields = z.output<typeof setListFieldsSchema>;

export interface SetList extends SetListFields {
  id: string;
  /** The jokes of the setListEntry rows, ordered by position. */
  jokeIds: string[];
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}
