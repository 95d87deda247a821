import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { REFUSAL_MESSAGES } from '@/lib/recording/messages';
import type { Refusal } from '@/lib/recording/types';

const TITLES: Record<Refusal, string> = {
  permission: 'Tightset can’t hear you',
  storage: 'No room for this set',
  failure: 'Couldn’t start recording',
};

interface Props {
  access: Refusal | 'asking';
  showId: string;
  onRetry: () => void;
}

/** Says why the recorder is not ready, and offers the remedy beside the timer. */
export function AccessNotice({ access, showId, onRetry }: Props): ReactNode {
  const { audio } = useServices();

  if (access === 'asking') {
    return (
      <EmptyState
        illustration="stage"
        title="Allow the microphone"
        message="Tightset needs it to record your set. Recordings stay on this phone."
      />
    );
  }

  const openTimer: ButtonProps = {
    label: 'Timer',
    icon: 'timer-outline',
    variant: 'tonal',
    onPress: () => router.replace(`/shows/${showId}/timer`),
  };
  const remedy: ButtonProps =
    access === 'permission'
      ? { label: 'Settings', icon: 'cog-outline', onPress: audio.openSettings }
      : { label: 'Retry', icon: 'refresh', onPress: onRetry };

  return (
    <>
      <EmptyState
        illustration="droppedMicrophone"
        title={TITLES[access]}
        message={REFUSAL_MESSAGES[access]}
      />
      <ActionBar actions={[openTimer, remedy]} />
    </>
  );
}
