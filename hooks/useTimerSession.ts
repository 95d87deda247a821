import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePreference } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTimer } from '@/contexts/TimerContext';
import { setShowActual } from '@/lib/shows/repository';
import type { Show } from '@/lib/shows/schema';
import { getSlotPhase, type SlotPhase } from '@/lib/timer/slot';
import type { TimerStatus } from '@/lib/timer/timer';

import { useLeaveGuard } from './useLeaveGuard';
import { useTimerRecording, type TimerRecording } from './useTimerRecording';
import { useWrite } from './useWrite';

const KEEP_AWAKE_TAG = 'timer';
const PULSE_COUNTS: Record<SlotPhase, number> = { normal: 0, lastMinute: 1, over: 3 };

export interface TimerSession {
  status: TimerStatus;
  phase: SlotPhase;
  recording: TimerRecording;
  start(): void;
  pause(): void;
  resume(): void;
  stop(): void;
  keepGoing(): void;
  save(): void;
  discard(): void;
}

function useWarningVibration(slotSec: number | null): void {
  const timer = useTimer();
  const { haptics } = useServices();
  const isEnabled = usePreference('timerVibrates');

  useEffect(() => {
    if (!isEnabled) return;
    return timer.state.subscribe((state, previous) => {
      const phase = getSlotPhase(state.elapsedSec, slotSec);
      const hasAdvanced = state.elapsedSec > previous.elapsedSec;
      if (hasAdvanced && phase !== getSlotPhase(previous.elapsedSec, slotSec))
        haptics.vibrate(PULSE_COUNTS[phase]);
    });
  }, [timer, haptics, isEnabled, slotSec]);
}

/** Runs the timer screen of `show`. It renders again when the status or the phase changes, not on a tick. */
export function useTimerSession(show: Show): TimerSession {
  const timer = useTimer();
  const { keepAwake, haptics } = useServices();
  const write = useWrite();
  const recording = useTimerRecording(show.id);
  const status = useStore(timer.state, (state) => state.status);
  const phase = useStore(timer.state, (state) =>
    state.status === 'idle' ? 'normal' : getSlotPhase(state.elapsedSec, show.slotSec),
  );
  const guard = useLeaveGuard(status !== 'idle', timer.stop);
  useWarningVibration(show.slotSec);

  useEffect(() => {
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [keepAwake]);

  function closeTimer(): void {
    guard.leave(() => {
      router.dismissTo(`/shows/${show.id}`);
      timer.reset();
    });
  }

  return {
    status,
    phase,
    recording,
    start() {
      if (guard.hasLeft() || timer.state.getState().status !== 'idle') return;
      timer.start(show.id);
      haptics.play('impact');
      recording.record();
    },
    pause() {
      timer.pause();
      if (timer.state.getState().status === 'paused') recording.pause();
    },
    resume() {
      timer.resume();
      recording.record();
    },
    stop: timer.stop,
    keepGoing: timer.keepGoing,
    save() {
      if (guard.hasLeft()) return;
      recording.save();
      const { elapsedSec } = timer.state.getState();
      write((transaction) => setShowActual(transaction, show.id, elapsedSec), closeTimer);
    },
    discard() {
      recording.save();
      closeTimer();
    },
  };
}
