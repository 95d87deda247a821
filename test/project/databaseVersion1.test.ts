import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readLatestDraft } from '@/lib/jokes/drafts';
import { readPendingRecordings, readPendingSegments } from '@/lib/recording/repository';
import { readShowEntries } from '@/lib/shows/entries';
import { selectByIds } from '@/lib/store/collection';
import { createFakeServices } from '@/test/fakes/services';
import { openTestStore } from '@/test/support/factories';

// The fixture was written by release 1.0.0. It is never regenerated: every later release must open it.
function openFixture() {
  const bytes = readFileSync(path.join(__dirname, '../fixtures/database-v1.sqlite'));
  const { store } = openTestStore(createFakeServices(new Uint8Array(bytes)));
  return { reader: store.reader, ...store.getState() };
}

const getTitles = (jokes) => jokes.map((joke) => joke.title);

test('the jokes open in order', () => {
  expect(openFixture().jokes.rows).toMatchObject([
    {
      title: 'Airport bit',
      status: 'working',
      durationSec: 150,
      notes: 'Open on the TSA line.\nTag: café 🎤',
    },
    { title: 'Self-checkout', status: 'solid', durationSec: 105, notes: '' },
  ]);
});

test('the set list opens with its entries', () => {
  const { setLists, jokes } = openFixture();
  expect(setLists.rows).toMatchObject([{ name: 'Tuesday mic', targetSec: 240 }]);
  expect(getTitles(selectByIds(jokes, setLists.rows[0].jokeIds))).toEqual([
    'Self-checkout',
    'Airport bit',
  ]);
});

test('the shows open with their venues', () => {
  const { shows, venues } = openFixture();
  expect(
    shows.rows.map((show) => ({ ...show, venue: venues.byId.get(show.venueId) })),
  ).toMatchObject([
    {
      performedAt: '2027-01-10T03:30:00.000Z',
      utcOffsetMinutes: -360,
      slotSec: 300,
      actualSec: 292,
      notes: 'Up fourth.',
      venue: { name: 'The Back Room', city: 'Austin', region: 'TX' },
    },
    { isSetListDeleted: true, venue: { name: 'Basement Club' } },
  ]);
});

test('a past show keeps its deleted joke', () => {
  const { reader, shows } = openFixture();
  expect(getTitles(readShowEntries(reader, shows.rows[1].id))).toEqual([
    'Retired bit',
    'Airport bit',
  ]);
});

test('the recording opens under its show', () => {
  const { recordings, shows } = openFixture();
  expect(recordings.rows).toMatchObject([
    { showId: shows.rows[0].id, fileUri: 'recordings/saved.m4a', durationSec: 292 },
  ]);
});

test('an unfinished recording can still be found', () => {
  const { reader } = openFixture();
  const [pending] = readPendingRecordings(reader);
  expect(readPendingSegments(reader, pending.id)).toMatchObject([
    { fileUri: 'Audio/unfinished.aac' },
  ]);
});

test('a draft can still be read', () => {
  expect(readLatestDraft(openFixture().reader).values.title).toBe('Night bus');
});
