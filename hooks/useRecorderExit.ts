import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '@/contexts/OverlayContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { useServices } from '@/contexts/ServicesContext';
import { isCapturing } from '@/lib/recording/recorderTypes';
import type { SaveResult } from '@/lib/recording/types';

import { useAnnounceSaveResult } from './useAnnounceSaveResult';
import { useLeaveGuard } from './useLeaveGuard';
import { useStableCallback } from './useStableCallback';

const LEAVE_QUESTION = 'Stop and save?';

/**
 * Keeps the Recorder screen open until its recording is saved, whatever stopped it, and then
 * returns to the show. Returns the outcome of this screen's latest save, or null.
 */
export function useRecorderExit(showId: string): SaveResult['outcome'] | null {
  const recorder = useRecorder();
  const status = useStore(recorder.state, (state) => state.status);
  const { haptics } = useServices();
  const overlays = useOverlays();
  const announceSaveResult = useAnnounceSaveResult();
  const [outcome, setOutcome] = useState<SaveResult['outcome'] | null>(null);

  const { leave } = useLeaveGuard(isCapturing(status) || status === 'saving', () => {
    if (status === 'saving') return;
    overlays.showDialog({
      title: LEAVE_QUESTION,
      message: 'The recording will be saved to this show.',
      actions: [
        { label: 'Stop and save', variant: 'primary', onPress: recorder.stop },
        { label: 'Keep recording' },
      ],
    });
  });

  const handleResult = useStableCallback((result: SaveResult) => {
    // The recording can stop by itself while the question is open.
    const [dialog] = overlays.getState().dialogs;
    if (dialog?.title === LEAVE_QUESTION) overlays.closeDialog(dialog.id);

    setOutcome(result.outcome);
    if (result.outcome === 'failed') return;
    if (result.outcome === 'saved') haptics.play('success');
    leave(() => {
      router.dismissTo(`/shows/${showId}`);
      announceSaveResult(result);
    });
  });

  useEffect(
    () =>
      recorder.state.subscribe(({ result }, previous) => {
        if (result && result !== previous.result) handleResult(result);
      }),
    [recorder, handleResult],
  );

  return outcome;
}
