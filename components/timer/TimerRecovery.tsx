import { router } from 'expo-router';
import { useEffect } from 'react';

import { useTimer } from '@/contexts/TimerContext';

/** Opens the screen of the timer that an earlier launch left running. */
export function TimerRecovery(): null {
  const timer = useTimer();
  useEffect(() => {
    const { showId } = timer.state.getState();
    if (showId !== null) router.navigate(`/shows/${showId}/timer`);
  }, [timer]);
  return null;
}
