import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRecorder } from '@/contexts/RecorderContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/design/scales';
import { INITIAL_METER, LEVEL_COUNT } from '@/lib/recording/meter';
import type { RecorderStatus } from '@/lib/recording/recorderTypes';

const BAR_WIDTH = 4;
const OLDEST_OPACITY = 0.25;

/** The last seconds of sound as bars, which fade as they move left. Fills its parent's height. */
export function LevelMeter({ status }: { status: RecorderStatus }): ReactNode {
  const styles = useStyles();
  const levels = useStore(useRecorder().meter, (meter) =>
    status === 'idle' ? INITIAL_METER.levels : meter.levels,
  );

  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            status !== 'recording' && styles.inactiveBar,
            {
              // Squaring keeps room noise low, so that a voice and a laugh stand out.
              height: `${level ** 2 * 100}%`,
              opacity: OLDEST_OPACITY + ((1 - OLDEST_OPACITY) * (index + 1)) / LEVEL_COUNT,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: {
    alignItems: 'center',
    alignSelf: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 480,
    width: '100%',
  },
  bar: {
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
    minHeight: BAR_WIDTH,
    width: BAR_WIDTH,
  },
  inactiveBar: { backgroundColor: colors.outline },
}));
