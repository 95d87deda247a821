import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePreference } from '@/contexts/PreferencesContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { useServices } from '@/contexts/ServicesContext';
import { findRefusal } from '@/lib/recording/availability';
import { isCapturing } from '@/lib/recording/recorderTypes';
import type { Refusal } from '@/lib/recording/types';

import { useAnnounceSaveResult } from './useAnnounceSaveResult';

export interface TimerRecording {
  isEnabled: boolean;
  /** Why the recording did not or will not start. The timer runs regardless. */
  refusal: Refusal | null;
  /** Starts or resumes the recording, if "Record audio" is on. */
  record(): void;
  pause(): void;
  save(): void;
}

/** The "Record audio" side of the timer. */
export function useTimerRecording(showId: string): TimerRecording {
  const services = useServices();
  const recorder = useRecorder();
  const announceSaveResult = useAnnounceSaveResult();
  const isEnabled = usePreference('timerRecordsAudio');
  const isRecording = useStore(recorder.state, (state) => state.status === 'recording');
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  // The system's prompt appears when the switch is turned on, not on stage after Start.
  useEffect(() => {
    if (!isEnabled) return;
    void findRefusal(services, { shouldPrompt: true }).then(setRefusal);
    return services.lifecycle.subscribe((isActive) => {
      if (isActive) void findRefusal(services, { shouldPrompt: false }).then(setRefusal);
    });
  }, [services, isEnabled]);

  return {
    isEnabled,
    refusal: isEnabled && !isRecording ? refusal : null,
    record() {
      if (!isEnabled) return;
      const hasStarted = isCapturing(recorder.state.getState().status);
      void (hasStarted ? recorder.resume() : recorder.start(showId)).then(setRefusal);
    },
    pause: () => void recorder.pause(),
    save: () => void recorder.stop().then(announceSaveResult),
  };
}
