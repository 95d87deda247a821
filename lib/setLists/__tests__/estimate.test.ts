import { formatEstimate, formatTargetDifference, getEstimate } from '../estimate';

const estimateFrom = (durations) => getEstimate(durations.map((durationSec) => ({ durationSec })));

test.each([
  [[], '0:00'],
  [[150, 105], '4:15'],
  [[150, 105, 0], 'at least 4:15'],
  [[3599, 1], '1:00:00'],
])('lengths %j read "%s"', (durations, expected) => {
  expect(formatEstimate(estimateFrom(durations))).toBe(expected);
});

test.each([
  [[255], 240, '+0:15 over'],
  [[240], 240, '0:00 left'],
  [[255], 300, '0:45 left'],
  [[255, 0], 300, 'up to 0:45 left'],
  [[255], 0, null],
  [[255], null, null],
])('lengths %j against a target of %p read %p', (durations, targetSec, expected) => {
  expect(formatTargetDifference(estimateFrom(durations), targetSec)).toBe(expected);
});
