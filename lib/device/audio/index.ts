import {
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { AudioService, AudioServices } from '@/lib/services/audio';

import { deviceFiles } from './files';
import { createDevicePlayer } from './player';
import { prepareDeviceSegment } from './segment';
import { createAudioSession } from './session';

const ANDROID_13_API_LEVEL = 33;

async function hasPermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted;
}

function createDeviceAudio(): AudioService {
  const session = createAudioSession();
  // From Android 13, expo-audio records in the background only if it may post its notification.
  let shouldRequestNotifications =
    Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

  return {
    hasPermission,
    async requestPermission() {
      const isGranted =
        (await hasPermission()) || (await requestRecordingPermissionsAsync()).granted;
      if (isGranted && shouldRequestNotifications) {
        shouldRequestNotifications = false;
        // A refusal makes prepare reject, and the recorder then falls back to the foreground.
        await requestNotificationPermissionsAsync().catch(console.warn);
      }
      return isGranted;
    },
    openSettings: () => void openSettings().catch(console.warn),
    async prepareSegment({ container, allowsBackground }) {
      await session.beginRecording(allowsBackground);
      return prepareDeviceSegment(container);
    },
    endRecordingSession: session.endRecording,
    createPlayer: (fileUri, listener) => createDevicePlayer(session, fileUri, listener),
  };
}

export function createDeviceAudioServices(): AudioServices {
  return { audio: createDeviceAudio(), files: deviceFiles };
}
