import type { DocumentPicker } from '@/lib/services/sharing';

import { BackupError } from './errors';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';
import type { Backup } from './schema';
import { validateBackup } from './validateBackup';

const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that is cut inside a character fails as JSON and not as UTF-8.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
}

function parseJson(text: string): { format?: unknown; version?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    const resemblesBackup = text.includes(`"${BACKUP_FORMAT}"`) || FILE_PREFIX.startsWith(text);
    throw new BackupError(resemblesBackup ? 'invalidJson' : 'notBackup');
  }
}

/** Validates the whole file. Throws a BackupError for anything that cannot be restored. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decodeText(bytes));
  if (json?.format !== BACKUP_FORMAT) throw new BackupError('notBackup');
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  return validateBackup(json);
}

/** Returns the backup that the user picks, or null if they cancel. */
export async function pickBackup(documentPicker: DocumentPicker): Promise<Backup | null> {
  const result = await documentPicker.pick(MAX_BACKUP_BYTES);
  if (result.status === 'tooLarge') throw new BackupError('tooLarge');
  return result.status === 'picked' ? parseBackup(result.bytes) : null;
}
