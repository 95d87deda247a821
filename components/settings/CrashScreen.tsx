import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBackup } from '@/hooks/useBackup';
import type { DialogRequest } from '@/lib/overlays/overlayStore';

/** Offers a backup as well, because Settings is out of reach if the first tab keeps failing. */
export function CrashScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  // No dialog can be shown without the navigator, so a failure replaces the text of the screen.
  const [failure, setFailure] = useState<DialogRequest | null>(null);
  const { activeTask, shareBackup } = useBackup(setFailure);

  return (
    <Screen>
      <EmptyState
        illustration="droppedMicrophone"
        title={failure?.title ?? 'Something went wrong'}
        message={
          failure?.message ?? 'That screen stopped working. Everything you saved is still here.'
        }
        actions={[
          { label: 'Continue', onPress: onContinue },
          {
            label: 'Back up',
            variant: 'tonal',
            isBusy: activeTask !== null,
            onPress() {
              setFailure(null);
              shareBackup();
            },
          },
        ]}
      />
    </Screen>
  );
}
