import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useData } from '@/contexts/DataContext';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { NO_TIME_LABEL } from '@/lib/jokes/labels';

import { StatusChip } from './StatusChip';

interface Props {
  /** The sheet is closed while this is null. */
  jokeId: string | null;
  onClose: () => void;
}

/** A read-only view of one joke. */
export function JokePeek({ jokeId, onClose }: Props): ReactNode {
  const joke = useData((data) => (jokeId === null ? undefined : data.jokes.byId.get(jokeId)));
  if (!joke) return null;

  const openEditor = (): void => {
    onClose();
    router.navigate(`/jokes/${joke.id}`);
  };

  return (
    <Sheet
      title={joke.title}
      onClose={onClose}
      actions={[{ label: 'Edit', icon: 'pencil-outline', onPress: openEditor }]}
    >
      <View style={styles.facts}>
        <AppText variant="time">{formatDuration(joke.durationSec)}</AppText>
        <StatusChip status={joke.status} />
        {joke.durationSec === 0 && (
          <AppText variant="small" color="onSurfaceVariant">
            {NO_TIME_LABEL}
          </AppText>
        )}
      </View>
      <Card style={styles.notes}>
        <AppText selectable color={joke.notes ? 'onSurface' : 'onSurfaceVariant'}>
          {joke.notes || 'No notes yet.'}
        </AppText>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  notes: { padding: SPACING.lg },
});
