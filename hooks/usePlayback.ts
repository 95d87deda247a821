import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createPlayback, type Playback } from '@/lib/recording/playback';

/** Returns this screen's playback, which stops when the screen or the app loses focus. */
export function usePlayback(): Playback {
  const services = useServices();
  const [playback] = useState(() => createPlayback(services));

  useFocusEffect(
    useCallback(() => {
      // A player that expo-audio paused would start again by itself whenever the phone is unlocked.
      const unsubscribe = services.lifecycle.subscribe((isActive) => {
        if (!isActive) playback.release();
      });
      return () => {
        unsubscribe();
        playback.release();
      };
    }, [services, playback]),
  );

  return playback;
}
