import Papa from 'papaparse';

import { padTwoDigits, splitDuration } from '@/lib/format/duration';
import type { JokeFields } from '@/lib/jokes/schema';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * A matching cell gets a leading apostrophe. Papa Parse's own pattern misses multiline cells, leading
 * spaces and the full-width signs that Japanese spreadsheets accept.
 */
const FORMULA_START = /^([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Always h:mm:ss, because spreadsheets read "2:30" as hours and minutes. */
function formatSpreadsheetDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

export function formatJokesCsv(jokes: readonly JokeFields[]): string {
  const rows = jokes.map(({ title, status, durationSec, notes }) => [
    title,
    status,
    formatSpreadsheetDuration(durationSec),
    notes,
  ]);
  const csv = Papa.unparse([['title', 'status', 'length', 'notes'], ...rows], {
    escapeFormulae: FORMULA_START,
    newline: '\r\n',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
