import fc from 'fast-check';

import { filterJokes, foldText, getExcerpt, splitMatches } from '../search';

const isFound = (term, title, notes = '') =>
  filterJokes([{ title, notes, status: 'solid' }], { term, status: 'all' }).length === 1;

const getMatches = (text, term) =>
  splitMatches(text, term)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);

test.each([
  ['über', 'ÜBER driver'],
  ["don't", 'I don’t know'],
  ['don’t', "I DON'T know"],
  ['тёща', 'ТЁЩА'],
  ['κόσμοσ', 'ΚΌΣΜΟΣ'],
  ['istanbul', 'İstanbul'],
  ['50%', 'Take 50% off'],
  ['(tag', 'Closer (tag)'],
])('"%s" finds "%s"', (term, title) => {
  expect(isFound(term, title)).toBe(true);
});

test.each(['.*', '%', '_', '[a-z]'])('"%s" is not a pattern', (term) => {
  expect(isFound(term, 'Airport bit')).toBe(false);
});

test('a term does not match across the title and the notes', () => {
  expect(isFound('bit open', 'Airport bit', 'Open on the line')).toBe(false);
});

test('folding keeps the length of every character', () => {
  const changedCodePoints = [];
  for (let codePoint = 0; codePoint <= 0x1ffff; codePoint += 1) {
    const character = String.fromCodePoint(codePoint);
    if (foldText(character).length !== character.length) changedCodePoints.push(codePoint);
  }
  expect(changedCodePoints).toEqual([]);
});

test('a match after a character whose lower case is longer is marked at the right offset', () => {
  expect(getMatches('İİİ TSA line, tsa again', 'tsa')).toEqual(['TSA', 'tsa']);
});

test('the segments of any text join to that text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'A', 'İ', 'ς', '’', "'", '🎤', ' '),
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, term) => {
      expect(
        splitMatches(text, term.slice(0, 2))
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test('an excerpt starts at a word shortly before the match', () => {
  expect(getExcerpt('A very long way into the notes is the TSA\nline', 'tsa')).toBe(
    '…is the TSA line',
  );
});

test('there is no excerpt when the notes do not match', () => {
  expect(getExcerpt('Shoes off', 'tsa')).toBeNull();
});
