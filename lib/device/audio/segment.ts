import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { Platform } from 'react-native';

import type { Segment, SegmentOptions } from '@/lib/services/audio';

import { monitorAndroidRecorder, monitorIosRecorder } from './monitors';

type NativeOptions = ConstructorParameters<typeof AudioModule.AudioRecorder>[0];

/** The native constructor takes the current platform's options at the top level. */
function createNativeOptions(container: SegmentOptions['container']): NativeOptions {
  const isAdts = container === 'adts';
  const platformOptions =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: isAdts ? 'aac_adts' : 'mpeg4', audioEncoder: 'aac' };
  return {
    // AVAudioRecorder chooses the container by the extension.
    extension: isAdts ? '.aac' : '.m4a',
    sampleRate: 44100,
    numberOfChannels: 1,
    bitRate: 64000,
    isMeteringEnabled: true,
    directory: 'document',
    ...platformOptions,
  };
}

/** expo-audio writes into one directory directly under the documents directory. */
function getRelativeUri(absoluteUri: string | null): string {
  if (!absoluteUri) throw new Error('The prepared recorder has no uri.');
  return absoluteUri.split('/').slice(-2).join('/');
}

/** Each segment has its own recorder, because a second prepare overwrites the file on iOS. */
export async function prepareDeviceSegment(
  container: SegmentOptions['container'],
): Promise<Segment> {
  const recorder = new AudioModule.AudioRecorder(createNativeOptions(container));
  let stopMonitor: (() => void) | undefined;
  let fileUri: string;
  try {
    await recorder.prepareToRecordAsync();
    fileUri = getRelativeUri(recorder.uri);
  } catch (error) {
    recorder.release();
    throw error;
  }

  return {
    fileUri,
    start(listener) {
      recorder.record();
      // expo-audio ignores the result of AVAudioRecorder.record().
      if (!recorder.isRecording) throw new Error(`The recorder for ${fileUri} did not start.`);
      const monitor = Platform.OS === 'ios' ? monitorIosRecorder : monitorAndroidRecorder;
      stopMonitor = monitor(recorder, listener);
    },
    async stop() {
      try {
        stopMonitor?.();
        await recorder.stop();
      } catch {
        // stop() rejects once Android has destroyed the activity. release() also closes the file.
      }
      recorder.release();
    },
  };
}
