import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { Player, PlayerEvent } from '@/lib/services/audio';

import { getDocumentFile } from './files';
import type { AudioSession } from './session';

const UPDATE_INTERVAL_MS = 250;

/** On Android only pause() abandons audio focus, and only remove() unregisters the player. */
export function releaseNativePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createDevicePlayer(
  session: AudioSession,
  fileUri: string,
  listener: (event: PlayerEvent) => void,
): Player {
  // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause.
  const player = createAudioPlayer(
    { uri: getDocumentFile(fileUri).uri },
    { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let isLoaded = false;
  let isReleased = false;
  let isPlayRequested = false;
  let hasClaimedSession = false;

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      listener({ type: 'failed' });
    } else if (!isLoaded) {
      isLoaded = status.isLoaded;
      if (isLoaded) listener({ type: 'loaded', durationSec: status.duration });
    } else if (status.didJustFinish) {
      listener({ type: 'finished' });
    } else if (!status.isBuffering) {
      listener({ type: 'progress', positionSec: status.currentTime, isPlaying: status.playing });
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  // A local file can finish loading on the native thread before the listener is attached.
  void Promise.resolve().then(() => {
    if (!isReleased && !isLoaded) handleStatus(player.currentStatus);
  });

  return {
    async play() {
      isPlayRequested = hasClaimedSession = true;
      await session.beginPlayback();
      if (isPlayRequested && !isReleased) player.play();
    },
    pause() {
      isPlayRequested = false;
      player.pause();
    },
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate),
    release() {
      isReleased = true;
      subscription.remove();
      releaseNativePlayer(player);
      if (hasClaimedSession) void session.endPlayback();
    },
  };
}
