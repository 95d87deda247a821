import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { findRefusal } from '@/lib/recording/availability';
import type { Refusal } from '@/lib/recording/types';

/** `asking` while the system's prompt is open, and null if nothing is known to prevent recording. */
export type MicrophoneAccess = Refusal | 'asking' | null;

/** Asks for the microphone once it `isNeeded`, and checks again on each return to the app. */
export function useMicrophoneAccess(
  isNeeded = true,
): [MicrophoneAccess, (refusal: Refusal | null) => void] {
  const services = useServices();
  const [access, setAccess] = useState<MicrophoneAccess>(null);

  useEffect(() => {
    async function requestAccess(): Promise<void> {
      const refusal = await findRefusal(services, { shouldPrompt: false });
      if (refusal === 'permission') setAccess('asking');
      setAccess(await findRefusal(services, { shouldPrompt: true }));
    }

    if (!isNeeded) return;
    void requestAccess();
    return services.lifecycle.subscribe((isActive) => {
      if (isActive) void findRefusal(services, { shouldPrompt: false }).then(setAccess);
    });
  }, [services, isNeeded]);

  return [access, setAccess];
}
