import { z } from 'zod';

import type { Transaction } from '@/lib/database/transaction';
import type { SetList } from '@/lib/setLists/schema';
import { optionalDurationInputSchema, toDurationInput } from '@/lib/validation/duration';
import { getVenueKey } from '@/lib/venues/identity';
import { findOrCreateVenue } from '@/lib/venues/repository';
import { venueFieldsSchema, type VenueFields } from '@/lib/venues/schema';

import { createShowTime } from './localTime';
import {
  createShow,
  setShowNotes,
  setShowSetList,
  setShowSlot,
  setShowTime,
  setShowVenue,
} from './repository';
import { showFieldsSchema, type Show } from './schema';

export const showFormSchema = z.object({
  time: showFieldsSchema.pick({ performedAt: true, utcOffsetMinutes: true }),
  venue: venueFieldsSchema,
  setList: showFieldsSchema.pick({ setListId: true }).extend({ isSetListDeleted: z.boolean() }),
  slot: optionalDurationInputSchema,
  notes: showFieldsSchema.shape.notes,
});

export type ShowFormValues = z.input<typeof showFormSchema>;
export type ShowFormOutput = z.output<typeof showFormSchema>;

/** Returns the values of a new show at `nowMs`. `setList` also fills the slot with its target. */
export function getNewShowValues(nowMs: number, setList?: SetList): ShowFormValues {
  return {
    time: createShowTime(new Date(nowMs)),
    venue: { name: '', city: '', region: '' },
    setList: { setListId: setList?.id ?? null, isSetListDeleted: false },
    slot: toDurationInput(setList?.targetSec ?? null),
    notes: '',
  };
}

export function getShowValues(show: Show, { name, city, region }: VenueFields): ShowFormValues {
  return {
    time: { performedAt: show.performedAt, utcOffsetMinutes: show.utcOffsetMinutes },
    venue: { name, city, region },
    setList: { setListId: show.setListId, isSetListDeleted: show.isSetListDeleted },
    slot: toDurationInput(show.slotSec),
    notes: show.notes,
  };
}

/** Inserts the show, and its venue if that is new. Returns the id of the show. */
export function createShowFromForm(transaction: Transaction, form: ShowFormOutput): string {
  return createShow(transaction, {
    ...form.time,
    venueId: findOrCreateVenue(transaction, form.venue),
    setListId: form.setList.setListId,
    slotSec: form.slot,
    actualSec: null,
    notes: form.notes,
  });
}

/** Writes only the fields of `edited` that differ from `initialValues`. */
export function updateShowFromForm(
  transaction: Transaction,
  id: string,
  initialValues: ShowFormValues,
  edited: ShowFormOutput,
): void {
  const initial = showFormSchema.parse(initialValues);
  if (getVenueKey(edited.venue) !== getVenueKey(initial.venue))
    setShowVenue(transaction, id, findOrCreateVenue(transaction, edited.venue));
  if (
    edited.setList.setListId !== initial.setList.setListId ||
    edited.setList.isSetListDeleted !== initial.setList.isSetListDeleted
  )
    setShowSetList(transaction, id, edited.setList.setListId);
  if (edited.time.performedAt !== initial.time.performedAt)
    setShowTime(transaction, id, edited.time);
  if (edited.slot !== initial.slot) setShowSlot(transaction, id, edited.slot);
  if (edited.notes !== initial.notes) setShowNotes(transaction, id, edited.notes);
}
