import { useMemo } from 'react';

import { useData } from '@/contexts/DataContext';
import { sortVenuesByRecency, type VenueWithUsage } from '@/lib/venues/usage';

/** Returns every venue with its show count, the most recently played first. */
export function useRecentVenues(): VenueWithUsage[] {
  const venues = useData((data) => data.venues.rows);
  const shows = useData((data) => data.shows.rows);
  return useMemo(() => sortVenuesByRecency(venues, shows), [venues, shows]);
}
