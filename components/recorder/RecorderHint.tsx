import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useRecorder } from '@/contexts/RecorderContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/design/scales';
import { FOREGROUND_ONLY_MESSAGE, NO_SOUND_MESSAGE } from '@/lib/recording/messages';
import type { RecorderStatus } from '@/lib/recording/recorderTypes';

const HINTS: Partial<Record<RecorderStatus, string>> = {
  idle: 'Keep the microphone uncovered',
  starting: 'Keep the microphone uncovered',
  recording: 'Keeps recording with the screen locked',
  paused: 'Resume adds to the same recording',
  interrupted: 'Everything so far is safe',
  saving: 'Adding it to this show',
};

function Warning({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.warning}>
      <Icon name={icon} color="working" size={20} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="smallBold"
        color="working"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The line above the controls: the most urgent warning, or else a hint for the status. */
export function RecorderHint({ status }: { status: RecorderStatus }): ReactNode {
  const styles = useStyles();
  const recorder = useRecorder();
  const isSilent = useStore(recorder.meter, (meter) => meter.isSilent);
  const isForegroundOnly = useStore(recorder.state, (state) => state.isForegroundOnly);

  if (status === 'recording' && isSilent) {
    return <Warning icon="microphone-off" text={NO_SOUND_MESSAGE} />;
  }
  if (status === 'recording' && isForegroundOnly) {
    return <Warning icon="cellphone" text={FOREGROUND_ONLY_MESSAGE} />;
  }
  return (
    <AppText variant="small" color="onSurfaceVariant" isCentered style={styles.hint}>
      {HINTS[status]}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: { paddingVertical: SPACING.sm },
  warning: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.workingContainer,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
}));
