import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, type ColorScheme } from './colors';
import { TEXT_STYLES } from './textStyles';

// A font file has one weight. Android falls back to the system font if another is requested.
const FONT_DEFAULTS = { fontWeight: 'normal', letterSpacing: 0 } as const;

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: { ...base.colors, ...COLORS[scheme] },
    fonts: configureFonts({
      config: {
        bodyMedium: { ...TEXT_STYLES.body, ...FONT_DEFAULTS },
        labelLarge: { ...TEXT_STYLES.bodyBold, ...FONT_DEFAULTS },
      },
    }),
  };
}
