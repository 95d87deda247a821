import type { FileReader, FileService, FileWriter } from '@/lib/services/files';

import { createFrameExtractor, detectFormat, type AacFormat } from './adts';
import { createFileHeader, createMovieBox, getDurationSec } from './mp4';

/** About a minute of audio, which an interpreter converts within a frame or two of the display. */
const CHUNK_BYTES = 512 * 1024;
const DETECTION_BYTES = 64 * 1024;

export interface RemuxRequest {
  segmentUris: readonly string[];
  outputUri: string;
  /** Awaited after each chunk, so that the caller can yield. `fraction` runs from 0 to 1. */
  onProgress(fraction: number): Promise<void>;
}

export interface RemuxResult {
  /** 0 if no segment had a whole frame, in which case the output is not a valid file. */
  durationSec: number;
  /** The segments whose audio is in the output, by fileUri. */
  segmentDurationsSec: Map<string, number>;
}

/** The .m4a under construction. */
interface Output {
  writer: FileWriter;
  format: AacFormat | null;
  sampleSizes: number[];
  sizeBytes: number;
}

function appendBytes(output: Output, bytes: Uint8Array): void {
  output.writer.write(output.sizeBytes, bytes);
  output.sizeBytes += bytes.length;
}

/** Returns the seconds appended, which is 0 if the segment is not ADTS in the output's format. */
async function appendSegment(
  output: Output,
  reader: FileReader,
  onChunk: (byteCount: number) => Promise<void>,
): Promise<number> {
  const format = detectFormat(reader.read(0, DETECTION_BYTES));
  if (!format || (output.format && output.format.key !== format.key)) return 0;

  const extractFrames = createFrameExtractor(format);
  const initialFrameCount = output.sampleSizes.length;
  let offset = 0;
  let isLastChunk = false;
  while (!isLastChunk) {
    const chunk = reader.read(offset, CHUNK_BYTES);
    isLastChunk = chunk.length < CHUNK_BYTES;
    const { payloads, payloadSizes, consumedBytes } = extractFrames(chunk, isLastChunk);
    appendBytes(output, payloads);
    for (const size of payloadSizes) output.sampleSizes.push(size);
    offset += consumedBytes;
    await onChunk(consumedBytes);
  }

  const frameCount = output.sampleSizes.length - initialFrameCount;
  if (frameCount > 0) output.format = format;
  return getDurationSec(format, frameCount);
}

/** Joins ADTS segments into one .m4a without decoding. The segments are not modified. */
export async function remuxSegments(
  files: FileService,
  { segmentUris, outputUri, onProgress }: RemuxRequest,
): Promise<RemuxResult> {
  const totalBytes = segmentUris.reduce((total, uri) => total + (files.getSizeBytes(uri) ?? 0), 0);
  const segmentDurationsSec = new Map<string, number>();
  let processedBytes = 0;

  function reportChunk(byteCount: number): Promise<void> {
    processedBytes += byteCount;
    return onProgress(processedBytes / totalBytes);
  }

  const writer = files.createWriter(outputUri);
  try {
    const output: Output = { writer, format: null, sampleSizes: [], sizeBytes: 0 };
    const placeholderHeader = createFileHeader(0);
    appendBytes(output, placeholderHeader);

    for (const uri of segmentUris) {
      const reader = await files.openReader(uri);
      try {
        const durationSec = await appendSegment(output, reader, reportChunk);
        if (durationSec > 0) segmentDurationsSec.set(uri, durationSec);
      } finally {
        reader.close();
      }
    }
    if (!output.format) return { durationSec: 0, segmentDurationsSec };

    writer.write(0, createFileHeader(output.sizeBytes - placeholderHeader.length));
    appendBytes(output, createMovieBox(output.format, output.sampleSizes));
    return {
      durationSec: getDurationSec(output.format, output.sampleSizes.length),
      segmentDurationsSec,
    };
  } finally {
    writer.close();
  }
}
