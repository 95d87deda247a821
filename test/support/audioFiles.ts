import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

import { readSerial } from '@/test/fakes/adtsFrames';

/** Parses an audio file with mediabunny, which shares no code with the app's remuxer. */
export async function parseAudioFile(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = await input.getPrimaryAudioTrack();
  const payloads = [];
  for await (const packet of new EncodedPacketSink(track).packets()) payloads.push(packet.data);
  return {
    containerName: (await input.getFormat()).name,
    decoderConfig: await track.getDecoderConfig(),
    durationSec: await input.computeDuration(),
    payloads,
  };
}

/** Returns the serial numbers of the fake microphone's frames in an .m4a or ADTS file. */
export async function readSerials(bytes) {
  const { containerName, payloads } = await parseAudioFile(bytes);
  const headerLength = containerName === 'ADTS' ? 7 : 0;
  return payloads.map((payload) => readSerial(payload.subarray(headerLength)));
}

/** Returns the serial numbers in every listed recording of an `openRecorder` context. */
export async function readSavedSerials({ files, getRecordings }) {
  const contents = getRecordings().map(({ fileUri }) => files.getBytes(fileUri));
  return (await Promise.all(contents.map(readSerials))).flat();
}

export function createRange(count, first = 0) {
  return Array.from({ length: count }, (_, index) => first + index);
}
