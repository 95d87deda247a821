import { useState } from 'react';
import { useStore } from 'zustand';

import { usePreference } from '@/contexts/PreferencesContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { isCapturing } from '@/lib/recording/recorderTypes';
import type { Refusal, SaveResult } from '@/lib/recording/types';

import { useAnnounceSaveResult } from './useAnnounceSaveResult';
import { useMicrophoneAccess } from './useMicrophoneAccess';

export interface TimerRecording {
  isEnabled: boolean;
  /** Why the recording did not or will not start. The timer runs regardless. */
  refusal: Refusal | null;
  /** How this timer's recording ended, if it stopped by itself. */
  earlyResult: SaveResult | null;
  /** Starts or resumes the recording, if "Record audio" is on. */
  record(): void;
  pause(): void;
  save(): void;
}

/** The "Record audio" side of the timer. */
export function useTimerRecording(showId: string): TimerRecording {
  const recorder = useRecorder();
  const announceSaveResult = useAnnounceSaveResult();
  const isEnabled = usePreference('timerRecordsAudio');
  // The system's prompt appears when the switch is turned on, not on stage after Start.
  const [access, setAccess] = useMicrophoneAccess(isEnabled);
  const { status, result } = useStore(recorder.state);
  const [previousResult] = useState(result);
  const earlyResult = result === previousResult ? null : result;

  return {
    isEnabled,
    refusal: isEnabled && status !== 'recording' && access !== 'asking' ? access : null,
    earlyResult,
    record() {
      if (isEnabled)
        void (isCapturing(status) ? recorder.resume() : recorder.start(showId)).then(setAccess);
    },
    pause: () => void recorder.pause(),
    save: () =>
      void recorder.stop().then((stopResult) => announceSaveResult(stopResult ?? earlyResult)),
  };
}
