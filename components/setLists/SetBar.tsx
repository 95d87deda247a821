import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/design/scales';
import { getEstimate, isOverTarget } from '@/lib/setLists/estimate';

/** With more jokes than this the segments would be thinner than their gaps, so they are merged. */
const MAX_SEGMENT_COUNT = 30;

interface Props {
  jokes: readonly { durationSec: number }[];
  targetSec: number | null;
}

/** Each joke's share of the set. Past the target, a tick marks where the target falls. */
export function SetBar({ jokes, targetSec }: Props): ReactNode {
  const styles = useStyles();
  const estimate = getEstimate(jokes);
  const { totalSec } = estimate;
  const isOver = isOverTarget(estimate, targetSec);
  const durations = jokes.map((joke) => joke.durationSec).filter((durationSec) => durationSec > 0);
  const segments = durations.length > MAX_SEGMENT_COUNT ? [totalSec] : durations;
  const remainingSec = totalSec === 0 ? 1 : (targetSec ?? 0) - totalSec;

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((durationSec, index) => (
        <View
          key={index}
          style={[styles.segment, isOver && styles.over, { flexGrow: durationSec }]}
        />
      ))}
      {remainingSec > 0 && (
        <View style={[styles.segment, styles.remaining, { flexGrow: remainingSec }]} />
      )}
      {isOver && (
        <View style={[styles.tick, { left: `${(100 * (targetSec ?? 0)) / totalSec}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: 2, height: 10 },
  segment: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, minWidth: 2 },
  over: { backgroundColor: colors.error },
  remaining: { backgroundColor: colors.outlineVariant },
  tick: {
    backgroundColor: colors.onSurface,
    borderRadius: 1,
    bottom: -4,
    position: 'absolute',
    top: -4,
    width: 2,
  },
}));
