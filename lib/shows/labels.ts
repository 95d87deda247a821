import { formatDuration } from '@/lib/format/duration';
import { formatCount, joinDetails } from '@/lib/format/text';
import type { SetList } from '@/lib/setLists/schema';
import type { Collection } from '@/lib/store/collection';

import type { Show } from './schema';

export const NO_SET_LIST_LABEL = 'No set list';
export const DELETED_SET_LIST_LABEL = '(deleted set list)';

export type SetListLink = Pick<Show, 'setListId' | 'isSetListDeleted'>;

export function getSetListLabel(link: SetListLink, setLists: Collection<SetList>): string {
  if (link.isSetListDeleted) return DELETED_SET_LIST_LABEL;
  return setLists.byId.get(link.setListId ?? '')?.name ?? NO_SET_LIST_LABEL;
}

/** Returns "3 shows · 21:12 on stage". */
export function summarizeShows(shows: readonly Show[]): string {
  const stageSec = shows.reduce((sum, show) => sum + (show.actualSec ?? 0), 0);
  return joinDetails(
    formatCount(shows.length, 'show'),
    stageSec > 0 && `${formatDuration(stageSec)} on stage`,
  );
}

export function describeShowDeletion(recordingCount: number): string {
  const loss =
    recordingCount > 0
      ? `Its ${formatCount(recordingCount, 'recording')} will be deleted too.`
      : 'Your jokes and set lists are kept.';
  return `${loss} This can’t be undone.`;
}
