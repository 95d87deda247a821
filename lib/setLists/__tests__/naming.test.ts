import { getCopyName, getDefaultName } from '../naming';

test('a new set list takes the first unused number', () => {
  expect(getDefaultName(['Set list 1', 'Set list 3'])).toBe('Set list 2');
});

test('a second copy is numbered', () => {
  expect(getCopyName(['Mic', 'Mic copy'], 'Mic')).toBe('Mic copy 2');
});

test('the copy of a name at the limit is shortened with an ellipsis', () => {
  expect(getCopyName([], '🎤'.repeat(80))).toBe(`${'🎤'.repeat(74)}… copy`);
});
