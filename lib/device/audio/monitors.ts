// expo-audio sends no interruption event, so each platform's monitor infers one.

import { createAudioPlayer, type AudioRecorder, type RecorderState } from 'expo-audio';
import { AppState } from 'react-native';

import type { SegmentEvent } from '@/lib/services/audio';

import { releaseNativePlayer } from './player';

const POLL_INTERVAL_MS = 100;
const BACKGROUND_POLL_INTERVAL_MS = 1000;
const SILENCE_DB = -160;

/** Reports on a started recorder. Returns a function that ends the monitoring. */
export type Monitor = (
  recorder: AudioRecorder,
  listener: (event: SegmentEvent) => void,
) => () => void;

function createSample(status: RecorderState): SegmentEvent {
  return {
    type: 'sample',
    durationMs: status.durationMillis,
    levelDb: status.metering ?? SILENCE_DB,
  };
}

/**
 * An interruption, an encoder error or a media services reset clears one of two flags: that of
 * AVAudioRecorder or that of expo-audio. The segment must then be stopped, or expo-audio restarts
 * it after the interruption, which can overwrite its file.
 */
export const monitorIosRecorder: Monitor = (recorder, listener) => {
  const timer = setInterval(() => {
    const status = recorder.getStatus();
    if (status.isRecording && recorder.isRecording) return listener(createSample(status));
    clearInterval(timer);
    listener({ type: 'aborted' });
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};

/**
 * MediaRecorder takes no audio focus and records a call as silence. A looping silent player does
 * take focus, and expo-audio pauses and restarts that player as focus is lost and regained. The
 * recorder follows with pause(), since stop() would end the foreground service, which cannot be
 * started again from the background.
 */
export const monitorAndroidRecorder: Monitor = (recorder, listener) => {
  const focusPlayer = createAudioPlayer(require('./silence.wav'), {
    updateInterval: BACKGROUND_POLL_INTERVAL_MS,
  });
  let focus: 'requested' | 'held' | 'lost' = 'requested';
  let isPausedForFocus = false;
  let wasRecording = true;

  function followFocus(): void {
    if (focus === 'lost' && recorder.isRecording) {
      recorder.pause();
      isPausedForFocus = true;
    } else if (focus === 'held' && isPausedForFocus) {
      isPausedForFocus = false;
      if (!recorder.isRecording) recorder.record();
    }
  }

  function poll(): void {
    try {
      followFocus();
    } catch {
      return listener({ type: 'aborted' });
    }
    // Without background recording, expo-audio also pauses and resumes the recorder by itself.
    const status = recorder.getStatus();
    if (status.isRecording !== wasRecording) {
      wasRecording = status.isRecording;
      listener({ type: status.isRecording ? 'continued' : 'suspended' });
    }
    if (status.isRecording) listener(createSample(status));
  }

  const timer = setInterval(poll, POLL_INTERVAL_MS);
  const subscriptions = [
    focusPlayer.addListener('playbackStatusUpdate', ({ playing, playbackState }) => {
      if (playing) focus = 'held';
      // A player that is loading or has failed is not playing either.
      else if (focus === 'held' && playbackState === 'ready') focus = 'lost';
      // Timers stop in the background, but native events still arrive.
      if (AppState.currentState !== 'active') poll();
    }),
    recorder.addListener('recordingStatusUpdate', () => {
      // The notification's Stop action resets the recorder. An encoder error does not.
      listener({ type: recorder.getStatus().canRecord ? 'aborted' : 'stoppedByUser' });
    }),
  ];
  focusPlayer.loop = true;
  focusPlayer.play();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    releaseNativePlayer(focusPlayer);
  };
};
