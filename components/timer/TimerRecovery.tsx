import { router } from 'expo-router';
import { useEffect } from 'react';

import { useTimer } from '@/contexts/TimerContext';

/** Opens the timer screen if a timer is already under way when the navigator mounts. */
export function TimerRecovery(): null {
  const timer = useTimer();
  useEffect(() => {
    const { showId } = timer.state.getState();
    if (showId !== null) router.navigate(`/shows/${showId}/timer`);
  }, [timer]);
  return null;
}
