import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';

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

export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => getScreenOptions(route.name)}
      screenLayout={({ route, children }) => (
        <OverlayHost snackbarOffset={SNACKBAR_OFFSETS[route.name] ?? DEFAULT_SNACKBAR_OFFSET}>
          {children}
        </OverlayHost>
      )}
    />
  );
}
