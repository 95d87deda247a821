import type { Services } from '@/lib/services';
import type { AudioService, Player } from '@/lib/services/audio';
import type { DataStore } from '@/lib/store/dataStore';

import { withTimeout } from './async';
import { deleteDiscardedFiles } from './discardedFiles';
import { remuxSegments } from './remux/remuxSegments';
import {
  completePendingRecording,
  readPendingRecordings,
  readPendingSegments,
  type PendingRecording,
} from './repository';
import type { Recording, SaveJob, SaveResult } from './types';

const LOAD_TIMEOUT_MS = 10_000;
const DURATION_TOLERANCE_SEC = 1;
/** A file this small that has no whole frame holds only a header, or part of one frame. */
const MAX_EMPTY_FILE_BYTES = 1024;

export interface SaveContext {
  services: Pick<Services, 'audio' | 'files' | 'lifecycle'>;
  store: DataStore;
  /** Once aborted, the save commits nothing and leaves its recording pending. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Returns the duration that the platform's player reads from the file, or null if it cannot. */
async function measureDurationSec(audio: AudioService, fileUri: string): Promise<number | null> {
  let player: Player | undefined;
  const measurement = new Promise<number | null>((resolve) => {
    player = audio.createPlayer(fileUri, (event) =>
      resolve(event.type === 'loaded' ? event.durationSec : null),
    );
  });
  const durationSec = await withTimeout(measurement, LOAD_TIMEOUT_MS).catch(() => null);
  player?.release();
  return durationSec;
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The save was aborted.');
}

/** Writes the .m4a, and returns it followed by every segment whose audio it does not contain. */
async function convertSegments(
  { services: { audio, files, lifecycle }, store, signal, onProgress }: SaveContext,
  pending: PendingRecording,
): Promise<Omit<Recording, 'id'>[]> {
  const getSizeBytes = (fileUri: string): number => files.getSizeBytes(fileUri) ?? 0;
  const segments = readPendingSegments(store.reader, pending.id).filter(
    ({ fileUri }) => getSizeBytes(fileUri) > 0,
  );

  const { durationSec, segmentDurationsSec } = await remuxSegments(files, {
    segmentUris: segments.map(({ fileUri }) => fileUri),
    outputUri: pending.fileUri,
    async onProgress(fraction) {
      onProgress(fraction);
      // Android runs no timers in the background, where there is also no screen to update.
      if (fraction < 1 && lifecycle.isActive()) await new Promise((resolve) => setTimeout(resolve));
      throwIfAborted(signal);
    },
  });
  const measuredSec = durationSec > 0 ? await measureDurationSec(audio, pending.fileUri) : null;
  const isVerified =
    measuredSec !== null && Math.abs(measuredSec - durationSec) <= DURATION_TOLERANCE_SEC;

  const keptFiles = isVerified
    ? [{ fileUri: pending.fileUri, createdAt: pending.createdAt, durationSec }]
    : [];
  for (const segment of segments) {
    const convertedSec = segmentDurationsSec.get(segment.fileUri);
    const isDisposable =
      convertedSec === undefined
        ? getSizeBytes(segment.fileUri) <= MAX_EMPTY_FILE_BYTES
        : isVerified;
    if (isDisposable) continue;
    const segmentSec = convertedSec ?? (await measureDurationSec(audio, segment.fileUri));
    keptFiles.push({ ...segment, durationSec: segmentSec ?? 0 });
  }

  return keptFiles.map((file) => ({
    ...file,
    showId: pending.showId,
    durationSec: Math.round(file.durationSec),
    sizeBytes: getSizeBytes(file.fileUri),
  }));
}

function findPendingRecording(store: DataStore, id: string): PendingRecording | undefined {
  return readPendingRecordings(store.reader).find((pending) => pending.id === id);
}

function deletePartialOutput({ services, store, signal }: SaveContext, id: string): void {
  try {
    // Once committed, the file is the recording. After an abort, another save may be writing it.
    const pending = findPendingRecording(store, id);
    if (pending && !signal.aborted) services.files.delete(pending.fileUri);
  } catch {
    // The next attempt replaces the file.
  }
}

/** An .m4a that the phone wrote itself needs no conversion, unless a kill left it unplayable. */
function isPlayableM4a({ fileUri, durationSec }: Omit<Recording, 'id'>): boolean {
  return fileUri.endsWith('.m4a') && durationSec > 0;
}

/**
 * Turns a pending recording into a recording. One transaction makes the switch, and no segment is
 * deleted before it, so this can be killed or fail at any point and be run again. Never rejects.
 */
export async function saveRecording(context: SaveContext, job: SaveJob): Promise<SaveResult> {
  const { services, store, signal } = context;
  const emptyResult: SaveResult = { ...job, outcome: 'empty', durationSec: 0, unconvertedCount: 0 };
  let pending: PendingRecording | undefined;
  let recordings: Omit<Recording, 'id'>[];
  try {
    pending = findPendingRecording(store, job.id);
    if (!pending) return emptyResult;
    recordings = await convertSegments(context, pending);
    throwIfAborted(signal);
    store.write((transaction) => completePendingRecording(transaction, job.id, recordings));
  } catch {
    deletePartialOutput(context, job.id);
    return { ...emptyResult, outcome: 'failed' };
  }

  deleteDiscardedFiles(services.files, store);
  if (recordings.length === 0) return emptyResult;
  return {
    ...job,
    outcome: 'saved',
    durationSec: recordings.reduce((total, { durationSec }) => total + durationSec, 0),
    unconvertedCount: recordings.filter(
      (file) => file.fileUri !== pending.fileUri && !isPlayableM4a(file),
    ).length,
  };
}
