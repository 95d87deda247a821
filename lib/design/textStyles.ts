import type { TextStyle } from 'react-native';

export const FONTS = {
  titleMedium: 'Fredoka_500Medium',
  titleBold: 'Fredoka_600SemiBold',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

/** Times are always set in Nunito Sans: its digits have one width, and Fredoka's do not. */
export const TEXT_STYLES = {
  display: { fontFamily: FONTS.titleBold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONTS.titleBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.titleMedium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  time: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 32 },
  timeLarge: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Titles and navigation stop growing earlier, as the platforms' own do. */
export const MAX_CHROME_FONT_SCALE = 1.3;
