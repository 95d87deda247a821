import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ColorSchemeProvider } from '@/contexts/ThemeContext';

const EDITOR_ROUTES = ['jokes/new', 'jokes/[id]', 'shows/new', 'shows/[id]/edit', 'venues/[id]'];

/** Clears the tab bar and the add button, or else the action bar. The set list editor has neither. */
const SNACKBAR_OFFSETS: Record<string, number> = { '(tabs)': 152, 'set-lists/[id]': 0 };
const DEFAULT_SNACKBAR_OFFSET = 72;

function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // A route pushed after a modal becomes a modal unless it states its presentation.
    presentation: EDITOR_ROUTES.includes(routeName) ? 'modal' : 'card',
    // iOS 26 otherwise swipes back from anywhere, which competes with drags, swipes and the scrubber.
    fullScreenGestureEnabled: false,
  };
}

function renderScreen(routeName: string, screen: ReactNode): ReactElement {
  const hostedScreen = (
    <OverlayHost snackbarOffset={SNACKBAR_OFFSETS[routeName] ?? DEFAULT_SNACKBAR_OFFSET}>
      {screen}
    </OverlayHost>
  );
  // An iOS modal is outside the native view of the root provider, and has insets of its own.
  if (EDITOR_ROUTES.includes(routeName)) return <SafeAreaProvider>{hostedScreen}</SafeAreaProvider>;
  // The timer is black in both color schemes, so its sheets and dialogs are dark.
  return routeName === 'shows/[id]/timer' ? (
    <ColorSchemeProvider scheme="dark">{hostedScreen}</ColorSchemeProvider>
  ) : (
    hostedScreen
  );
}

export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => getScreenOptions(route.name)}
      screenLayout={({ route, children }) => renderScreen(route.name, children)}
    />
  );
}
