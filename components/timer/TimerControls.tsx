import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimerSession } from '@/hooks/useTimerSession';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';

import { TIMER_BUTTON_HEIGHT, TimerButton } from './TimerButton';
import { TimerText } from './TimerText';

interface Props {
  session: TimerSession;
  /** The show's saved duration, which a save replaces. */
  actualSec: number | null;
  isIconOnly: boolean;
}

function StopChoices({ session, actualSec }: Props): ReactNode {
  const notes = [
    actualSec === null
      ? '“Keep going” loses no time.'
      : `Saving replaces the saved ${formatDuration(actualSec)}.`,
    session.recording.isEnabled && 'Any audio is kept either way.',
  ];
  return (
    <View style={styles.choices}>
      <TimerButton
        shape="medium"
        isPrimary
        label="Save as actual duration"
        onPress={session.save}
      />
      <View style={styles.row}>
        <TimerButton
          shape="medium"
          label="Keep going"
          onPress={session.keepGoing}
          style={styles.fill}
        />
        <TimerButton shape="medium" label="Discard" onPress={session.discard} style={styles.fill} />
      </View>
      {/* The note stands where Stop was, so that the second tap of a double tap chooses nothing. */}
      <View style={styles.note}>
        <TimerText isCentered>{notes.filter(Boolean).join(' ')}</TimerText>
      </View>
    </View>
  );
}

export function TimerControls(props: Props): ReactNode {
  const { session, isIconOnly } = props;
  if (session.status === 'idle')
    return <TimerButton isPrimary icon="play" label="Start" onPress={session.start} />;
  if (session.status === 'stopped') return <StopChoices {...props} />;

  const shared = { shape: isIconOnly ? 'iconOnly' : 'large', style: styles.fill } as const;
  return (
    <View style={styles.row}>
      {session.status === 'running' ? (
        <TimerButton {...shared} icon="pause" label="Pause" onPress={session.pause} />
      ) : (
        <TimerButton {...shared} isPrimary icon="play" label="Resume" onPress={session.resume} />
      )}
      <TimerButton {...shared} icon="stop" label="Stop" onPress={session.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  note: { justifyContent: 'center', minHeight: TIMER_BUTTON_HEIGHT },
});
