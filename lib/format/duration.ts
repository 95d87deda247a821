export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(totalSec: number): DurationParts {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole seconds as m:ss, or as h:mm:ss from 3600. */
export function formatDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}
