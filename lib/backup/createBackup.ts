import { padTwoDigits } from '@/lib/format/duration';
import type { TextFile } from '@/lib/services/sharing';
import type { DataStore } from '@/lib/store/dataStore';

import { BackupError } from './errors';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';
import { readJokesByShowId } from './repository';
import type { Backup } from './schema';
import { validateBackup } from './validateBackup';

/** Passes the data through the validation of Restore, which also drops each sortIndex. */
export function createBackup(store: DataStore, nowMs: number): Backup {
  const { jokes, setLists, venues, shows } = store.getState();
  const jokesByShowId = readJokesByShowId(store.reader);
  return validateBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(nowMs).toISOString(),
    jokes: jokes.rows,
    setLists: setLists.rows,
    venues: venues.rows,
    shows: shows.rows.map((show) => ({
      ...show,
      jokeIds: [],
      deletedJokes: [],
      ...jokesByShowId.get(show.id),
    })),
  });
}

function formatFileDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

/** Throws a BackupError instead of returning a file that Restore would reject. */
export function createBackupFile(store: DataStore, nowMs: number): TextFile {
  const text = JSON.stringify(createBackup(store, nowMs));
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  return {
    name: `${BACKUP_FORMAT}-${formatFileDate(new Date(nowMs))}.json`,
    mimeType: 'application/json',
    text,
  };
}
