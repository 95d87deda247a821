import { useDataStore } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteDiscardedFiles } from '@/lib/recording/discardedFiles';

/** Returns a function that deletes the audio files which a committed deletion has queued. */
export function useRecordingCleanup(): () => void {
  const { files } = useServices();
  const store = useDataStore();
  return () => deleteDiscardedFiles(files, store);
}
