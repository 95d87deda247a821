import type { FileService } from '@/lib/services/files';

export const MIN_FREE_BYTES = 100_000_000;

/** 64 kbit/s, with room for headers and the encoder's variation. */
const BYTES_PER_SECOND = 9000;
/** Left for the database, and for what other apps write between two checks. */
const RESERVE_BYTES = 20_000_000;

function hasFreeBytes(files: FileService, requiredBytes: number): boolean {
  return (files.getFreeBytes() ?? Infinity) >= requiredBytes;
}

export function hasSpaceToStart(files: FileService): boolean {
  return hasFreeBytes(files, MIN_FREE_BYTES);
}

/** Saving writes a second copy of the audio before it deletes the first. */
export function hasSpaceToContinue(files: FileService, elapsedSec: number): boolean {
  return hasFreeBytes(files, elapsedSec * BYTES_PER_SECOND + RESERVE_BYTES);
}
