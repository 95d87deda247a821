import { z } from 'zod';

import { LIMITS } from '@/lib/validation/limits';
import { createLineSchema } from '@/lib/validation/text';

export const venueFieldsSchema = z.object({
  name: createLineSchema('The venue name', LIMITS.venueName).min(1, 'Enter a venue name.'),
  city: createLineSchema('The city', LIMITS.venueLocation),
  region: createLineSchema('The state', LIMITS.venueLocation),
});

export type VenueFields = z.output<typeof venueFieldsSchema>;

export interface Venue extends VenueFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}
