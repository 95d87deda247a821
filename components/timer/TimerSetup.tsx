import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DurationSheet } from '@/components/ui/DurationSheet';
import { ListItem } from '@/components/ui/ListItem';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreference } from '@/contexts/PreferencesContext';
import { useSavePreference } from '@/hooks/useWrite';
import { formatDuration } from '@/lib/format/duration';
import { setShowSlot } from '@/lib/shows/repository';
import type { Show } from '@/lib/shows/schema';

/** The options that are offered before Start. */
export function TimerSetup({ show }: { show: Show }): ReactNode {
  const savePreference = useSavePreference();
  const recordsAudio = usePreference('timerRecordsAudio');
  const vibrates = usePreference('timerVibrates');
  const [isEditingSlot, setIsEditingSlot] = useState(false);
  const slot = show.slotSec ? formatDuration(show.slotSec) : 'None';

  return (
    <Card>
      <ListItem
        icon="timer-sand"
        label="Slot"
        aria-label={`Slot, ${slot}`}
        description={show.slotSec ? undefined : 'Set one for amber and red warnings'}
        onPress={() => setIsEditingSlot(true)}
        trailing={
          <AppText variant="bodyBold" color="primary">
            {slot}
          </AppText>
        }
      />
      <SwitchRow
        icon="microphone"
        label="Record audio"
        value={recordsAudio}
        onChange={(value) => savePreference('timerRecordsAudio', value)}
      />
      <SwitchRow
        icon="vibrate"
        label="Vibrate at warnings"
        description={
          Platform.OS === 'ios' && recordsAudio
            ? 'iPhone doesn’t vibrate while recording'
            : undefined
        }
        value={vibrates}
        onChange={(value) => savePreference('timerVibrates', value)}
      />
      {isEditingSlot && (
        <DurationSheet
          hasPresets
          title="How long is the slot?"
          label="Slot"
          initialSec={show.slotSec}
          onClose={() => setIsEditingSlot(false)}
          writeDuration={(transaction, slotSec) => setShowSlot(transaction, show.id, slotSec)}
        />
      )}
    </Card>
  );
}
