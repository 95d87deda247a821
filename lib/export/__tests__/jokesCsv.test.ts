import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { formatJokesCsv } from '@/lib/export/jokesCsv';

const JOKE = { title: 'Airport bit', status: 'working', durationSec: 150, notes: '' };

function readBackRows(...jokes) {
  const csv = formatJokesCsv(jokes.map((fields) => ({ ...JOKE, ...fields })));
  return parse(Buffer.from(csv), { bom: true, from: 2 });
}

test('the file has a byte order mark, the header and CRLF line endings', () => {
  expect(formatJokesCsv([JOKE])).toBe(
    '\uFEFFtitle,status,length,notes\r\nAirport bit,working,0:02:30,\r\n',
  );
});

test('no jokes give the header alone', () => {
  expect(formatJokesCsv([])).toBe('\uFEFFtitle,status,length,notes\r\n');
});

test('a title with a comma and quotes and three lines of notes are one row of four fields', () => {
  expect(readBackRows({ title: 'Mom, "again"', notes: 'one\ntwo\nthree' })).toEqual([
    ['Mom, "again"', 'working', '0:02:30', 'one\ntwo\nthree'],
  ]);
});

test('"café" survives', () => {
  expect(readBackRows({ title: 'café' })[0][0]).toBe('café');
});

test.each(['- tag', '- tag\n- second tag', '=1+1', '+1', '@host', ' =1', '\n=1', '\tx', '＝1'])(
  'notes of %j do not become a formula',
  (notes) => {
    expect(readBackRows({ notes })[0][3]).toBe(`'${notes}`);
  },
);

test('a sign inside a cell is left as it is', () => {
  expect(readBackRows({ notes: 'setup\n- tag' })[0][3]).toBe('setup\n- tag');
});

test('any text reads back in order, at most with a leading apostrophe', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a é🎤,;"\'\r\n\t=-+@\uFEFF') });
  fc.assert(
    fc.property(fc.array(fc.record({ title: text, notes: text })), (jokes) => {
      const rows = readBackRows(...jokes);
      expect(rows).toHaveLength(jokes.length);
      jokes.forEach(({ title, notes }, index) => {
        expect([title, `'${title}`]).toContain(rows[index][0]);
        expect([notes, `'${notes}`]).toContain(rows[index][3]);
      });
      expect(rows.flat().filter((cell) => /^\s*[=+@-]/.test(cell))).toEqual([]);
    }),
  );
});
