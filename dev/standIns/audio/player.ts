import type { Player, PlayerEvent } from '@/lib/services/audio';

/** Plays through an audio element in the document, where a browser test can inspect it. */
export function createPreviewPlayer(
  contents: Promise<Blob>,
  listener: (event: PlayerEvent) => void,
): Player {
  const element = document.body.appendChild(new Audio());

  function emit(event: PlayerEvent): void {
    if (element.isConnected) listener(event);
  }

  element.onloadedmetadata = () => emit({ type: 'loaded', durationSec: element.duration });
  element.ontimeupdate = () =>
    emit({ type: 'progress', positionSec: element.currentTime, isPlaying: !element.paused });
  element.onended = () => emit({ type: 'finished' });
  element.onerror = () => emit({ type: 'failed' });
  void contents.then((blob) => (element.src = URL.createObjectURL(blob)));

  return {
    // A pause() that overtakes play() rejects it. Real failures reach onerror.
    play: () => element.play().catch(() => undefined),
    pause: () => element.pause(),
    seekTo: async (positionSec) => void (element.currentTime = positionSec),
    setRate: (rate) => void (element.playbackRate = rate),
    release() {
      element.pause();
      element.remove();
      URL.revokeObjectURL(element.src);
    },
  };
}
