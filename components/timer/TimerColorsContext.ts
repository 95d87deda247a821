import { createContext } from 'react';

import { TIMER_COLORS } from '@/lib/design/colors';
import type { SlotPhase } from '@/lib/timer/slot';

/** The colors of the current slot phase. */
export const TimerColorsContext = createContext<(typeof TIMER_COLORS)[SlotPhase]>(
  TIMER_COLORS.normal,
);
