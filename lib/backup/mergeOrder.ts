interface Identified {
  id: string;
}

interface Dated extends Identified {
  performedAt: string;
}

/**
 * Returns the ids of both lists. Local rows keep their order. A new row goes before the next row of
 * the backup that is also local, or to the end if there is none.
 */
export function mergeOrder(
  localRows: readonly Identified[],
  backupRows: readonly Identified[],
): string[] {
  const localIds = new Set(localRows.map((row) => row.id));
  const newIdsByNextId = new Map<string, string[]>();
  let pendingIds: string[] = [];
  for (const { id } of backupRows) {
    if (localIds.has(id)) {
      newIdsByNextId.set(id, pendingIds);
      pendingIds = [];
    } else {
      pendingIds.push(id);
    }
  }
  return localRows.flatMap(({ id }) => [...(newIdsByNextId.get(id) ?? []), id]).concat(pendingIds);
}

/** Returns the ids of both lists, newest first as far as the order within each list allows. */
export function mergeOrderByDate(
  localShows: readonly Dated[],
  insertedShows: readonly Dated[],
): string[] {
  const ids: string[] = [];
  let localIndex = 0;
  for (const { id, performedAt } of insertedShows) {
    let localShow = localShows[localIndex];
    while (localShow && localShow.performedAt > performedAt) {
      ids.push(localShow.id);
      localShow = localShows[++localIndex];
    }
    ids.push(id);
  }
  return ids.concat(localShows.slice(localIndex).map((show) => show.id));
}
