import { formatDuration } from '@/lib/format/duration';

export interface Estimate {
  totalSec: number;
  /** True when a joke has no time set, so that the real length is at least `totalSec`. */
  isLowerBound: boolean;
}

export function getEstimate(jokes: readonly { durationSec: number }[]): Estimate {
  return {
    totalSec: jokes.reduce((sum, joke) => sum + joke.durationSec, 0),
    isLowerBound: jokes.some((joke) => joke.durationSec === 0),
  };
}

export function formatEstimate({ totalSec, isLowerBound }: Estimate): string {
  return `${isLowerBound ? 'at least ' : ''}${formatDuration(totalSec)}`;
}

export function isOverTarget({ totalSec }: Estimate, targetSec: number | null): boolean {
  return !!targetSec && totalSec > targetSec;
}

/** Returns "+0:15 over", "0:45 left" or "up to 0:45 left", or null without a target. */
export function formatTargetDifference(
  estimate: Estimate,
  targetSec: number | null,
): string | null {
  if (!targetSec) return null;
  const difference = formatDuration(Math.abs(targetSec - estimate.totalSec));
  if (isOverTarget(estimate, targetSec)) return `+${difference} over`;
  return `${estimate.isLowerBound ? 'up to ' : ''}${difference} left`;
}
