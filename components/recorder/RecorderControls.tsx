import { useRef, type ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import type { ButtonProps } from '@/components/ui/Button';
import { useOverlays } from '@/contexts/OverlayContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { useServices } from '@/contexts/ServicesContext';
import { DOUBLE_TAP_MS } from '@/lib/design/timing';
import { REFUSAL_MESSAGES } from '@/lib/recording/messages';
import type { RecorderStatus } from '@/lib/recording/recorderTypes';

interface Props {
  status: RecorderStatus;
  onStart: () => void;
}

export function RecorderControls({ status, onStart }: Props): ReactNode {
  const recorder = useRecorder();
  const { clock, haptics } = useServices();
  const { showSnackbar } = useOverlays();
  const startedAtMs = useRef(-Infinity);

  function start(): void {
    startedAtMs.current = clock.getMonotonicMs();
    haptics.play('impact');
    onStart();
  }

  function runUnlessDoubleTap(command: () => void): void {
    if (clock.getMonotonicMs() - startedAtMs.current >= DOUBLE_TAP_MS) command();
  }

  async function resume(): Promise<void> {
    const refusal = await recorder.resume();
    if (refusal) showSnackbar({ message: REFUSAL_MESSAGES[refusal] });
  }

  if (status === 'idle' || status === 'starting') {
    const isBusy = status === 'starting';
    return <ActionBar actions={[{ label: 'Start', icon: 'microphone', isBusy, onPress: start }]} />;
  }

  const isPaused = status === 'paused' || status === 'interrupted';
  const toggle: ButtonProps = isPaused
    ? { label: 'Resume', icon: 'microphone', onPress: resume }
    : { label: 'Pause', icon: 'pause', onPress: () => runUnlessDoubleTap(recorder.pause) };
  const isDisabled = status === 'saving';
  return (
    <ActionBar
      actions={[
        { ...toggle, variant: 'tonal', isDisabled },
        {
          label: 'Stop',
          icon: 'stop',
          isDisabled,
          onPress: () => runUnlessDoubleTap(recorder.stop),
        },
      ]}
    />
  );
}
