import type { FileService } from './files';

export interface SegmentOptions {
  /** An ADTS stream is playable up to its last whole frame. An .m4a needs a clean stop. */
  container: 'adts' | 'm4a';
  allowsBackground: boolean;
}

export type SegmentEvent =
  /** Sent about 10 times a second. `durationMs` excludes suspensions; `levelDb` is in dBFS. */
  | { type: 'sample'; durationMs: number; levelDb: number }
  /** The system took the microphone. The segment stays open, and may send `continued`. */
  | { type: 'suspended' }
  | { type: 'continued' }
  /** The system took the microphone, and this segment cannot record again. */
  | { type: 'aborted' }
  /** The user pressed Stop in the system's recording notification. */
  | { type: 'stoppedByUser' };

/** One native recorder, writing one file of mono AAC. */
export interface Segment {
  /** Relative to the documents directory. */
  fileUri: string;
  /** Throws if the microphone does not start. */
  start(listener: (event: SegmentEvent) => void): void;
  /** Closes the file and frees the recorder. Sends no further events, and never rejects. */
  stop(): Promise<void>;
}

export type PlayerEvent =
  | { type: 'loaded'; durationSec: number }
  | { type: 'progress'; positionSec: number; isPlaying: boolean }
  | { type: 'finished' }
  | { type: 'failed' };

export interface Player {
  play(): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  /** Stops playback and frees the player. Sends no further events. */
  release(): void;
}

export interface AudioService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  /** Claims the audio session for recording. On Android the promise may never settle. */
  prepareSegment(options: SegmentOptions): Promise<Segment>;
  /** Returns the audio session to other apps after the last segment. Never rejects. */
  endRecordingSession(): Promise<void>;
  /** `listener` receives `loaded` or `failed` first, and never during this call. */
  createPlayer(fileUri: string, listener: (event: PlayerEvent) => void): Player;
}

export interface AudioServices {
  audio: AudioService;
  files: FileService;
}
