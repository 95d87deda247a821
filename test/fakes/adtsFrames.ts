const SAMPLE_RATE = 44100;
export const FRAME_MS = (1024 / SAMPLE_RATE) * 1000;
export const HEADER_BYTES = 7;

/** Makes each frame 186 bytes long, which is 64 kbit/s. */
const FILL_BYTES = 170;
/** Inside the fill element, which decoders ignore. */
const SERIAL_OFFSET = 32;

type BitField = [value: number, bitCount: number];

function packBits(fields: BitField[]): Uint8Array {
  const bits = fields.map(([value, count]) => value.toString(2).padStart(count, '0')).join('');
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, '0'), 2));
}

/** An AAC-LC raw data block with one spectral line, which decodes to a quiet tone. */
const TONE_PAYLOAD = packBits([
  [0, 7], // single channel element 0
  [176, 8], // global gain
  [0, 4], // long sine window
  [6, 6], // scale factor band count
  [0, 1], // no prediction
  [0, 4], // the zero codebook...
  [5, 5], // ...for 5 bands
  [1, 4], // codebook 1...
  [1, 5], // ...for 1 band
  [0, 1], // its scale factor equals the global gain
  [0, 3], // no pulse, noise shaping or gain control data
  [0b10100, 5], // the band's four coefficients, one of which is not zero
  [6, 3], // fill element
  [15, 4],
  [FILL_BYTES - 14, 8],
  [0, FILL_BYTES * 8],
  [7, 3], // end
]);

/** Puts an ADTS header for mono AAC-LC before `payload`. Index 4 is 44.1 kHz. */
export function createAdtsFrame(
  payload: Uint8Array,
  { sampleRateIndex = 4, hasCrc = false } = {},
): Uint8Array {
  const headerLength = hasCrc ? HEADER_BYTES + 2 : HEADER_BYTES;
  const frame = new Uint8Array(headerLength + payload.length);
  frame.set(
    packBits([
      [0xfff, 12], // sync word
      [0, 3], // MPEG-4, layer 0
      [hasCrc ? 0 : 1, 1],
      [1, 2], // low complexity profile
      [sampleRateIndex, 4],
      [0, 1],
      [1, 3], // channel count
      [0, 4],
      [frame.length, 13],
      [0x7ff, 11], // variable bit rate
      [0, 2], // one raw data block
    ]),
  );
  frame.set(payload, headerLength);
  return frame;
}

const TONE_FRAME = createAdtsFrame(TONE_PAYLOAD);

/** Returns a decodable ADTS stream whose frames carry serial numbers from `firstSerial`. */
export function createToneStream(frameCount: number, firstSerial = 0): Uint8Array {
  const bytes = new Uint8Array(frameCount * TONE_FRAME.length);
  const view = new DataView(bytes.buffer);
  for (let index = 0; index < frameCount; index++) {
    const offset = index * TONE_FRAME.length;
    bytes.set(TONE_FRAME, offset);
    view.setUint32(offset + HEADER_BYTES + SERIAL_OFFSET, firstSerial + index);
  }
  return bytes;
}

/** Returns the serial number in a tone frame that has no ADTS header. */
export function readSerial(payload: Uint8Array): number {
  return new DataView(payload.buffer, payload.byteOffset).getUint32(SERIAL_OFFSET);
}
