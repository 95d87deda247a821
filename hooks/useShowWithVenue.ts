import { useData } from '@/contexts/DataContext';
import type { Show } from '@/lib/shows/schema';
import type { Venue } from '@/lib/venues/schema';

import { useRetainedRecord } from './useRetainedRecord';

export interface ShowWithVenue {
  show: Show;
  venue: Venue;
}

/** Returns show `id` with its venue, or null if the show did not exist when the screen opened. */
export function useShowWithVenue(id: string): ShowWithVenue | null {
  const show = useRetainedRecord(useData((data) => data.shows.byId.get(id)));
  const venue = useData((data) => show && data.venues.byId.get(show.venueId));
  return show && venue ? { show, venue } : null;
}
