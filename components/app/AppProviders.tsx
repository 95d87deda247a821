import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayContext } from '@/contexts/OverlayContext';
import { PreferencesContext } from '@/contexts/PreferencesContext';
import { RecorderProvider } from '@/contexts/RecorderContext';
import { ThemeProvider, useAppColorScheme } from '@/contexts/ThemeContext';
import { TimerProvider } from '@/contexts/TimerContext';
import { useStartup } from '@/hooks/useStartup';
import { createOverlayStore } from '@/lib/overlays/overlayStore';

import { DataProvider } from './DataProvider';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useAppColorScheme() === 'dark' ? 'light' : 'dark'} />;
}

/** Everything that lives as long as the app does. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const preferenceStore = useStartup();
  const [overlayStore] = useState(createOverlayStore);
  if (!preferenceStore) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PreferencesContext value={preferenceStore}>
          <ThemeProvider>
            <ThemedStatusBar />
            <OverlayContext value={overlayStore}>
              <DataProvider>
                <RecorderProvider>
                  <TimerProvider>{children}</TimerProvider>
                </RecorderProvider>
              </DataProvider>
            </OverlayContext>
          </ThemeProvider>
        </PreferencesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
