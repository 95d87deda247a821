import fc from 'fast-check';

import { remuxSegments } from '@/lib/recording/remux/remuxSegments';
import { createAdtsFrame, createToneStream } from '@/test/fakes/adtsFrames';
import { createFakeFiles } from '@/test/fakes/files';
import { createRange, parseAudioFile, readSerials } from '@/test/support/audioFiles';

const TONE_FRAME_BYTES = 186;

async function remux(segments, onProgress = async () => {}) {
  const files = createFakeFiles();
  const segmentUris = segments.map((_, index) => `segment${index}`);
  segments.forEach((bytes, index) => files.setBytes(segmentUris[index], Uint8Array.from(bytes)));
  const result = await remuxSegments(files, { segmentUris, outputUri: 'output', onProgress });
  return { ...result, files, output: files.getBytes('output') };
}

const toHex = (bytes) => Buffer.from(bytes).toString('hex');

test('writes mono AAC-LC at 44.1 kHz in an MP4 container', async () => {
  const { output } = await remux([createToneStream(431)]);
  expect(await parseAudioFile(output)).toMatchObject({
    containerName: 'MP4',
    decoderConfig: { codec: 'mp4a.40.2', sampleRate: 44100, numberOfChannels: 1 },
    durationSec: expect.closeTo(10, 1),
  });
});

test.each([1, 255, 256, 257, 512])('indexes each of %i frames', async (frameCount) => {
  const { output } = await remux([createToneStream(frameCount)]);
  expect(await readSerials(output)).toEqual(createRange(frameCount));
});

test('joins segments that span several chunks, in order', async () => {
  const { output } = await remux([createToneStream(6000), createToneStream(3000, 6000)]);
  expect(await readSerials(output)).toEqual(createRange(9000));
});

test('reports increasing progress that ends at 1', async () => {
  const fractions = [];
  await remux([createToneStream(9000)], async (fraction) => void fractions.push(fraction));
  expect(fractions.map((fraction) => Math.round(fraction * 10))).toEqual([3, 6, 9, 10]);
});

test('leaves the segments unchanged', async () => {
  const { files } = await remux([createToneStream(10)]);
  expect(files.getBytes('segment0')).toEqual(createToneStream(10));
});

test('takes the sample rate from the headers', async () => {
  const frame = createAdtsFrame(Uint8Array.of(1, 2, 3), { sampleRateIndex: 8 });
  const { output, durationSec } = await remux([Buffer.concat(Array(125).fill(frame))]);
  expect(durationSec).toBe(8);
  expect((await parseAudioFile(output)).decoderConfig.sampleRate).toBe(16000);
});

test('strips a header that has a CRC', async () => {
  const { output } = await remux([createAdtsFrame(Uint8Array.of(1, 2, 3), { hasCrc: true })]);
  expect((await parseAudioFile(output)).payloads.map(toHex)).toEqual(['010203']);
});

test('drops a partial last frame', async () => {
  const { output } = await remux([createToneStream(10).subarray(0, -1)]);
  expect(await readSerials(output)).toEqual(createRange(9));
});

test('continues after a block of zeros that crosses a chunk boundary', async () => {
  const stream = createToneStream(4000).fill(0, 2800 * TONE_FRAME_BYTES, 2900 * TONE_FRAME_BYTES);
  const { output } = await remux([stream]);
  expect(await readSerials(output)).toEqual([...createRange(2800), ...createRange(1100, 2900)]);
});

test('is not misled by a first header with a damaged sample rate', async () => {
  const stream = createToneStream(10);
  stream[2] ^= 0b100;
  expect(await readSerials((await remux([stream])).output)).toEqual(createRange(9, 1));
});

test.each([
  ['another sample rate', createAdtsFrame(Uint8Array.of(1), { sampleRateIndex: 3 })],
  ['an MP4 container', Buffer.concat([Buffer.from('\0\0\0\x08ftyp'), createToneStream(5)])],
  ['no frame', new Uint8Array(5000).fill(0xff)],
])('reports a segment with %s as not converted', async (_, segment) => {
  const { segmentDurationsSec } = await remux([createToneStream(10), segment]);
  expect([...segmentDurationsSec.keys()]).toEqual(['segment0']);
});

const damagedSegment = fc
  .record({
    payloads: fc.array(fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' }), {
      minLength: 1,
      maxLength: 30,
    }),
    hasCrc: fc.boolean(),
    cutFraction: fc.integer({ min: 0, max: 1200 }).map((value) => Math.min(value / 1000, 1)),
    damageFraction: fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
    damage: fc.array(fc.oneof(fc.constantFrom(0, 0xff, 0xf1), fc.nat(255)), {
      maxLength: 300,
      size: 'max',
    }),
  })
  .map(({ payloads, hasCrc, cutFraction, damageFraction, damage }) => {
    const frames = payloads.map((payload) => createAdtsFrame(payload, { hasCrc }));
    const stream = Buffer.concat(frames);
    const bytes = stream.subarray(0, Math.floor(stream.length * cutFraction));
    const damageOffset = Math.floor(bytes.length * damageFraction);
    Buffer.from(damage).copy(bytes, damageOffset);

    let frameEnd = 0;
    const intactCount = frames.filter(({ length }) => (frameEnd += length) <= damageOffset).length;
    return { bytes, intactPayloads: payloads.slice(0, intactCount) };
  });

test('keeps every whole frame before a cut or corruption, in a file that mediabunny reads', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(damagedSegment, { minLength: 1, maxLength: 3 }), async (segments) => {
      const { output, durationSec } = await remux([
        createToneStream(1),
        ...segments.map(({ bytes }) => bytes),
      ]);
      const parsed = await parseAudioFile(output);
      expect(parsed.durationSec).toBeCloseTo(durationSec, 3);

      const outputText = parsed.payloads.map(toHex).join();
      let searchOffset = 0;
      for (const { intactPayloads } of segments) {
        searchOffset = outputText.indexOf(intactPayloads.map(toHex).join(), searchOffset);
        expect(searchOffset).not.toBe(-1);
      }
    }),
    { numRuns: 300 },
  );
});
