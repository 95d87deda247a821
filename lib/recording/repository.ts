import type { Transaction } from '@/lib/database/transaction';
import type { Database } from '@/lib/services/database';

import type { Recording } from './types';

type Reader = Pick<Database, 'getAll'>;

export type PendingRecording = Pick<Recording, 'id' | 'showId' | 'fileUri' | 'createdAt'>;
export type PendingSegment = Pick<Recording, 'fileUri' | 'createdAt'>;

/** plugins/withAudioExcludedFromBackup.js names this directory too. */
const RECORDINGS_DIRECTORY = 'recordings';

/** Appends a segment to pending recording `id`, which its first segment creates. */
export function addPendingSegment(
  transaction: Transaction,
  { id, showId }: Pick<Recording, 'id' | 'showId'>,
  fileUri: string,
): void {
  transaction.run(
    `INSERT INTO pendingRecording (id, showId, fileUri, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [id, showId, `${RECORDINGS_DIRECTORY}/${id}.m4a`, transaction.now],
  );
  transaction.run(
    'INSERT INTO pendingSegment (pendingRecordingId, fileUri, createdAt) VALUES (?, ?, ?)',
    [id, fileUri, transaction.now],
  );
}

export function readPendingRecordings(database: Reader): PendingRecording[] {
  return database.getAll('SELECT * FROM pendingRecording ORDER BY createdAt');
}

/** Counts the recordings of show `showId`, including those that are not saved yet. */
export function countRecordings(database: Reader, showId: string): number {
  return database.getAll(
    'SELECT id FROM recording WHERE showId = ? UNION ALL SELECT id FROM pendingRecording WHERE showId = ?',
    [showId, showId],
  ).length;
}

export function readPendingSegments(database: Reader, id: string): PendingSegment[] {
  return database.getAll(
    'SELECT fileUri, createdAt FROM pendingSegment WHERE pendingRecordingId = ? ORDER BY position',
    [id],
  );
}

/** Replaces pending recording `id` with `recordings`, and discards its other files. */
export function completePendingRecording(
  transaction: Transaction,
  id: string,
  recordings: readonly Omit<Recording, 'id'>[],
): void {
  transaction.run('DELETE FROM pendingRecording WHERE id = ?', [id]);
  for (const { showId, fileUri, durationSec, sizeBytes, createdAt } of recordings) {
    transaction.run(
      `INSERT INTO recording (id, showId, fileUri, durationSec, sizeBytes, createdAt)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [transaction.createId(), showId, fileUri, durationSec, sizeBytes, createdAt],
    );
  }
}

/** Deletes the row and queues its file for `deleteDiscardedFiles`. */
export function deleteRecording(transaction: Transaction, id: string): void {
  transaction.run('DELETE FROM recording WHERE id = ?', [id]);
}

export function readDiscardedFileUris(database: Reader): string[] {
  return database
    .getAll<{ fileUri: string }>('SELECT fileUri FROM discardedFile')
    .map((row) => row.fileUri);
}

export function dequeueDiscardedFile(transaction: Transaction, fileUri: string): void {
  transaction.run('DELETE FROM discardedFile WHERE fileUri = ?', [fileUri]);
}
