/** Counts as SQLite's length() does, so an emoji outside the BMP is 1 and not 2. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with `noun`, which must have a regular plural: "1 joke", "1,200 jokes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` of a summary line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "121 / 120" if `text` is longer than `limit` code points, and otherwise undefined. */
export function formatOverflowCounter(text: string, limit: number): string | undefined {
  const count = text.length > limit ? countCodePoints(text) : text.length;
  return count > limit ? `${formatNumber(count)} / ${formatNumber(limit)}` : undefined;
}
