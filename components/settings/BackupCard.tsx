import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/useBackup';

import { ActionRow } from './ActionRow';
import { RestoreSheet } from './RestoreSheet';
import { SettingsCard } from './SettingsCard';

export function BackupCard(): ReactNode {
  const { activeTask, pendingRestore, shareBackup, chooseBackup, confirmRestore, cancelRestore } =
    useBackup();
  return (
    <SettingsCard
      title="Backup"
      description="One file with your jokes, set lists, venues and shows. Audio is not in it."
    >
      <ActionRow
        icon="tray-arrow-up"
        label="Back up"
        description="Save the file off this phone"
        progressText={activeTask === 'backUp' ? 'Preparing your backup…' : undefined}
        onPress={shareBackup}
      />
      <ActionRow
        icon="tray-arrow-down"
        label="Restore"
        description="Merge in a backup file"
        progressText={activeTask === 'check' ? 'Checking the file…' : undefined}
        onPress={chooseBackup}
      />
      {pendingRestore && (
        <RestoreSheet
          {...pendingRestore}
          isRestoring={activeTask === 'restore'}
          onConfirm={() => confirmRestore(pendingRestore.backup)}
          onCancel={cancelRestore}
        />
      )}
    </SettingsCard>
  );
}
