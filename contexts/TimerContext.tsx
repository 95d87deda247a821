import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createTimer, type Timer } from '@/lib/timer/timer';

import { createRequiredContext } from './createRequiredContext';
import { useDataStore } from './DataContext';
import { useServices } from './ServicesContext';

const [TimerContext, useTimer] = createRequiredContext<Timer>('TimerContext');

export { useTimer };

/** Holds the app's one timer, which outlives the screen that displays it. */
export function TimerProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const store = useDataStore();
  const [timer] = useState(() => createTimer(services, store));
  useEffect(() => timer.connect(), [timer]);
  return <TimerContext value={timer}>{children}</TimerContext>;
}
