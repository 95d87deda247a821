import { useWindowDimensions } from 'react-native';

import { clamp } from '@/lib/clamp';
import { SIZE } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '@/lib/design/textStyles';

const TABLET_WIDTH = 700;

export interface WindowLayout {
  /** A tablet, or any window in landscape: there is room for two columns. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The factor by which text is enlarged, at least 1, for layouts with a fixed height. */
  fontScale: number;
  /** Text is so large that a phone has room for about one phrase a line. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= TABLET_WIDTH || width > height,
    isShort: height < SIZE.compactHeight,
    fontScale: clamp(fontScale, 1, MAX_FONT_SCALE),
    hasLargeText: fontScale > MAX_CHROME_FONT_SCALE,
  };
}
