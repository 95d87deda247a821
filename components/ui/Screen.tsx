import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { SIZE } from '@/lib/design/scales';

const EDGES_ABOVE_BOTTOM: Edge[] = ['top', 'left', 'right'];

interface Props extends PropsWithChildren {
  /** Set this when a child or the tab bar applies the bottom inset. */
  omitsBottomInset?: boolean;
  /** Uses the whole width of a tablet instead of one centered column. */
  isFullWidth?: boolean;
}

/** The background and safe area of a screen. */
export function Screen({ omitsBottomInset, isFullWidth, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={omitsBottomInset ? EDGES_ABOVE_BOTTOM : undefined} style={styles.screen}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { alignSelf: 'center', flex: 1, width: '100%' },
  column: { maxWidth: SIZE.maxContentWidth },
}));
