import { formatDuration } from '@/lib/format/duration';
import { NO_TIME_LABEL } from '@/lib/jokes/labels';
import type { Joke } from '@/lib/jokes/schema';
import { formatEstimate, formatTargetDifference, getEstimate } from '@/lib/setLists/estimate';
import type { SetList } from '@/lib/setLists/schema';
import { selectByIds } from '@/lib/store/collection';
import type { Data } from '@/lib/store/dataStore';

function formatEntry({ title, durationSec }: Joke, index: number): string {
  const length = durationSec === 0 ? NO_TIME_LABEL : formatDuration(durationSec);
  return `${index + 1}. ${title} (${length})`;
}

function formatSetList({ name, targetSec }: SetList, jokes: Joke[]): string {
  const estimate = getEstimate(jokes);
  const lines = [name, ...jokes.map(formatEntry), `Total: ${formatEstimate(estimate)}`];
  if (targetSec) {
    const difference = formatTargetDifference(estimate, targetSec);
    lines.push(`Target: ${formatDuration(targetSec)} (${difference})`);
  }
  return lines.join('\n');
}

export function formatSetListsText({ setLists, jokes }: Pick<Data, 'setLists' | 'jokes'>): string {
  const sections = setLists.rows.map((setList) =>
    formatSetList(setList, selectByIds(jokes, setList.jokeIds)),
  );
  return `${sections.join('\n\n') || 'No set lists yet.'}\n`;
}
