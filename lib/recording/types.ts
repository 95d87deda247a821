export interface Recording {
  id: string;
  showId: string;
  /** Relative to the documents directory, whose absolute path changes across iOS updates. */
  fileUri: string;
  durationSec: number;
  sizeBytes: number;
  createdAt: string;
}
