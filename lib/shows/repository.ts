import { allocateSortIndex } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';

import { copySetListToShow } from './entries';
import type { ShowFields } from './schema';

/** Returns the sortIndex directly before the first other show that is not later than `performedAt`. */
function allocateSortIndexByDate(
  transaction: Transaction,
  id: string,
  performedAt: string,
): number {
  const [nextShow] = transaction.getAll<{ id: string }>(
    'SELECT id FROM show WHERE performedAt <= ? AND id != ? ORDER BY sortIndex LIMIT 1',
    [performedAt, id],
  );
  return allocateSortIndex(transaction, 'show', nextShow?.id ?? null);
}

export function createShow(transaction: Transaction, fields: ShowFields): string {
  const id = transaction.createId();
  transaction.run(
    `INSERT INTO show (id, performedAt, utcOffsetMinutes, venueId, setListId, slotSec, actualSec,
                       notes, sortIndex, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      fields.performedAt,
      fields.utcOffsetMinutes,
      fields.venueId,
      fields.setListId,
      fields.slotSec,
      fields.actualSec,
      fields.notes,
      allocateSortIndexByDate(transaction, id, fields.performedAt),
      transaction.now,
      transaction.now,
    ],
  );
  copySetListToShow(transaction, id);
  return id;
}

export function setShowSlot(transaction: Transaction, id: string, slotSec: number | null): void {
  transaction.run('UPDATE show SET slotSec = ?, updatedAt = ? WHERE id = ?', [
    slotSec,
    transaction.now,
    id,
  ]);
}

export function setShowActual(
  transaction: Transaction,
  id: string,
  actualSec: number | null,
): void {
  transaction.run('UPDATE show SET actualSec = ?, updatedAt = ? WHERE id = ?', [
    actualSec,
    transaction.now,
    id,
  ]);
}
