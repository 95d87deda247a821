import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/contexts/ThemeContext';
import { SIZE, SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { SKIP_SEC, type Playback } from '@/lib/recording/playback';
import type { Recording } from '@/lib/recording/types';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  recording: Recording;
  playback: Playback;
}

/** The position within a recording. While it is dragged, it follows the finger instead. */
export function Scrubber({ recording, playback }: Props): ReactNode {
  const colors = useColors();
  const positionSec = useStore(
    playback.state,
    ({ tracks }) => tracks[recording.id]?.positionSec ?? 0,
  );
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const displayedSec = Math.min(draggedSec ?? positionSec, recording.durationSec);
  const position = formatDuration(Math.floor(displayedSec));
  const length = formatDuration(recording.durationSec);

  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuetext={`${position} of ${length}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        playback.skipBy(recording, nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
      style={styles.scrubber}
    >
      <View aria-hidden>
        <Slider
          testID="scrubber"
          tapToSeek
          value={displayedSec}
          maximumValue={Math.max(recording.durationSec, 1)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          onSlidingStart={setDraggedSec}
          onValueChange={(valueSec) =>
            setDraggedSec((current) => (current === null ? null : valueSec))
          }
          onSlidingComplete={(valueSec) => {
            playback.seekTo(recording, valueSec);
            setDraggedSec(null);
          }}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <AppText variant="small" color="onSurfaceVariant">
          {position}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {length}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { marginTop: -SPACING.xs },
  slider: { height: SIZE.touchTarget },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
    pointerEvents: 'none',
  },
});
