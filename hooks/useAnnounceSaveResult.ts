import { useCallback } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { createRetryDialog } from '@/lib/overlays/retryDialog';
import { describeSaveResult } from '@/lib/recording/messages';
import type { SaveResult } from '@/lib/recording/types';

type AnnounceSaveResult = (result: SaveResult | null) => void;

/** Confirms an ordinary save in a snackbar, and explains any other in a dialog. A failure offers Retry. */
export function useAnnounceSaveResult(): AnnounceSaveResult {
  const recorder = useRecorder();
  const store = useDataStore();
  const { showDialog, showSnackbar } = useOverlays();

  return useCallback<AnnounceSaveResult>(
    function announce(result) {
      if (!result) return;
      const { shows, venues } = store.getState();
      const venue = venues.byId.get(shows.byId.get(result.showId)?.venueId ?? '');
      const { title, detail } = describeSaveResult(result, venue?.name);
      if (detail === null) return showSnackbar({ message: title });

      const retry = (): void => void recorder.retrySave(result.showId).then(announce);
      showDialog(
        result.outcome === 'failed'
          ? createRetryDialog(title, detail, retry)
          : { title, message: detail, actions: [{ label: 'OK', variant: 'primary' }] },
      );
    },
    [recorder, store, showDialog, showSnackbar],
  );
}
