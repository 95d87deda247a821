import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { usePreference, usePreferenceStore } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { readCrashReports } from '@/lib/crashReports/crashLog';
import { createWriteFailureDialog } from '@/lib/overlays/retryDialog';

import { useTasks } from './useTasks';

export interface CrashReports {
  isEnabled: boolean;
  /** The log as it was when the screen last gained focus. */
  reports: string[];
  /** Turning it off erases the log. */
  setEnabled(isEnabled: boolean): void;
}

export function useCrashReports(): CrashReports {
  const { crashLogFile } = useServices();
  const preferenceStore = usePreferenceStore();
  const { runTask } = useTasks<'save'>();
  const [reports, setReports] = useState<string[]>([]);

  useFocusEffect(useCallback(() => setReports(readCrashReports(crashLogFile)), [crashLogFile]));

  async function saveOptIn(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      crashLogFile.delete();
      setReports([]);
    }
    await preferenceStore.save('crashReportsOn', isEnabled);
  }

  return {
    isEnabled: usePreference('crashReportsOn'),
    reports,
    setEnabled: (isEnabled) =>
      runTask('save', () => saveOptIn(isEnabled), createWriteFailureDialog),
  };
}
