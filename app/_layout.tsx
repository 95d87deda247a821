import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootStack } from '@/components/app/RootStack';
import { JokeDraftRecovery } from '@/components/jokes/JokeDraftRecovery';
import { RecordingRecovery } from '@/components/recorder/RecordingRecovery';
import { AppErrorBoundary } from '@/components/settings/AppErrorBoundary';
import { TimerRecovery } from '@/components/timer/TimerRecovery';

void SplashScreen.preventAutoHideAsync();

/** A deep link opens above the tabs, so that there is always a screen to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AppErrorBoundary>
        <RootStack />
      </AppErrorBoundary>
      <TimerRecovery />
      <JokeDraftRecovery />
      <RecordingRecovery />
    </AppProviders>
  );
}
