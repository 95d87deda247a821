import { useState } from 'react';

import { useDataStore } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { createBackupFile } from '@/lib/backup/createBackup';
import { BackupError, explainBackupError, explainRestoreError } from '@/lib/backup/errors';
import { pickBackup } from '@/lib/backup/readBackup';
import {
  hasChanges,
  planRestore,
  restoreBackup,
  type RestorePlan,
} from '@/lib/backup/restoreBackup';
import type { Backup } from '@/lib/backup/schema';
import type { DialogRequest } from '@/lib/overlays/overlayStore';
import { createRetryDialog, createWriteFailureDialog } from '@/lib/overlays/retryDialog';

import { SHARING_FAILURE_MESSAGE } from './useMail';
import { useTasks, type ShowFailure } from './useTasks';

type BackupTask = 'backUp' | 'check' | 'restore';

export interface PendingRestore {
  backup: Backup;
  plan: RestorePlan;
}

export interface BackupControls {
  activeTask: BackupTask | null;
  /** A valid backup that waits for the user's confirmation. */
  pendingRestore: PendingRestore | null;
  shareBackup(): void;
  chooseBackup(): void;
  confirmRestore(backup: Backup): void;
  cancelRestore(): void;
}

const UP_TO_DATE_DIALOG: DialogRequest = {
  title: 'Nothing to restore',
  message: 'This phone already has everything in that backup, or a newer version of it.',
  actions: [{ label: 'OK' }],
};

function describeBackupFailure(error: unknown, retry: () => void): DialogRequest {
  return error instanceof BackupError
    ? { ...explainBackupError(error), actions: [{ label: 'OK' }] }
    : createRetryDialog('No backup was made', SHARING_FAILURE_MESSAGE, retry);
}

function describeCheckFailure(error: unknown, retry: () => void): DialogRequest {
  const explanation =
    error instanceof BackupError
      ? explainRestoreError(error)
      : {
          title: 'Couldn’t open that file',
          message: 'If it is in cloud storage, download it first. Nothing was changed.',
        };
  return {
    ...explanation,
    actions: [{ label: 'Choose a file', variant: 'primary', onPress: retry }, { label: 'Not now' }],
  };
}

function describeRestoreFailure(error: unknown, retry: () => void): DialogRequest {
  return createWriteFailureDialog(error, retry, 'Couldn’t restore the backup');
}

export function useBackup(showFailure?: ShowFailure): BackupControls {
  const store = useDataStore();
  const { clock, documentPicker, haptics, shareSheet } = useServices();
  const { showDialog, showSnackbar } = useOverlays();
  const { activeTask, runTask } = useTasks<BackupTask>(showFailure);
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);

  function shareBackupFile(): Promise<void> {
    return shareSheet.share(createBackupFile(store, clock.getWallMs()));
  }

  async function checkPickedBackup(): Promise<void> {
    const backup = await pickBackup(documentPicker);
    if (!backup) return;
    const plan = planRestore(store.getState(), backup);
    if (hasChanges(plan)) setPendingRestore({ backup, plan });
    else showDialog(UP_TO_DATE_DIALOG);
  }

  function applyBackup(backup: Backup): void {
    restoreBackup(store, backup);
    setPendingRestore(null);
    haptics.play('success');
    showSnackbar({ message: 'Backup restored.' });
  }

  return {
    activeTask,
    pendingRestore,
    shareBackup: () => runTask('backUp', shareBackupFile, describeBackupFailure),
    chooseBackup: () => runTask('check', checkPickedBackup, describeCheckFailure),
    confirmRestore: (backup) =>
      runTask('restore', () => applyBackup(backup), describeRestoreFailure),
    cancelRestore() {
      if (activeTask !== 'restore') setPendingRestore(null);
    },
  };
}
