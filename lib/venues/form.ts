import { z } from 'zod';

import { wouldDuplicateVenue } from './identity';
import { venueFieldsSchema, type Venue } from './schema';

/** Validates an edit of `editedVenue`, which must stay distinct from the other `venues`. */
export function createVenueFormSchema(
  venues: readonly Venue[],
  editedVenue: Venue,
): z.ZodObject<{ venue: typeof venueFieldsSchema }> {
  return z.object({
    venue: venueFieldsSchema.refine((fields) => !wouldDuplicateVenue(venues, editedVenue, fields), {
      path: ['name'],
      message: 'Another venue already has this name, city and state.',
    }),
  });
}
