import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRecorder } from '@/contexts/RecorderContext';
import { goBack } from '@/hooks/useLeaveGuard';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { joinDetails } from '@/lib/format/text';

import { TimerButton } from './TimerButton';
import { TimerColorsContext } from './TimerColorsContext';
import { TimerText } from './TimerText';

interface Props {
  venueName: string;
  slotSec: number | null;
  /** Null when the show has no jokes. */
  orderToggle: { isShown: boolean; onPress: () => void } | null;
}

export function TimerHeader({ venueName, slotSec, orderToggle }: Props): ReactNode {
  const { foreground } = use(TimerColorsContext);
  const isRecording = useStore(useRecorder().state, (state) => state.status === 'recording');
  return (
    <View style={styles.header}>
      <TimerButton shape="round" icon="close" label="Close" onPress={goBack} />
      <View style={styles.status}>
        {isRecording && <View style={[styles.dot, { backgroundColor: foreground }]} />}
        <TimerText variant="smallBold" numberOfLines={2} isCentered style={styles.text}>
          {joinDetails(
            isRecording ? 'Recording' : venueName,
            !!slotSec && `${formatDuration(slotSec)}\u00A0slot`,
          )}
        </TimerText>
      </View>
      <View style={styles.trailing}>
        {orderToggle && (
          <TimerButton
            shape="round"
            icon={orderToggle.isShown ? 'playlist-remove' : 'format-list-numbered'}
            label={orderToggle.isShown ? 'Hide running order' : 'Show running order'}
            onPress={orderToggle.onPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, height: 56 },
  status: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
  },
  dot: { borderRadius: RADIUS.pill, height: 10, width: 10 },
  text: { flexShrink: 1 },
  trailing: { width: SIZE.touchTarget },
});
