import { formatDuration } from '../duration';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [3665, '1:01:05'],
])('%i seconds are %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});
