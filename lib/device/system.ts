import { AppState } from 'react-native';

import type { AppLifecycle, Clock } from '@/lib/services/system';

export const deviceClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallMs: () => Date.now(),
};

export const deviceLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
