// The boxes of a one-track .m4a (ISO/IEC 14496-12 and -14), in the order ftyp, mdat, moov.

import { SAMPLES_PER_FRAME, type AacFormat } from './adts';

/** About 6 s. A player finds a sample by adding up sizes from the start of its chunk. */
const FRAMES_PER_CHUNK = 256;
const MOVIE_TIMESCALE = 1000;
const TRACK_ID = 1;
const FIXED_POINT_ONE = 0x10000;
const FULL_VOLUME = 0x100;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000];
const LANGUAGE_UNDETERMINED = 0x55c4;
/** The version and flags that begin a full box. */
const VERSION_0 = 0;
const VERSION_1 = 0x01000000;

function concatenate(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

function encodeUint16(values: readonly number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >> 8, value & 0xff]));
}

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text.split('').map((character) => character.charCodeAt(0)));
}

function createZeros(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount);
}

function createBoxHeader(type: string, contentBytes: number): Uint8Array {
  return concatenate([encodeUint32([8 + contentBytes]), encodeText(type)]);
}

function createBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const contentBytes = parts.reduce((total, part) => total + part.length, 0);
  return concatenate([createBoxHeader(type, contentBytes), ...parts]);
}

function createDescriptor(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = concatenate(parts);
  return concatenate([Uint8Array.of(tag, content.length), content]);
}

/** Everything before the first sample. Its length does not depend on `sampleBytes`. */
export function createFileHeader(sampleBytes: number): Uint8Array {
  return concatenate([
    createBox('ftyp', encodeText('M4A '), encodeUint32([0]), encodeText('M4A mp42isom')),
    createBoxHeader('mdat', sampleBytes),
  ]);
}

function createSampleEntry(format: AacFormat, bitRate: number): Uint8Array {
  const audioSpecificConfig =
    (format.objectType << 11) | (format.sampleRateIndex << 7) | (format.channelCount << 3);
  const decoderConfig = createDescriptor(
    4,
    Uint8Array.of(0x40, 0x15, 0, 0x18, 0), // MPEG-4 audio, audio stream, 6,144-byte buffer
    encodeUint32([bitRate, bitRate]),
    createDescriptor(5, encodeUint16([audioSpecificConfig])),
  );
  const syncLayerConfig = createDescriptor(6, Uint8Array.of(2));
  return createBox(
    'mp4a',
    createZeros(6),
    encodeUint16([1]), // data reference index
    createZeros(8),
    encodeUint16([format.channelCount, 16, 0, 0, format.sampleRate, 0]),
    createBox(
      'esds',
      encodeUint32([VERSION_0]),
      createDescriptor(3, createZeros(3), decoderConfig, syncLayerConfig),
    ),
  );
}

function createSampleTable(format: AacFormat, sampleSizes: readonly number[]): Uint8Array {
  const frameCount = sampleSizes.length;
  const dataOffset = createFileHeader(0).length;
  const chunkOffsets: number[] = [];
  let sampleBytes = 0;
  sampleSizes.forEach((size, index) => {
    if (index % FRAMES_PER_CHUNK === 0) chunkOffsets.push(dataOffset + sampleBytes);
    sampleBytes += size;
  });

  // A run is its first chunk's number, its frames per chunk and its sample entry's number.
  const chunkCount = chunkOffsets.length;
  const lastRun = [chunkCount, frameCount - (chunkCount - 1) * FRAMES_PER_CHUNK, 1];
  const runs = chunkCount > 1 ? [[1, FRAMES_PER_CHUNK, 1], lastRun] : [lastRun];
  const bitRate = Math.round((sampleBytes * 8) / getDurationSec(format, frameCount));

  return createBox(
    'stbl',
    createBox('stsd', encodeUint32([VERSION_0, 1]), createSampleEntry(format, bitRate)),
    createBox('stts', encodeUint32([VERSION_0, 1, frameCount, SAMPLES_PER_FRAME])),
    createBox('stsc', encodeUint32([VERSION_0, runs.length, ...runs.flat()])),
    createBox('stsz', encodeUint32([VERSION_0, 0, frameCount]), encodeUint32(sampleSizes)),
    createBox('stco', encodeUint32([VERSION_0, chunkCount]), encodeUint32(chunkOffsets)),
  );
}

function createMediaBox(format: AacFormat, sampleSizes: readonly number[]): Uint8Array {
  // The 32-bit duration of version 0 would overflow after 27 hours.
  const duration = sampleSizes.length * SAMPLES_PER_FRAME;
  const selfContainedReference = createBox('url ', encodeUint32([1]));
  return createBox(
    'mdia',
    createBox(
      'mdhd',
      encodeUint32([VERSION_1]),
      createZeros(16), // creation and modification time
      encodeUint32([format.sampleRate, Math.floor(duration / 2 ** 32), duration % 2 ** 32]),
      encodeUint16([LANGUAGE_UNDETERMINED, 0]),
    ),
    createBox('hdlr', encodeUint32([VERSION_0, 0]), encodeText('soun'), createZeros(13)),
    createBox(
      'minf',
      createBox('smhd', encodeUint32([VERSION_0, 0])),
      createBox('dinf', createBox('dref', encodeUint32([VERSION_0, 1]), selfContainedReference)),
      createSampleTable(format, sampleSizes),
    ),
  );
}

export function getDurationSec(format: AacFormat, frameCount: number): number {
  return (frameCount * SAMPLES_PER_FRAME) / format.sampleRate;
}

/** Everything after the last sample. `sampleSizes` must not be empty. */
export function createMovieBox(format: AacFormat, sampleSizes: readonly number[]): Uint8Array {
  const duration = Math.round(getDurationSec(format, sampleSizes.length) * MOVIE_TIMESCALE);
  const enabledAndInMovie = 3;
  const movieHeader = createBox(
    'mvhd',
    encodeUint32([VERSION_0, 0, 0, MOVIE_TIMESCALE, duration, FIXED_POINT_ONE]),
    encodeUint16([FULL_VOLUME]),
    createZeros(10),
    encodeUint32(IDENTITY_MATRIX),
    createZeros(24),
    encodeUint32([TRACK_ID + 1]),
  );
  const trackHeader = createBox(
    'tkhd',
    encodeUint32([enabledAndInMovie, 0, 0, TRACK_ID, 0, duration]),
    createZeros(12),
    encodeUint16([FULL_VOLUME, 0]),
    encodeUint32(IDENTITY_MATRIX),
    createZeros(8), // width and height
  );
  const track = createBox('trak', trackHeader, createMediaBox(format, sampleSizes));
  return createBox('moov', movieHeader, track);
}
