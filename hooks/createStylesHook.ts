import { StyleSheet } from 'react-native';

import { useAppColorScheme } from '@/contexts/ThemeContext';
import { COLORS, type Colors, type ColorScheme } from '@/lib/design/colors';

/** Returns a hook for the styles of the current color scheme, which are created once per scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (cache[scheme] ??= StyleSheet.create(createStyles(COLORS[scheme])));
  return function useStyles() {
    return getStyles(useAppColorScheme());
  };
}
