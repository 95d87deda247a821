import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TimerScreen } from '@/components/timer/TimerScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useData } from '@/contexts/DataContext';
import { useTimer } from '@/contexts/TimerContext';

export default function TimerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const show = useData((data) => data.shows.byId.get(id));
  const timedShowId = useStore(useTimer().state, (state) => state.showId);

  if (timedShowId !== null && timedShowId !== id)
    return <Redirect href={`/shows/${timedShowId}/timer`} />;
  return show ? <TimerScreen show={show} /> : <NotFoundScreen noun="show" />;
}
