import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useRecorder } from '@/contexts/RecorderContext';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ColorRole } from '@/lib/design/colors';
import { SIZE, SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { STATUS_LABELS } from '@/lib/recording/messages';
import type { RecorderStatus } from '@/lib/recording/recorderTypes';

import { LevelMeter } from './LevelMeter';
import { RecorderHint } from './RecorderHint';
import { SaveProgress } from './SaveProgress';

const STATUS_MARKS: Partial<Record<RecorderStatus, { icon: IconName; color: ColorRole }>> = {
  recording: { icon: 'record', color: 'error' },
  paused: { icon: 'pause', color: 'onSurfaceVariant' },
  interrupted: { icon: 'phone-paused', color: 'working' },
};

/** The width of "0:00:00" in ems, so that the digits keep their size after the first hour. */
const CLOCK_WIDTH_EM = 3.6;
const MAX_METER_HEIGHT = 180;

function StatusLabel({ status }: { status: RecorderStatus }): ReactNode {
  const mark = STATUS_MARKS[status];
  return (
    <View style={styles.status}>
      {mark && <Icon name={mark.icon} color={mark.color} size={20} />}
      <AppText
        aria-live="polite"
        variant="bodyBold"
        color={mark?.color ?? 'onSurfaceVariant'}
        isCentered
        style={styles.statusText}
      >
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

function ElapsedTime({ isReset, fontSize }: { isReset: boolean; fontSize: number }): ReactNode {
  const elapsedSec = useStore(useRecorder().meter, (meter) => (isReset ? 0 : meter.elapsedSec));
  return (
    <AppText
      role="timer"
      variant="timeLarge"
      allowFontScaling={false}
      isCentered
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
    >
      {formatDuration(elapsedSec)}
    </AppText>
  );
}

/** The status, clock and meter. Only the last two render again as audio arrives. */
export function RecorderDisplay({ status }: { status: RecorderStatus }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const contentWidth = Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.gutter;
  const clockWidth = isShort ? contentWidth / 2.5 : contentWidth;
  const meterHeight = Math.min(height * (isShort ? 0.24 : 0.16), MAX_METER_HEIGHT);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.center, isShort && styles.centerRow]}>
        <View style={isShort && styles.half}>
          <StatusLabel status={status} />
          <ElapsedTime
            isReset={status === 'idle'}
            fontSize={Math.floor(clockWidth / CLOCK_WIDTH_EM)}
          />
        </View>
        <View style={[styles.meter, { height: meterHeight }, isShort && styles.half]}>
          {status === 'saving' ? <SaveProgress /> : <LevelMeter status={status} />}
        </View>
      </View>
      <RecorderHint status={status} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  center: { flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
  centerRow: { alignItems: 'center', flexDirection: 'row' },
  half: { flex: 1 },
  meter: { justifyContent: 'center' },
  status: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, justifyContent: 'center' },
  statusText: { flexShrink: 1 },
});
