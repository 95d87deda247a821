import type { Content } from './insertContent';

const WORDS =
  'airport landlord wedding dentist fridge parking neighbor voicemail roommate brunch therapy casino subway coupon karaoke ladder passport toddler elevator buffet mattress pigeon invoice hammock'.split(
    ' ',
  );

/** Returns a deterministic generator of integers from 0 to `limit` - 1 (Park-Miller). */
function createRandom(): (limit: number) => number {
  let state = 1;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

/** Generates `jokeCount` jokes, with 1 set list per 25 jokes and 3 shows per 5 jokes. */
export function generateContent(jokeCount: number, notesWordCount = 30): Content {
  const getRandom = createRandom();
  const getWords = (count: number): string =>
    Array.from({ length: count }, () => WORDS[getRandom(WORDS.length)]).join(' ');
  const setListCount = Math.ceil(jokeCount / 25);
  const venueCount = Math.ceil(jokeCount / 50);

  return {
    jokes: Array.from({ length: jokeCount }, (_, index) => ({
      title: `Bit ${index + 1}: ${getWords(2)}`,
      status: getRandom(2) ? 'solid' : 'working',
      durationSec: 20 + getRandom(200),
      notes: getWords(notesWordCount),
    })),
    setLists: Array.from({ length: setListCount }, (_, index) => ({
      name: `Set ${index + 1}`,
      targetSec: 1200,
      jokeIndexes: [...new Set(Array.from({ length: 8 }, () => getRandom(jokeCount)))],
    })),
    venues: Array.from({ length: venueCount }, (_, index) => ({
      name: `Club ${index + 1}`,
      city: 'Austin',
      region: 'TX',
    })),
    shows: Array.from({ length: Math.ceil(jokeCount * 0.6) }, (_, index) => ({
      daysAgo: index + 1,
      venueIndex: getRandom(venueCount),
      setListIndex: getRandom(setListCount),
      slotSec: 1200,
      actualSec: 900 + getRandom(400),
      notes: getWords(8),
    })),
  };
}
