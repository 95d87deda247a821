import type { JokeStatus } from '@/lib/jokes/schema';

import type { Content } from './insertContent';

const JOKES: [title: string, status: JokeStatus, durationSec: number, notes?: string][] = [
  [
    'Airport bit',
    'working',
    150,
    'Open on the TSA line. Shoes off, belt off, dignity in its own tray.\n\nTag: the one guy who has clearly rehearsed.',
  ],
  [
    'Self-checkout',
    'solid',
    105,
    'I have worked there for six years and never been invited to the holiday party.',
  ],
  ['Landlord voicemail', 'working', 0, 'Do the voice. He says "as per" like a threat.'],
  ['Gym in January', 'solid', 70],
  ['Smart fridge', 'solid', 55, 'It knows. It has started sending concerned notifications.'],
  ['Wedding speech', 'working', 185],
  ['Tsar of the group chat', 'solid', 80],
  ['Dentist small talk', 'solid', 95],
  ['Password rules', 'solid', 60],
  ['Adult friendships', 'working', 130],
  ['Houseplant hospice', 'solid', 75],
  ['Parallel parking', 'solid', 50],
  ['Mom discovers emoji', 'solid', 110],
  ['Jury duty', 'working', 140],
  ['Camping on purpose', 'solid', 90],
  ['Reply all', 'working', 45],
  ['Tipping screen', 'solid', 65],
  ['Sleep tracker', 'working', 0],
  ['Flat-pack divorce', 'solid', 120],
  ['Dog with a job', 'solid', 85],
  ['Hold music', 'working', 40],
  ['Farmers market', 'working', 100],
  ['Turning thirty-five', 'solid', 115],
  ['Escape room', 'working', 70],
  ['Closer: the eulogy', 'solid', 160],
];

const VENUES = [
  { name: 'The Back Room', city: 'Austin', region: 'TX' },
  { name: 'Corner Tap', city: 'Austin', region: 'TX' },
  { name: 'Basement Club', city: 'San Antonio', region: 'TX' },
];

export function createDemoContent(): Content {
  return {
    jokes: JOKES.map(([title, status, durationSec, notes = '']) => ({
      title,
      status,
      durationSec,
      notes,
    })),
    setLists: [
      { name: 'Tuesday mic', targetSec: 240, jokeIndexes: [0, 1, 2] },
      { name: 'Clean ten', targetSec: 600, jokeIndexes: [1, 7, 4, 12, 10, 6] },
      { name: 'New stuff', targetSec: null, jokeIndexes: [5, 0] },
      { name: 'Road set', targetSec: 2700, jokeIndexes: JOKES.map((_, index) => index) },
      { name: 'Old opener', targetSec: null, jokeIndexes: [8, 11], isDeleted: true },
    ],
    venues: VENUES,
    shows: [
      {
        daysAgo: 0,
        venueIndex: 0,
        setListIndex: 0,
        slotSec: 300,
        actualSec: null,
        notes: 'Up fourth. The light is at the back, left of the bar.',
      },
      { daysAgo: 4, venueIndex: 1, setListIndex: 1, slotSec: 600, actualSec: 582, notes: '' },
      { daysAgo: 7, venueIndex: 2, setListIndex: 4, slotSec: 180, actualSec: 194, notes: '' },
      { daysAgo: 12, venueIndex: 2, setListIndex: 3, slotSec: 2700, actualSec: 2471, notes: '' },
      { daysAgo: 15, venueIndex: 1, setListIndex: null, slotSec: null, actualSec: null, notes: '' },
    ],
  };
}

/** The demo content with every text near its limit. */
export function createLongContent(): Content {
  const { jokes, setLists, venues, shows } = createDemoContent();
  const extend = (text: string, length: number): string =>
    `${text} and everything else that went wrong on the long drive home from that festival gig in the middle of nowhere`
      .slice(0, length)
      .trim();
  return {
    jokes: jokes.map((joke) => ({
      ...joke,
      title: extend(joke.title, 120),
      durationSec: joke.durationSec && 3599,
      notes: `${extend(joke.notes, 500)}.\n\n`.repeat(12),
    })),
    setLists: setLists.map((setList) => ({ ...setList, name: extend(setList.name, 80) })),
    venues: venues.map(({ name, city }) => ({
      name: extend(name, 100),
      city: extend(city, 80),
      region: 'Newfoundland and Labrador',
    })),
    shows: shows.map((show) => ({
      ...show,
      slotSec: show.slotSec && 14_399,
      notes: extend(show.notes, 500),
    })),
  };
}
