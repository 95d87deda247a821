import { createPlayback } from '@/lib/recording/playback';
import { createFakeServices } from '@/test/fakes/services';
import { advanceSeconds } from '@/test/support/recorder';

const FIRST = { id: 'first', fileUri: 'recordings/first.m4a', durationSec: 60 };
const SECOND = { id: 'second', fileUri: 'recordings/second.m4a', durationSec: 60 };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function playFirst(seconds) {
  const services = createFakeServices();
  services.audio.readDurationSec = () => 60;
  const playback = createPlayback(services);
  playback.play(FIRST);
  await advanceSeconds(seconds);
  const getTrack = ({ id }) => playback.state.getState().tracks[id];
  return { ...services, playback, players: services.audio.players, getTrack };
}

test('plays one recording at a time', async () => {
  const { playback, players, getTrack } = await playFirst(5);
  playback.play(SECOND);
  await advanceSeconds(1);
  expect(players.map(({ isPlaying }) => isPlaying)).toEqual([false, true]);
  expect(getTrack(FIRST).isPlaying).toBe(false);
});

test('continues where it was released', async () => {
  const { playback, getTrack } = await playFirst(5);
  playback.release();
  playback.play(FIRST);
  await advanceSeconds(1);
  expect(getTrack(FIRST).positionSec).toBe(6);
});

test('starts from a position that was scrubbed to before Play', async () => {
  const { playback, players } = await playFirst(0);
  playback.seekTo(SECOND, 30);
  playback.play(SECOND);
  await advanceSeconds(1);
  expect(players[1].positionSec).toBe(31);
});

test('does not start if it is paused while loading', async () => {
  const { playback, players } = await playFirst(0);
  playback.play(SECOND);
  playback.pause();
  await advanceSeconds(1);
  expect(players[1].isPlaying).toBe(false);
});

test.each([
  [10, 15],
  [-10, 0],
  [100, 60],
])('skips by %i s from 5 s to %i s', async (deltaSec, expected) => {
  const { playback, players } = await playFirst(5);
  playback.skipBy(FIRST, deltaSec);
  expect(players[0].positionSec).toBe(expected);
});

test('cycles through 1.5, 2 and 1 times the speed', async () => {
  const { playback, players } = await playFirst(0);
  const rates = [0, 1, 2].map(() => {
    playback.cycleRate();
    return players[0].rate;
  });
  expect(rates).toEqual([1.5, 2, 1]);
});

test('returns to the start at the end', async () => {
  const { getTrack } = await playFirst(61);
  expect(getTrack(FIRST)).toMatchObject({ positionSec: 0, isPlaying: false });
});

test('follows a pause by the system', async () => {
  const { players, getTrack } = await playFirst(5);
  players[0].pause();
  expect(getTrack(FIRST).isPlaying).toBe(false);
});

test('keeps the screen on only while playing', async () => {
  const { playback, keepAwake } = await playFirst(5);
  expect([...keepAwake.activeTags]).toEqual(['playback']);
  playback.pause();
  expect(keepAwake.activeTags.size).toBe(0);
});

test('reports a file that does not load', async () => {
  const { playback, audio, getTrack } = await playFirst(0);
  audio.readDurationSec = () => null;
  playback.play(SECOND);
  await advanceSeconds(0);
  expect(getTrack(SECOND)).toMatchObject({ hasFailed: true, isPlaying: false });
});
