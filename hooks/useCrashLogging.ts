import { useCallback, useEffect } from 'react';

import { usePreferenceStore } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { appendCrashReport } from '@/lib/crashReports/crashLog';

/** Logs uncaught errors while the user has opted in. Returns the same logger for caught ones. */
export function useCrashLogging(): (error: unknown) => void {
  const { clock, crashLogFile, subscribeToUncaughtErrors } = useServices();
  const preferenceStore = usePreferenceStore();

  const logError = useCallback(
    (error: unknown) => {
      if (!preferenceStore.getState().crashReportsOn) return;
      appendCrashReport(crashLogFile, error, clock.getWallMs());
    },
    [clock, crashLogFile, preferenceStore],
  );
  useEffect(() => subscribeToUncaughtErrors(logError), [subscribeToUncaughtErrors, logError]);

  return logError;
}
