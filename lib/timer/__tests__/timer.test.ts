import { deleteShow } from '@/lib/shows/repository';
import { addShow, openTestStore } from '@/test/support/factories';

import { createTimer } from '../timer';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTimer() {
  const { services, store } = openTestStore();
  const timer = createTimer(services, store);
  const disconnect = timer.connect();
  timer.start(addShow(store));

  /** Returns the state that a new process finds `delayMs` after this one was killed. */
  function relaunchAfter(delayMs) {
    disconnect();
    jest.advanceTimersByTime(delayMs);
    return createTimer(services, store).state.getState();
  }
  return { services, store, timer, relaunchAfter };
}

test('timeouts that fire 30 ms late cause no drift over an hour', () => {
  const setFakeTimeout = setTimeout;
  const spy = jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs) => setFakeTimeout(callback, delayMs + 30));
  const startMs = performance.now();
  const { timer } = startTimer();
  const delays = [];
  timer.state.subscribe(({ elapsedSec }, previous) => {
    if (elapsedSec !== previous.elapsedSec)
      delays.push(performance.now() - startMs - elapsedSec * 1000);
  });

  jest.advanceTimersByTime(HOUR_MS + 500);
  spy.mockRestore();

  expect(delays).toEqual(Array(3600).fill(30));
});

test('a pause keeps the fraction of a second', () => {
  const { timer } = startTimer();
  jest.advanceTimersByTime(1600);
  timer.pause();
  jest.advanceTimersByTime(5000);
  timer.resume();
  jest.advanceTimersByTime(400);
  expect(timer.state.getState().elapsedSec).toBe(2);
});

test.each(['pause', 'stop'])('%s as the second tap on Start is ignored', (command) => {
  const { timer } = startTimer();
  jest.advanceTimersByTime(200);
  timer[command]();
  expect(timer.state.getState().status).toBe('running');
});

test('a second Stop keeps the time of the first', () => {
  const { timer } = startTimer();
  jest.advanceTimersByTime(5900);
  timer.stop();
  jest.advanceTimersByTime(300);
  timer.stop();
  expect(timer.state.getState().elapsedSec).toBe(5);
});

test('"Keep going" returns a paused timer to its pause', () => {
  const { timer } = startTimer();
  jest.advanceTimersByTime(5000);
  timer.pause();
  timer.stop();
  timer.keepGoing();
  expect(timer.state.getState().status).toBe('paused');
});

test('deleting the show resets its timer', () => {
  const { store, timer } = startTimer();
  store.write((transaction) => deleteShow(transaction, timer.state.getState().showId));
  expect(timer.state.getState().status).toBe('idle');
});

describe('after a kill', () => {
  test('a paused timer has not advanced', () => {
    const { timer, relaunchAfter } = startTimer();
    jest.advanceTimersByTime(65_000);
    timer.pause();
    expect(relaunchAfter(HOUR_MS)).toMatchObject({ status: 'paused', elapsedSec: 65 });
  });

  test('a stopped timer still offers its time', () => {
    const { timer, relaunchAfter } = startTimer();
    jest.advanceTimersByTime(65_000);
    timer.stop();
    expect(relaunchAfter(HOUR_MS)).toMatchObject({ status: 'stopped', elapsedSec: 65 });
  });

  test('an earlier clock change in the foreground does not count', () => {
    const { services, relaunchAfter } = startTimer();
    services.clock.shiftWallClock(HOUR_MS);
    jest.advanceTimersByTime(65_000);
    expect(relaunchAfter(5000).elapsedSec).toBe(70);
  });

  test.each([
    [4 * HOUR_MS, 'running'],
    [4 * HOUR_MS + 1, 'idle'],
  ])('a launch %i ms later finds the timer %s', (delayMs, expected) => {
    expect(startTimer().relaunchAfter(delayMs).status).toBe(expected);
  });

  test('a timer that was reset stays idle', () => {
    const { timer, relaunchAfter } = startTimer();
    timer.reset();
    expect(relaunchAfter(1000).status).toBe('idle');
  });
});
