import fc from 'fast-check';

import { applyEvent, createStopwatch } from '../stopwatch';

/** Each step is [event, monotonic delta, additional wall delta]; the deltas pass before the event. */
function runSteps(steps) {
  const sample = { monotonicMs: 0, wallMs: 1e12 };
  let stopwatch = createStopwatch(
    { elapsedMs: 0, isRunning: true, isInForeground: true },
    { ...sample },
  );
  for (const [event, deltaMs, wallOnlyMs = 0] of steps) {
    sample.monotonicMs += deltaMs;
    sample.wallMs += deltaMs + wallOnlyMs;
    stopwatch = applyEvent(stopwatch, event, { ...sample });
  }
  return stopwatch.elapsedMs;
}

test('sleep in the background counts', () => {
  expect(
    runSteps([
      ['background', 60_000],
      ['foreground', 0, 241_000],
    ]),
  ).toBe(301_000);
});

test('sleep counts when the background event arrives just after the first tick', () => {
  expect(
    runSteps([
      ['tick', 1000, 241_000],
      ['background', 20],
      ['foreground', 10],
    ]),
  ).toBe(242_030);
});

test.each([3_600_000, -3_600_000])(
  'a clock change of %i ms in the foreground does not count',
  (changeMs) => {
    expect(
      runSteps([
        ['tick', 1000, changeMs],
        ['background', 1000],
        ['foreground', 1000],
      ]),
    ).toBe(3000);
  },
);

test.each([249, -60_000, 12 * 3_600_000 + 1])(
  'a wall clock excess of %i ms in the background is not sleep',
  (excessMs) => {
    expect(
      runSteps([
        ['background', 0],
        ['foreground', 1000, excessMs],
      ]),
    ).toBe(1000);
  },
);

test('any sequence of pauses, backgrounding, sleep and clock changes matches the true running time', () => {
  const stepArbitrary = fc.record({
    event: fc.constantFrom('tick', 'pause', 'resume', 'background', 'foreground'),
    awakeMs: fc.nat(5000),
    sleepMs: fc.oneof(fc.constant(0), fc.integer({ min: 250, max: 3_600_000 })),
    clockChangeMs: fc.oneof(fc.constant(0), fc.integer({ min: -7_200_000, max: 7_200_000 })),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40 }), (randomSteps) => {
      const steps = [];
      let [expectedMs, isRunning, isInForeground] = [0, true, true];
      for (const { event, awakeMs, sleepMs, clockChangeMs } of randomSteps) {
        // A device sleeps only in the background. A clock change is followed by a second of use.
        if (isInForeground) steps.push(['tick', 0, clockChangeMs], [event, 1000 + awakeMs]);
        else steps.push([event, awakeMs, sleepMs]);
        if (isRunning) expectedMs += awakeMs + (isInForeground ? 1000 : sleepMs);
        if (event === 'pause' || event === 'resume') isRunning = event === 'resume';
        if (event === 'background' || event === 'foreground')
          isInForeground = event === 'foreground';
      }
      expect(runSteps(steps)).toBe(expectedMs);
    }),
    { numRuns: 500 },
  );
});
