import type { PlayerEvent } from '@/lib/services/audio';

import { createFakeFiles } from './files';
import { createFakeMicrophone } from './microphone';
import { createFakePlayer, readM4aDurationSec, type FakePlayer } from './player';

export function createFakeAudioServices() {
  const files = createFakeFiles();
  const players: FakePlayer[] = [];
  const audio = Object.assign(createFakeMicrophone(files), {
    /** Every player created so far, released or not. */
    players,
    /** What a player makes of a file. Null fails the load. */
    readDurationSec: (fileUri: string) =>
      files.getSizeBytes(fileUri) === null ? null : readM4aDurationSec(files.getBytes(fileUri)),
    createPlayer(fileUri: string, listener: (event: PlayerEvent) => void) {
      const player = createFakePlayer(fileUri, audio.readDurationSec(fileUri), listener);
      players.push(player);
      return player;
    },
  });
  return { audio, files };
}
