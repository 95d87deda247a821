import { useState, type ReactNode } from 'react';

import { CompactJokeRow } from '@/components/jokes/CompactJokeRow';
import { JokePeek } from '@/components/jokes/JokePeek';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListItem } from '@/components/ui/ListItem';
import { useData } from '@/contexts/DataContext';
import { useOverlays } from '@/contexts/OverlayContext';
import type { ShowJoke } from '@/hooks/useShowEntries';
import { useWrite } from '@/hooks/useWrite';
import { copySetListToShow, matchesJokeIds } from '@/lib/shows/entries';
import { getSetListLabel } from '@/lib/shows/labels';
import type { Show } from '@/lib/shows/schema';

interface Props {
  show: Show;
  entries: ShowJoke[];
  onChooseSetList: () => void;
}

/** The running order of a show, under the name of its set list. */
export function ShowJokes({ show, entries, onChooseSetList }: Props): ReactNode {
  const write = useWrite();
  const { showDialog } = useOverlays();
  const setList = useData((data) => data.setLists.byId.get(show.setListId ?? ''));
  const label = useData((data) => getSetListLabel(show, data.setLists));
  const [peekJokeId, setPeekJokeId] = useState<string | null>(null);

  function confirmReplacement(): void {
    showDialog({
      title: 'Replace this show’s jokes?',
      message: `The show will list the jokes that are in “${label}” now. This can’t be undone.`,
      actions: [
        {
          label: 'Replace',
          variant: 'primary',
          onPress: () => write((transaction) => copySetListToShow(transaction, show.id)),
        },
        { label: 'Cancel' },
      ],
    });
  }

  return (
    <Field label={label}>
      {entries.map((entry, index) => (
        <CompactJokeRow
          key={entry.jokeId}
          testID="show-entry"
          joke={entry}
          rowNumber={index + 1}
          onPress={entry.status && (() => setPeekJokeId(entry.jokeId))}
        />
      ))}
      {setList && entries.length === 0 && (
        <AppText color="onSurfaceVariant">No jokes in this show.</AppText>
      )}
      {!setList && entries.length === 0 && (
        <Card>
          <ListItem
            icon="format-list-numbered"
            label="Choose a set list"
            description="Its jokes appear here and on the timer."
            onPress={onChooseSetList}
          />
        </Card>
      )}
      {setList && !matchesJokeIds(entries, setList.jokeIds) && (
        <Card>
          <ListItem
            icon="sync"
            label="Use current set list"
            description="The set list has changed since this show."
            onPress={confirmReplacement}
          />
        </Card>
      )}
      <JokePeek jokeId={peekJokeId} onClose={() => setPeekJokeId(null)} />
    </Field>
  );
}
