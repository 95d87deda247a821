import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useWrite } from '@/hooks/useWrite';
import { deleteDraft, readLatestDraft } from '@/lib/jokes/drafts';

/** Offers the draft that an earlier launch left. Dismissing the offer keeps the draft. */
export function JokeDraftRecovery(): null {
  const store = useDataStore();
  const { showDialog } = useOverlays();
  const write = useWrite();

  useEffect(() => {
    const draft = readLatestDraft(store.reader);
    if (!draft) return;
    const title = draft.values.title.trim();
    showDialog({
      title: 'Pick up where you left off?',
      message: `Tightset closed before you saved ${title ? `“${title}”` : 'a bit'}. Your draft is safe.`,
      actions: [
        {
          label: 'Discard draft',
          variant: 'danger',
          onPress: () => write((transaction) => deleteDraft(transaction, draft.jokeId)),
        },
        {
          label: 'Open draft',
          variant: 'primary',
          onPress: () => router.navigate(`/jokes/${draft.jokeId ?? 'new'}`),
        },
      ],
    });
  }, [store, showDialog, write]);

  return null;
}
