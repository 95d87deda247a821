import type { Player, PlayerEvent } from '@/lib/services/audio';

const PROGRESS_INTERVAL_MS = 250;

export interface FakePlayer extends Player {
  fileUri: string;
  isPlaying: boolean;
  isReleased: boolean;
  positionSec: number;
  rate: number;
}

/** Returns the duration in the movie header of a complete .m4a, or null for any other file. */
export function readM4aDurationSec(bytes: Uint8Array): number | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  while (offset + 8 <= bytes.length) {
    const size = view.getUint32(offset);
    if (size < 8 || offset + size > bytes.length) return null;
    if (String.fromCharCode(...bytes.subarray(offset + 4, offset + 8)) === 'moov') {
      return view.getUint32(offset + 32) / view.getUint32(offset + 28);
    }
    offset += size;
  }
  return null;
}

/** Plays as time passes. It fails to load if `durationSec` is null. */
export function createFakePlayer(
  fileUri: string,
  durationSec: number | null,
  listener: (event: PlayerEvent) => void,
): FakePlayer {
  let timer: ReturnType<typeof setInterval> | undefined;

  function emit(event: PlayerEvent): void {
    if (!player.isReleased) listener(event);
  }

  function emitProgress(): void {
    emit({ type: 'progress', positionSec: player.positionSec, isPlaying: player.isPlaying });
  }

  function advance(): void {
    player.positionSec += (PROGRESS_INTERVAL_MS / 1000) * player.rate;
    if (player.positionSec < (durationSec ?? 0)) return emitProgress();
    clearInterval(timer);
    player.isPlaying = false;
    emit({ type: 'finished' });
  }

  const player: FakePlayer = {
    fileUri,
    isPlaying: false,
    isReleased: false,
    positionSec: 0,
    rate: 1,
    async play() {
      if (player.isPlaying || player.isReleased) return;
      player.isPlaying = true;
      timer = setInterval(advance, PROGRESS_INTERVAL_MS);
    },
    pause() {
      clearInterval(timer);
      player.isPlaying = false;
      emitProgress();
    },
    async seekTo(positionSec) {
      player.positionSec = positionSec;
    },
    setRate: (rate) => void (player.rate = rate),
    release() {
      player.isReleased = true;
      player.pause();
    },
  };
  void Promise.resolve().then(() =>
    emit(durationSec === null ? { type: 'failed' } : { type: 'loaded', durationSec }),
  );
  return player;
}
