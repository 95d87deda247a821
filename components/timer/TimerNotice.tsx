import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRecorder } from '@/contexts/RecorderContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTimer } from '@/contexts/TimerContext';
import type { TimerSession } from '@/hooks/useTimerSession';
import { RADIUS, SPACING } from '@/lib/design/scales';
import {
  describeSaveResult,
  FOREGROUND_ONLY_MESSAGE,
  NO_SOUND_MESSAGE,
  REFUSAL_MESSAGES,
  STATUS_LABELS,
} from '@/lib/recording/messages';

import { TimerButton } from './TimerButton';
import { TimerColorsContext } from './TimerColorsContext';
import { TimerText } from './TimerText';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Returns the most urgent problem, or null. */
function useNotice({ status, recording }: TimerSession): Notice | null {
  const { audio } = useServices();
  const recorder = useRecorder();
  const recorderState = useStore(recorder.state);
  const isSilent = useStore(recorder.meter, (meter) => meter.isSilent);
  const hasCheckpointFailed = useStore(useTimer().state, (state) => state.hasCheckpointFailed);
  const recordAction =
    status === 'running' ? { label: 'Record', onPress: recording.record } : undefined;

  if (recorderState.status === 'interrupted') {
    return {
      message: STATUS_LABELS.interrupted,
      action: { label: 'Resume', onPress: recording.record },
    };
  }
  if (recording.refusal === 'permission') {
    return {
      message: 'Microphone access is off. The timer works without it.',
      action: { label: 'Settings', onPress: audio.openSettings },
    };
  }
  if (recording.refusal)
    return { message: REFUSAL_MESSAGES[recording.refusal], action: recordAction };
  if (recorderState.status === 'recording' && isSilent) return { message: NO_SOUND_MESSAGE };
  if (recorderState.status === 'recording' && recorderState.isForegroundOnly)
    return { message: FOREGROUND_ONLY_MESSAGE };
  if (recording.isEnabled && recordAction && ['idle', 'failed'].includes(recorderState.status)) {
    const reason = recording.earlyResult && describeSaveResult(recording.earlyResult).detail;
    return { message: reason ?? 'Not recording.', action: recordAction };
  }
  return hasCheckpointFailed
    ? { message: 'Storage is full, so this time is lost if Tightset closes.' }
    : null;
}

/** Reports a problem with the recording or storage in place. A dialog would cover the time. */
export function TimerNotice({ session }: { session: TimerSession }): ReactNode {
  const { foreground } = use(TimerColorsContext);
  const notice = useNotice(session);
  if (!notice) return null;
  return (
    <View style={[styles.notice, { borderColor: foreground }]}>
      <TimerText role="alert" aria-live="polite" variant="smallBold" style={styles.message}>
        {notice.message}
      </TimerText>
      {notice.action && <TimerButton shape="medium" {...notice.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADIUS.card + SPACING.xs,
    borderWidth: 1.5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  message: {
    flexBasis: 130,
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
