import { MAX_BACKUP_MEGABYTES } from './format';

export type BackupErrorReason =
  'tooLarge' | 'notUtf8' | 'notBackup' | 'invalidJson' | 'newerVersion' | 'invalidData';

/** A file is not a backup that this version can restore. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    /** For "invalidData": a sentence for the user that names the record and its fault. */
    readonly detail = '',
  ) {
    super(`Backup rejected with reason ${reason}. ${detail}`.trim());
    this.name = 'BackupError';
  }
}

export interface Explanation {
  title: string;
  message: string;
}

const RESTORE_EXPLANATIONS: Record<BackupErrorReason, Explanation> = {
  tooLarge: {
    title: 'This file is too large',
    message: `A Tightset backup is ${MAX_BACKUP_MEGABYTES} MB at most.`,
  },
  notUtf8: {
    title: 'This file isn’t readable',
    message:
      'It isn’t a Tightset backup, or an editor saved it in another text encoding than UTF-8.',
  },
  notBackup: {
    title: 'This isn’t a Tightset backup',
    message: 'Look for a file whose name starts with “tightset-backup”.',
  },
  invalidJson: {
    title: 'This backup is damaged',
    message: 'The file is cut off or garbled. Download it again, or use another copy.',
  },
  newerVersion: {
    title: 'This backup is from a newer Tightset',
    message: 'Update the app, then restore again.',
  },
  invalidData: { title: 'This backup is damaged', message: 'Use another copy.' },
};

export function explainRestoreError({ reason, detail }: BackupError): Explanation {
  const { title, message } = RESTORE_EXPLANATIONS[reason];
  return { title, message: `${detail} ${message} Nothing was changed.`.trim() };
}

/** Explains why no backup was made, when the file would have failed to restore with `error`. */
export function explainBackupError({ reason, detail }: BackupError): Explanation {
  const cause =
    reason === 'tooLarge'
      ? `Your material is over ${MAX_BACKUP_MEGABYTES} MB, which is more than Restore can read.`
      : `${detail} A backup with it couldn’t be restored.`;
  return {
    title: 'No backup was made',
    message: `${cause} Export by e-mail still copies every joke and set list.`,
  };
}
