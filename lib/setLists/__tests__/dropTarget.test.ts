import { getAutoScrollOffset, getDropIndex } from '../dropTarget';

const PANE = {
  frame: { x: 0, y: 200, width: 390, height: 300 },
  scrollOffset: 0,
  rowHeight: 60,
  rowCount: 10,
};

test.each([
  [205, 0],
  [229, 0],
  [231, 1],
  [325, 2],
])('a pointer at y = %i selects the gap %i', (y, expected) => {
  expect(getDropIndex(PANE, { x: 100, y })).toBe(expected);
});

test('the scroll offset shifts the gap', () => {
  expect(getDropIndex({ ...PANE, scrollOffset: 180 }, { x: 100, y: 205 })).toBe(3);
});

test('a pointer below the last row selects the end', () => {
  expect(getDropIndex({ ...PANE, rowCount: 2 }, { x: 100, y: 490 })).toBe(2);
});

test.each([
  { x: 100, y: 199 },
  { x: 100, y: 501 },
  { x: 391, y: 300 },
])('a pointer at %j is outside the pane', (pointer) => {
  expect(getDropIndex(PANE, pointer)).toBeNull();
});

test.each([
  ['scrolls up at the top edge', 100, 200, 90],
  ['scrolls down at the bottom edge', 100, 500, 110],
  ['rests in the middle', 100, 350, 100],
  ['stops at the start', 4, 200, 0],
  ['stops at the end', 296, 500, 300],
])('the pane %s', (_name, scrollOffset, y, expected) => {
  expect(getAutoScrollOffset({ ...PANE, scrollOffset }, { x: 100, y })).toBe(expected);
});
