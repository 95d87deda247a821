import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RecordingList } from '@/components/recorder/RecordingList';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useShowEntries } from '@/hooks/useShowEntries';
import type { ShowWithVenue } from '@/hooks/useShowWithVenue';
import { SPACING } from '@/lib/design/scales';
import { joinDetails } from '@/lib/format/text';
import { formatLocalDate, formatLocalTime } from '@/lib/shows/localTime';
import { formatLocation } from '@/lib/venues/labels';

import { ShowJokes } from './ShowJokes';
import { ShowTimes } from './ShowTimes';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="onSurfaceVariant" />
      <AppText color="onSurfaceVariant" style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

export function ShowDetail({ show, venue }: ShowWithVenue): ReactNode {
  const entries = useShowEntries(show);
  const location = formatLocation(venue);
  const openEditor = (): void => router.navigate(`/shows/${show.id}/edit`);

  return (
    <Screen>
      <ScreenHeader
        title={venue.name}
        trailing={<IconButton icon="pencil-outline" label="Edit show" onPress={openEditor} />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.lines}>
          <DetailLine
            icon="calendar-blank-outline"
            text={joinDetails(formatLocalDate(show), formatLocalTime(show))}
          />
          {location !== '' && <DetailLine icon="map-marker-outline" text={location} />}
        </View>
        <ShowTimes show={show} entries={entries} />
        <ShowJokes show={show} entries={entries} onChooseSetList={openEditor} />
        <RecordingList showId={show.id} />
        {show.notes.trim() !== '' && (
          <Field label="Notes">
            <Card style={styles.notes}>
              <AppText selectable>{show.notes}</AppText>
            </Card>
          </Field>
        )}
      </ScrollView>
      <ActionBar
        actions={[
          {
            label: 'Record',
            icon: 'microphone',
            variant: 'tonal',
            onPress: () => router.navigate(`/shows/${show.id}/record`),
          },
          {
            label: 'Timer',
            icon: 'timer-outline',
            onPress: () => router.navigate(`/shows/${show.id}/timer`),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.md, paddingHorizontal: SPACING.gutter },
  lines: { gap: SPACING.xs, paddingTop: SPACING.xs },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  lineText: { flex: 1 },
  notes: { padding: SPACING.lg },
});
