import type { Joke, JokeStatus } from './schema';

export type StatusFilter = JokeStatus | 'all';

export interface JokeQuery {
  term: string;
  status: StatusFilter;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Lower-case characters that are compared as another: apostrophes, final sigma, dotless i. */
const EQUIVALENTS = Object.entries({ '’': "'", '‘': "'", ʼ: "'", ς: 'σ', ı: 'i' });

/** The code units of context before a match in an excerpt, few enough for a 320-point row. */
const EXCERPT_CONTEXT = 12;
const EXCERPT_LENGTH = 160;

/** Returns the comparison form of `text`. It has the same length, so offsets carry over. */
export function foldText(text: string): string {
  // "İ" is the only character whose lower case is longer than itself.
  let folded = text.replaceAll('İ', 'i').toLowerCase();
  for (const [character, replacement] of EQUIVALENTS)
    folded = folded.replaceAll(character, replacement);
  return folded;
}

/** Keyed by object identity: the store replaces a joke's object whenever the joke changes. */
const foldedTexts = new WeakMap<Joke, string>();

function getFoldedText(joke: Joke): string {
  let folded = foldedTexts.get(joke);
  if (folded === undefined) {
    // A search term is one line, so it cannot match across the line break.
    folded = foldText(`${joke.title}\n${joke.notes}`);
    foldedTexts.set(joke, folded);
  }
  return folded;
}

/** Caches the folded text of `jokes`, so that the next `filterJokes` only scans it. */
export function prepareSearch(jokes: readonly Joke[]): void {
  jokes.forEach(getFoldedText);
}

export function filterJokes(jokes: readonly Joke[], { term, status }: JokeQuery): readonly Joke[] {
  const jokesWithStatus = status === 'all' ? jokes : jokes.filter((joke) => joke.status === status);
  const foldedTerm = foldText(term);
  return term === ''
    ? jokesWithStatus
    : jokesWithStatus.filter((joke) => getFoldedText(joke).includes(foldedTerm));
}

/** Splits `text` into the occurrences of `term` and the text between them. */
export function splitMatches(text: string, term: string): TextSegment[] {
  if (term === '') return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { length } of foldText(text).split(foldText(term))) {
    const matchStart = offset + length;
    segments.push({ text: text.slice(offset, matchStart), isMatch: false });
    offset = matchStart + term.length;
    segments.push({ text: text.slice(matchStart, offset), isMatch: true });
  }
  return segments.filter((segment) => segment.text !== '');
}

/** Returns one line of `notes` that starts shortly before the first match, or null without one. */
export function getExcerpt(notes: string, term: string): string | null {
  const matchStart = term === '' ? -1 : foldText(notes).indexOf(foldText(term));
  if (matchStart < 0) return null;

  const contextStart = Math.max(matchStart - EXCERPT_CONTEXT, 0);
  const context = notes.slice(contextStart, matchStart);
  const prefix = contextStart === 0 ? context : `…${context.replace(/^\S*\s*/, '')}`;
  return (prefix + notes.slice(matchStart, matchStart + EXCERPT_LENGTH)).replace(/\n+/g, ' ');
}

/** The message for a `query` that leaves no joke. */
export function describeEmptyResult({ term, status }: JokeQuery): string {
  if (term !== '') return `No bits match '${term}'`;
  return status === 'solid' ? 'No solid bits yet.' : 'No working bits.';
}

/** A list keyed by this starts again for each query: at its top, and with one screenful of rows. */
export function getQueryKey({ term, status }: JokeQuery): string {
  return `${status}:${term}`;
}
