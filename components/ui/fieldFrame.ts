import type { ViewStyle } from 'react-native';

import type { Colors } from '@/lib/design/colors';
import { RADIUS, SIZE } from '@/lib/design/scales';

/** The outline of a text input, and of a button that looks like one. */
export function getFieldFrameStyle(colors: Colors): ViewStyle {
  return {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: SIZE.touchTarget,
  };
}
