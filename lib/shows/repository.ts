import { allocateSortIndex } from '@/lib/database/sortOrder';
import type { Transaction } from '@/lib/database/transaction';

import { copySetListToShow, updateShowIfUpcoming } from './entries';
import type { ShowTime } from './localTime';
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

function setColumn<Column extends keyof ShowFields>(
  transaction: Transaction,
  id: string,
  column: Column,
  value: ShowFields[Column],
): void {
  transaction.run(`UPDATE show SET ${column} = ?, updatedAt = ? WHERE id = ?`, [
    value,
    transaction.now,
    id,
  ]);
}

export function setShowSlot(transaction: Transaction, id: string, slotSec: number | null): void {
  setColumn(transaction, id, 'slotSec', slotSec);
}

export function setShowActual(
  transaction: Transaction,
  id: string,
  actualSec: number | null,
): void {
  setColumn(transaction, id, 'actualSec', actualSec);
}

export function setShowVenue(transaction: Transaction, id: string, venueId: string): void {
  setColumn(transaction, id, 'venueId', venueId);
}

export function setShowNotes(transaction: Transaction, id: string, notes: string): void {
  setColumn(transaction, id, 'notes', notes);
}

/** Links show `id` to set list `setListId`, or to none, and replaces its entries to match. */
export function setShowSetList(
  transaction: Transaction,
  id: string,
  setListId: string | null,
): void {
  transaction.run('UPDATE show SET setListId = ?, isSetListDeleted = 0 WHERE id = ?', [
    setListId,
    id,
  ]);
  copySetListToShow(transaction, id);
}

/** Re-dates show `id` and moves it to its position by date. */
export function setShowTime(transaction: Transaction, id: string, time: ShowTime): void {
  const sortIndex = allocateSortIndexByDate(transaction, id, time.performedAt);
  transaction.run(
    'UPDATE show SET performedAt = ?, utcOffsetMinutes = ?, sortIndex = ?, updatedAt = ? WHERE id = ?',
    [time.performedAt, time.utcOffsetMinutes, sortIndex, transaction.now, id],
  );
  updateShowIfUpcoming(transaction, id);
}

/** Deletes show `id` with its entries and recordings, which queues their files for deletion. */
export function deleteShow(transaction: Transaction, id: string): void {
  transaction.run('DELETE FROM show WHERE id = ?', [id]);
}
