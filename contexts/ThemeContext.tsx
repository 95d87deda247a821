import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { COLORS, type Colors, type ColorScheme } from '@/lib/design/colors';
import { createPaperTheme } from '@/lib/design/paperTheme';

import { usePreference } from './PreferencesContext';
import { useServices } from './ServicesContext';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}

/** Applies `scheme` to our components and to Paper's. */
export function ColorSchemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(scheme, isMotionReduced),
    [scheme, isMotionReduced],
  );
  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ColorSchemeContext>
  );
}

/** Themes the whole app from the Appearance preference. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeAppearance } = useServices();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: COLORS[scheme].background } };
  }, [scheme]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <ColorSchemeProvider scheme={scheme}>{children}</ColorSchemeProvider>
    </NavigationThemeProvider>
  );
}
