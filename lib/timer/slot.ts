import { formatDuration } from '@/lib/format/duration';

export type SlotPhase = 'normal' | 'lastMinute' | 'over';

export const PHASE_LABELS: Record<SlotPhase, string | null> = {
  normal: null,
  lastMinute: 'Last minute',
  over: 'Time',
};

export function getSlotPhase(elapsedSec: number, slotSec: number | null): SlotPhase {
  if (!slotSec || elapsedSec < slotSec - 60) return 'normal';
  return elapsedSec < slotSec ? 'lastMinute' : 'over';
}

/** Returns "0:59 left" or "+0:01 over", or null without a slot. */
export function formatRemaining(elapsedSec: number, slotSec: number | null): string | null {
  if (!slotSec) return null;
  return elapsedSec > slotSec
    ? `+${formatDuration(elapsedSec - slotSec)} over`
    : `${formatDuration(slotSec - elapsedSec)} left`;
}
