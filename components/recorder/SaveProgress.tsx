import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRecorder } from '@/contexts/RecorderContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/design/scales';

export function SaveProgress(): ReactNode {
  const styles = useStyles();
  const percent = useStore(useRecorder().saveProgress, (fraction) => Math.round(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Saving"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const BAR_HEIGHT = 8;

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'center',
    backgroundColor: colors.outlineVariant,
    borderRadius: RADIUS.pill,
    maxWidth: 480,
    width: '100%',
  },
  fill: {
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
  },
}));
