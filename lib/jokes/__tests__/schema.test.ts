import { jokeFormSchema, toJokeFormValues } from '../schema';

const parse = (values) =>
  jokeFormSchema.safeParse({ ...toJokeFormValues(null), title: 'Bit', ...values });
const parseSeconds = (seconds) => parse({ length: { hours: '0', minutes: '0', seconds } });

test('a title is trimmed', () => {
  expect(parse({ title: '  Airport bit ' }).data.title).toBe('Airport bit');
});

test('the title limit counts code points', () => {
  expect([120, 121].map((count) => parse({ title: '🎤'.repeat(count) }).success)).toEqual([
    true,
    false,
  ]);
});

test('notes past 20,000 code points are rejected', () => {
  expect([20_000, 20_001].map((count) => parse({ notes: 'a'.repeat(count) }).success)).toEqual([
    true,
    false,
  ]);
});

test('U+0000 is removed', () => {
  expect(parse({ notes: 'before\u0000after' }).data.notes).toBe('beforeafter');
});

test.each([
  ['90', 59],
  ['', 0],
  ['07', 7],
])('seconds typed as "%s" are %i', (text, expected) => {
  expect(parseSeconds(text).data.durationSec).toBe(expected);
});

test.each(['-5', '1.5', '1e2', 'abc', '0x1'])('seconds typed as "%s" are rejected', (text) => {
  expect(parseSeconds(text).success).toBe(false);
});
