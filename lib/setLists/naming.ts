import { LIMITS } from '@/lib/validation/limits';

function findUnusedName(
  usedNames: readonly string[],
  getCandidate: (number: number) => string,
): string {
  const used = new Set(usedNames);
  let number = 1;
  while (used.has(getCandidate(number))) number += 1;
  return getCandidate(number);
}

export function getDefaultName(usedNames: readonly string[]): string {
  return findUnusedName(usedNames, (number) => `Set list ${number}`);
}

/** Appends "copy" to `name`, which is shortened with an ellipsis if the result would not fit. */
export function getCopyName(usedNames: readonly string[], name: string): string {
  const codePoints = Array.from(name);
  return findUnusedName(usedNames, (number) => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const maxLength = LIMITS.setListName - suffix.length;
    if (codePoints.length <= maxLength) return name + suffix;
    return `${codePoints.slice(0, maxLength - 1).join('')}…${suffix}`;
  });
}
