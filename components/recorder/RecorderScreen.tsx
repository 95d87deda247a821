import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useData } from '@/contexts/DataContext';
import { useRecorder } from '@/contexts/RecorderContext';
import { goBack } from '@/hooks/useLeaveGuard';
import { useMicrophoneAccess } from '@/hooks/useMicrophoneAccess';
import { useRecorderExit } from '@/hooks/useRecorderExit';
import { SPACING } from '@/lib/design/scales';
import { joinDetails } from '@/lib/format/text';
import { SAVE_FAILED_MESSAGE, SAVE_FAILED_TITLE } from '@/lib/recording/messages';
import type { RecorderStatus } from '@/lib/recording/recorderTypes';
import type { SaveResult } from '@/lib/recording/types';
import type { Show } from '@/lib/shows/schema';

import { AccessNotice } from './AccessNotice';
import { RecorderControls } from './RecorderControls';
import { RecorderDisplay } from './RecorderDisplay';

function getDisplayedStatus(
  status: RecorderStatus,
  screenOutcome: SaveResult['outcome'] | null,
): RecorderStatus {
  // An earlier screen's failure is offered in Show Detail, and must not block a new recording.
  if (screenOutcome === null) return status === 'failed' ? 'idle' : status;
  // After any other outcome the screen is closing, and would flash its ready state.
  return screenOutcome === 'failed' ? status : 'saving';
}

export function RecorderScreen({ show }: { show: Show }): ReactNode {
  const recorder = useRecorder();
  const recorderStatus = useStore(recorder.state, (state) => state.status);
  const venueName = useData((data) => data.venues.byId.get(show.venueId)?.name);
  const setListName = useData((data) => data.setLists.byId.get(show.setListId ?? '')?.name);
  const [access, setAccess] = useMicrophoneAccess();
  const status = getDisplayedStatus(recorderStatus, useRecorderExit(show.id));

  async function startRecording(): Promise<void> {
    setAccess(await recorder.start(show.id));
  }

  function renderContent(): ReactNode {
    if (status === 'failed') {
      return (
        <>
          <EmptyState
            illustration="droppedMicrophone"
            title={SAVE_FAILED_TITLE}
            message={SAVE_FAILED_MESSAGE}
          />
          <ActionBar
            actions={[
              { label: 'Not now', variant: 'tonal', onPress: goBack },
              { label: 'Retry', icon: 'refresh', onPress: () => recorder.retrySave(show.id) },
            ]}
          />
        </>
      );
    }
    if (status === 'idle' && access !== null) {
      return <AccessNotice access={access} showId={show.id} onRetry={startRecording} />;
    }
    return (
      <>
        <RecorderDisplay status={status} />
        <RecorderControls status={status} onStart={startRecording} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Recorder" exit="Close" />
      <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.subtitle}>
        {joinDetails(venueName, setListName)}
      </AppText>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexShrink: 0, paddingHorizontal: SPACING.gutter },
});
