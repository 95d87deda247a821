import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createRecorder } from '@/lib/recording/recorder';
import type { Recorder } from '@/lib/recording/recorderTypes';

import { createRequiredContext } from './createRequiredContext';
import { useDataStore } from './DataContext';
import { useServices } from './ServicesContext';

const [RecorderContext, useRecorder] = createRequiredContext<Recorder>('RecorderContext');

export { useRecorder };

/** Holds the app's one recorder, which outlives the screens that display it. */
export function RecorderProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const store = useDataStore();
  const recorder = useMemo(() => createRecorder(services, store), [services, store]);

  // Android can unmount the app and keep its process. The next mount then recovers the recording,
  // so this recorder must no longer be writing to it.
  useEffect(() => recorder.release, [recorder]);

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}
