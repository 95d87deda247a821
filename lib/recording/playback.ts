import { createStore } from 'zustand/vanilla';

import { clamp } from '@/lib/clamp';
import type { Services } from '@/lib/services';
import type { Player, PlayerEvent } from '@/lib/services/audio';
import type { ReadonlyStore } from '@/lib/store/readonlyStore';

import type { Recording } from './types';

export const SKIP_SEC = 10;

const RATES = [1, 1.5, 2];
const KEEP_AWAKE_TAG = 'playback';

/** One recording's part of the playback state. */
export interface TrackState {
  positionSec: number;
  isPlaying: boolean;
  hasFailed: boolean;
}

const INITIAL_TRACK: TrackState = { positionSec: 0, isPlaying: false, hasFailed: false };

export interface PlaybackState {
  /** By recording id. A recording that has not been played has no entry. */
  tracks: Readonly<Record<string, TrackState>>;
  rate: number;
}

/** Plays one recording at a time, and remembers the position in each. */
export interface Playback {
  state: ReadonlyStore<PlaybackState>;
  play(recording: Recording): void;
  pause(): void;
  seekTo(recording: Recording, positionSec: number): void;
  skipBy(recording: Recording, deltaSec: number): void;
  cycleRate(): void;
  /** Frees the player. The next `play` creates another. */
  release(): void;
}

interface ActivePlayer {
  recording: Recording;
  player: Player;
  isLoaded: boolean;
  /** Until its commands complete, a player still reports the state from before them. */
  pendingCommandCount: number;
}

export function createPlayback({
  audio,
  keepAwake,
}: Pick<Services, 'audio' | 'keepAwake'>): Playback {
  const state = createStore<PlaybackState>(() => ({ tracks: {}, rate: 1 }));
  let active: ActivePlayer | null = null;

  function getTrack({ id }: Recording): TrackState {
    return state.getState().tracks[id] ?? INITIAL_TRACK;
  }

  function updateTrack(recording: Recording, fields: Partial<TrackState>): void {
    const previous = getTrack(recording);
    const track = { ...previous, ...fields };
    // Playback pauses when the screen locks, which would be in the middle of most sets.
    if (track.isPlaying && !previous.isPlaying) keepAwake.activate(KEEP_AWAKE_TAG);
    if (!track.isPlaying && previous.isPlaying) keepAwake.deactivate(KEEP_AWAKE_TAG);
    state.setState(({ tracks }) => ({ tracks: { ...tracks, [recording.id]: track } }));
  }

  function release(): void {
    if (!active) return;
    updateTrack(active.recording, { isPlaying: false });
    active.player.release();
    active = null;
  }

  function markFailed(recording: Recording): void {
    release();
    updateTrack(recording, { isPlaying: false, hasFailed: true });
  }

  /** Moves the player to its track's position, and starts it if the track is playing. */
  async function synchronizePlayer(target: ActivePlayer): Promise<void> {
    if (!target.isLoaded) return;
    target.pendingCommandCount++;
    try {
      await target.player.seekTo(getTrack(target.recording).positionSec);
      if (target !== active || !getTrack(target.recording).isPlaying) return;
      target.player.setRate(state.getState().rate);
      await target.player.play();
    } catch {
      if (target === active) markFailed(target.recording);
    } finally {
      target.pendingCommandCount--;
    }
  }

  function handleEvent(event: PlayerEvent): void {
    if (!active) return;
    switch (event.type) {
      case 'loaded':
        active.isLoaded = true;
        return void synchronizePlayer(active);
      case 'progress':
        if (active.pendingCommandCount > 0) return;
        return updateTrack(active.recording, {
          positionSec: event.positionSec,
          isPlaying: event.isPlaying,
        });
      case 'finished':
        updateTrack(active.recording, { positionSec: 0 });
        return release();
      case 'failed':
        return markFailed(active.recording);
    }
  }

  function play(recording: Recording): void {
    if (active?.recording.id !== recording.id) release();
    updateTrack(recording, { isPlaying: true, hasFailed: false });
    if (active) return void synchronizePlayer(active);
    try {
      const player = audio.createPlayer(recording.fileUri, handleEvent);
      active = { recording, player, isLoaded: false, pendingCommandCount: 0 };
    } catch {
      markFailed(recording);
    }
  }

  function pause(): void {
    if (!active) return;
    updateTrack(active.recording, { isPlaying: false });
    active.player.pause();
  }

  function seekTo(recording: Recording, positionSec: number): void {
    updateTrack(recording, {
      positionSec: clamp(positionSec, 0, recording.durationSec),
    });
    if (active?.recording.id === recording.id) void synchronizePlayer(active);
  }

  function cycleRate(): void {
    const rate = RATES.find((candidate) => candidate > state.getState().rate) ?? 1;
    state.setState({ rate });
    active?.player.setRate(rate);
  }

  return {
    state,
    play,
    pause,
    seekTo,
    skipBy: (recording, deltaSec) => seekTo(recording, getTrack(recording).positionSec + deltaSec),
    cycleRate,
    release,
  };
}
