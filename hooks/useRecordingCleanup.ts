import { useDataStore } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteDiscardedFiles } from '@/lib/recording/discardedFiles';

/**
 * Returns a function to call before deleting a show. Call its result after the commit to delete the
 * show's audio files, which the transaction itself has queued.
 */
export function useRecordingCleanup(): (showId: string) => () => void {
  const { files } = useServices();
  const store = useDataStore();
  return () => () => deleteDiscardedFiles(files, store);
}
