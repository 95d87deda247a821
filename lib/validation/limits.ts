/** Text limits are in code points. The CHECK constraints of the database repeat these values. */
export const LIMITS = {
  jokeTitle: 120,
  jokeDurationSec: 3599,
  notes: 20_000,
  setListName: 80,
  venueName: 100,
  venueLocation: 80,
  slotSec: 14_399,
} as const;
