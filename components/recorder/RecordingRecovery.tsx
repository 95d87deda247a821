import { useEffect } from 'react';

import { useRecorder } from '@/contexts/RecorderContext';
import { useAnnounceSaveResult } from '@/hooks/useAnnounceSaveResult';

/** Saves the recordings that the previous process left unfinished, and tells the user. */
export function RecordingRecovery(): null {
  const recorder = useRecorder();
  const announceSaveResult = useAnnounceSaveResult();

  useEffect(() => {
    void recorder.recover().then((results) => results.forEach(announceSaveResult));
  }, [recorder, announceSaveResult]);

  return null;
}
