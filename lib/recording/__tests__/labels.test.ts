import { formatFileSize, formatRecordingTime } from '@/lib/recording/labels';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [28_840_000, '28.8 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['2027-01-10T03:34:00.000Z', '9:34 PM'],
  ['2027-01-10T06:05:00.000Z', 'Jan 10, 12:05 AM'],
])('labels a recording from %s of a show on January 9 in Austin as %s', (createdAt, expected) => {
  const show = { performedAt: '2027-01-10T03:30:00.000Z', utcOffsetMinutes: -360 };
  expect(formatRecordingTime({ createdAt }, show)).toBe(expected);
});
