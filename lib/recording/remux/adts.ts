// ADTS (ISO/IEC 14496-3) puts a 7-byte header, or 9 bytes with a CRC, before each AAC frame.

export const SAMPLES_PER_FRAME = 1024;

const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const HEADER_BYTES = 7;
const CRC_BYTES = 2;
/** AAC allows 768 bytes per channel, and a phone records at most two channels. */
const MAX_FRAME_BYTES = HEADER_BYTES + CRC_BYTES + 2 * 768;
/** Enough to hold a frame and the header that confirms it. */
const LOOKAHEAD_BYTES = MAX_FRAME_BYTES + HEADER_BYTES;

export interface AacFormat {
  /** The header bits of the other fields. Streams with the same key can be joined. */
  key: number;
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

function readFormatKey(bytes: Uint8Array, offset: number): number {
  return (((bytes[offset + 2] ?? 0) & 0xfd) << 2) | ((bytes[offset + 3] ?? 0) >> 6);
}

function readHeaderLength(bytes: Uint8Array, offset: number): number {
  return (bytes[offset + 1] ?? 0) & 1 ? HEADER_BYTES : HEADER_BYTES + CRC_BYTES;
}

/** Returns the length, header included, of the frame at `offset`, or 0 if no header is there. */
function readFrameLength(bytes: Uint8Array, offset: number, formatKey: number): number {
  const hasSyncWord = bytes[offset] === 0xff && ((bytes[offset + 1] ?? 0) & 0xf6) === 0xf0;
  // An MP4 sample is one raw data block, and several blocks cannot be split without decoding.
  const hasOneBlock = ((bytes[offset + 6] ?? 1) & 3) === 0;
  if (!hasSyncWord || !hasOneBlock || readFormatKey(bytes, offset) !== formatKey) return 0;

  const length =
    (((bytes[offset + 3] ?? 0) & 3) << 11) |
    ((bytes[offset + 4] ?? 0) << 3) |
    ((bytes[offset + 5] ?? 0) >> 5);
  return length > readHeaderLength(bytes, offset) && length <= MAX_FRAME_BYTES ? length : 0;
}

/** Audio data can resemble a header by chance, but not also end at a header or the last byte. */
function isConfirmedFrame(bytes: Uint8Array, offset: number, formatKey: number): boolean {
  const length = readFrameLength(bytes, offset, formatKey);
  if (length === 0) return false;
  return offset + length === bytes.length || readFrameLength(bytes, offset + length, formatKey) > 0;
}

function parseFormatKey(key: number): AacFormat | null {
  const sampleRateIndex = (key >> 4) & 15;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  const channelCount = key & 7;
  if (sampleRate === undefined || channelCount < 1 || channelCount > 2) return null;
  return { key, objectType: (key >> 8) + 1, sampleRateIndex, sampleRate, channelCount };
}

/** Returns the format of the stream that begins with `bytes`, or null if it is not ADTS. */
export function detectFormat(bytes: Uint8Array): AacFormat | null {
  if (String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp') return null;

  for (let offset = bytes.indexOf(0xff); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
    const format = parseFormatKey(readFormatKey(bytes, offset));
    if (format && isConfirmedFrame(bytes, offset, format.key)) return format;
  }
  const firstKey = readFormatKey(bytes, 0);
  return readFrameLength(bytes, 0, firstKey) > 0 ? parseFormatKey(firstKey) : null;
}

export interface ExtractedChunk {
  /** The frames without their headers. A view of the input, which is overwritten. */
  payloads: Uint8Array;
  payloadSizes: number[];
  /** The next chunk must start this many bytes after this one. */
  consumedBytes: number;
}

/**
 * Returns a function that strips the headers from consecutive chunks of one stream. It skips
 * damaged bytes up to the next confirmed frame, and drops a partial last frame.
 */
export function createFrameExtractor(
  format: AacFormat,
): (chunk: Uint8Array, isLastChunk: boolean) => ExtractedChunk {
  let isSynchronized = true;

  return (chunk, isLastChunk) => {
    const scanEnd = isLastChunk ? chunk.length : chunk.length - LOOKAHEAD_BYTES;
    const payloadSizes: number[] = [];
    let readOffset = 0;
    let writeOffset = 0;

    while (readOffset < scanEnd) {
      const frameEnd = readOffset + readFrameLength(chunk, readOffset, format.key);
      isSynchronized =
        frameEnd > readOffset &&
        frameEnd <= chunk.length &&
        (isSynchronized || isConfirmedFrame(chunk, readOffset, format.key));

      if (isSynchronized) {
        const payloadStart = readOffset + readHeaderLength(chunk, readOffset);
        chunk.copyWithin(writeOffset, payloadStart, frameEnd);
        payloadSizes.push(frameEnd - payloadStart);
        writeOffset += frameEnd - payloadStart;
        readOffset = frameEnd;
      } else {
        const candidateOffset = chunk.indexOf(0xff, readOffset + 1);
        readOffset = candidateOffset < 0 ? chunk.length : candidateOffset;
      }
    }
    return { payloads: chunk.subarray(0, writeOffset), payloadSizes, consumedBytes: readOffset };
  };
}
