import type { Collection } from '@/lib/store/collection';

interface Versioned {
  id: string;
  updatedAt: string;
}

export interface Changes<Row> {
  added: Row[];
  updated: Row[];
}

/** Finds the `backupRows` that `local` lacks, and those that are newer than their local row. */
export function findChanges<Row extends Versioned>(
  local: Collection<Versioned>,
  backupRows: readonly Row[],
): Changes<Row> {
  const changes: Changes<Row> = { added: [], updated: [] };
  for (const row of backupRows) {
    const localRow = local.byId.get(row.id);
    if (!localRow) changes.added.push(row);
    else if (row.updatedAt > localRow.updatedAt) changes.updated.push(row);
  }
  return changes;
}

export function getChangedRows<Row>({ added, updated }: Changes<Row>): Row[] {
  return [...added, ...updated];
}
