import fc from 'fast-check';

import {
  applyPickerDate,
  formatLocalDate,
  formatLocalTime,
  toPickerDate,
} from '@/lib/shows/localTime';

afterEach(() => jest.restoreAllMocks());

/** No time zone has this offset, so the show is never one of the device's zone. */
const FOREIGN_SHOW = { performedAt: '2027-01-10T03:30:45.000Z', utcOffsetMinutes: -367 };

test.each([
  ['2027-01-10T03:30:00.000Z', -360, 'Sat, Jan 9, 2027', '9:30 PM'],
  ['2026-12-31T18:35:00.000Z', 330, 'Fri, Jan 1, 2027', '12:05 AM'],
  ['2027-07-04T12:00:00.000Z', 0, 'Sun, Jul 4, 2027', '12:00 PM'],
])('%s at offset %i reads %s, %s', (performedAt, utcOffsetMinutes, date, time) => {
  expect(formatLocalDate({ performedAt, utcOffsetMinutes })).toBe(date);
  expect(formatLocalTime({ performedAt, utcOffsetMinutes })).toBe(time);
});

test('the picker opens on the local time of the show', () => {
  expect(toPickerDate(FOREIGN_SHOW)).toEqual(new Date(2027, 0, 9, 21, 23));
});

test('confirming the picker unchanged keeps the exact time', () => {
  expect(applyPickerDate(FOREIGN_SHOW, toPickerDate(FOREIGN_SHOW))).toEqual(FOREIGN_SHOW);
});

test('a show of another time zone keeps its offset when it is re-dated', () => {
  expect(applyPickerDate(FOREIGN_SHOW, new Date(2027, 6, 4, 20, 0))).toEqual({
    performedAt: '2027-07-05T02:07:00.000Z',
    utcOffsetMinutes: -367,
  });
});

test('a show of the device’s time zone follows daylight saving when it is re-dated', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return this.getUTCMonth() === 6 ? 300 : 360;
  });
  const winterShow = { performedAt: '2027-01-10T03:30:00.000Z', utcOffsetMinutes: -360 };
  expect(applyPickerDate(winterShow, new Date(2027, 6, 4, 20, 0)).utcOffsetMinutes).toBe(-300);
});

test('a re-dated show reads as the picked time, whatever its offset', () => {
  const dateArbitrary = fc
    .integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2040, 0) / 60_000 })
    .map((minutes) => new Date(minutes * 60_000));
  const offsetArbitrary = fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15);
  fc.assert(
    fc.property(dateArbitrary, offsetArbitrary, dateArbitrary, (date, utcOffsetMinutes, picked) => {
      const time = applyPickerDate({ performedAt: date.toISOString(), utcOffsetMinutes }, picked);
      expect(toPickerDate(time).toLocaleString()).toBe(picked.toLocaleString());
    }),
  );
});
