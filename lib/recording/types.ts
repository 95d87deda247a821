export interface Recording {
  id: string;
  showId: string;
  /** Relative to the documents directory, whose absolute path changes across iOS updates. */
  fileUri: string;
  durationSec: number;
  sizeBytes: number;
  createdAt: string;
}

/** Why recording did not start or resume. */
export type Refusal = 'permission' | 'storage' | 'failure';

/** A pending recording whose capture has ended. */
export interface SaveJob {
  id: string;
  showId: string;
  /** What ended the capture. `recovery` means that the process ended first. */
  cause: 'user' | 'lowStorage' | 'recovery';
  /** What the recorder's clock read, or null after a recovery. */
  elapsedSec: number | null;
}

export interface SaveResult extends SaveJob {
  /** After `failed` the audio is still on disk, and a retry or the next launch saves it. */
  outcome: 'saved' | 'empty' | 'failed';
  /** The length of the saved audio, read from its files. */
  durationSec: number;
  /** Files that could not be converted, each of which is listed as a recording of its own. */
  unconvertedCount: number;
}
