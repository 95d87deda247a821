import fc from 'fast-check';

import { getDigitFontSize } from '../digitSize';
import { formatRemaining, getSlotPhase } from '../slot';

test('a slot of 60 seconds is in its last minute from the start', () => {
  expect(getSlotPhase(0, 60)).toBe('lastMinute');
});

test.each([null, 0])('a slot of %p has no warnings', (slotSec) => {
  expect([getSlotPhase(5000, slotSec), formatRemaining(5000, slotSec)]).toEqual(['normal', null]);
});

test('elapsed plus remaining equals the slot', () => {
  fc.assert(
    fc.property(fc.nat(3599), fc.integer({ min: 1, max: 3599 }), (elapsedSec, slotSec) => {
      const [, sign, minutes, seconds] = /^(\+?)(\d+):(\d\d) (left|over)$/.exec(
        formatRemaining(elapsedSec, slotSec),
      );
      expect(elapsedSec + (sign ? -1 : 1) * (minutes * 60 + Number(seconds))).toBe(slotSec);
    }),
  );
});

test('the digit size does not depend on the digits', () => {
  expect(getDigitFontSize('1:11', 350, 400)).toBe(getDigitFontSize('8:08', 350, 400));
});
