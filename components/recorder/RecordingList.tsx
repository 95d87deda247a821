import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { useData } from '@/contexts/DataContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { useAnnounceSaveResult } from '@/hooks/useAnnounceSaveResult';
import { usePlayback } from '@/hooks/usePlayback';
import { SPACING } from '@/lib/design/scales';
import { SAVE_FAILED_MESSAGE, SAVE_FAILED_TITLE, STATUS_LABELS } from '@/lib/recording/messages';

import { RecordingCard } from './RecordingCard';
import { SaveProgress } from './SaveProgress';

function SavingCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="title">{STATUS_LABELS.saving}</AppText>
      <SaveProgress />
    </Card>
  );
}

function UnsavedCard({ showId }: { showId: string }): ReactNode {
  const recorder = useRecorder();
  const announceSaveResult = useAnnounceSaveResult();
  return (
    <Card style={styles.card}>
      <AppText variant="title">{SAVE_FAILED_TITLE}</AppText>
      <AppText variant="small" color="onSurfaceVariant">
        {SAVE_FAILED_MESSAGE}
      </AppText>
      <Button
        label="Save recording"
        variant="tonal"
        onPress={() => recorder.retrySave(showId).then(announceSaveResult)}
      />
    </Card>
  );
}

function EmptyCard(): ReactNode {
  return (
    <Card style={[styles.card, styles.emptyCard]}>
      <Icon name="waveform" color="onSurfaceVariant" />
      <AppText color="onSurfaceVariant" style={styles.emptyText}>
        No recordings yet. Tap Record before you go up.
      </AppText>
    </Card>
  );
}

/** The "Recordings" section of Show Detail. */
export function RecordingList({ showId }: { showId: string }): ReactNode {
  const playback = usePlayback();
  const recordings = useData((data) => data.recordings.rows).filter((row) => row.showId === showId);
  const { state } = useRecorder();
  const isSaving = useStore(
    state,
    (current) => current.status === 'saving' && current.showId === showId,
  );
  const hasUnsaved = useStore(state, ({ unsavedJobs }) =>
    unsavedJobs.some((job) => job.showId === showId),
  );

  return (
    <Field label="Recordings">
      {recordings.map((recording) => (
        <RecordingCard key={recording.id} recording={recording} playback={playback} />
      ))}
      {isSaving && <SavingCard />}
      {!isSaving && hasUnsaved && <UnsavedCard showId={showId} />}
      {!isSaving && !hasUnsaved && recordings.length === 0 && <EmptyCard />}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  emptyCard: { alignItems: 'center', flexDirection: 'row' },
  emptyText: { flex: 1 },
});
