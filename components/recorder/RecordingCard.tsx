import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useData } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useRecordingCleanup } from '@/hooks/useRecordingCleanup';
import { useWrite } from '@/hooks/useWrite';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { formatFileSize, formatRecordingTime } from '@/lib/recording/labels';
import type { Playback } from '@/lib/recording/playback';
import { deleteRecording } from '@/lib/recording/repository';
import type { Recording } from '@/lib/recording/types';

import { PlaybackControls } from './PlaybackControls';
import { Scrubber } from './Scrubber';

interface Props {
  recording: Recording;
  playback: Playback;
}

export function RecordingCard({ recording, playback }: Props): ReactNode {
  const { files } = useServices();
  const deleteRecordingFiles = useRecordingCleanup();
  const write = useWrite();
  const confirmDelete = useConfirmDelete();
  const show = useData((data) => data.shows.byId.get(recording.showId));
  const hasFailed = useStore(playback.state, ({ tracks }) => tracks[recording.id]?.hasFailed);
  const isMissing = useMemo(
    () => files.getSizeBytes(recording.fileUri) === null,
    [files, recording],
  );
  const length = formatDuration(recording.durationSec);

  function handleDelete(): void {
    playback.release();
    confirmDelete('Delete this recording?', `${length} of audio will be gone for good.`, () =>
      write((transaction) => deleteRecording(transaction, recording.id), deleteRecordingFiles),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyBold" style={styles.text}>
          {show && formatRecordingTime(recording, show)}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {isMissing ? length : formatFileSize(recording.sizeBytes)}
        </AppText>
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="onSurfaceVariant"
          label="Delete recording"
          onPress={handleDelete}
        />
      </View>
      {isMissing ? (
        <View style={styles.missing}>
          <Icon name="file-question-outline" color="onSurfaceVariant" size={20} />
          <AppText color="onSurfaceVariant" style={styles.text}>
            Audio file not on this phone
          </AppText>
        </View>
      ) : (
        <>
          <Scrubber recording={recording} playback={playback} />
          {hasFailed && <ErrorText>This recording couldn’t be played.</ErrorText>}
          <PlaybackControls recording={recording} playback={playback} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.md },
  missing: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
});
