import { readFileSync } from 'node:fs';
import path from 'node:path';

const BACKUP_V1_PATH = path.resolve(__dirname, '../fixtures/backup-v1.json');
export const BACKUP_V1_TEXT = readFileSync(BACKUP_V1_PATH, 'utf8');

/** Returns the text of the version 1 backup after `edit` has changed its parsed form. */
export function editBackup(edit: (backup: any) => unknown) {
  const backup = JSON.parse(BACKUP_V1_TEXT);
  edit(backup);
  return JSON.stringify(backup);
}
