import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

/** The one native audio session, which a recording holds against every player. */
export interface AudioSession {
  beginRecording(allowsBackground: boolean): Promise<void>;
  endRecording(): Promise<void>;
  beginPlayback(): Promise<void>;
  endPlayback(): Promise<void>;
}

const ANDROID_8_API_LEVEL = 26;

const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  allowsBackgroundRecording: false,
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  interruptionMode: 'doNotMix',
};

function createRecordingMode(allowsBackground: boolean): Partial<AudioMode> {
  // Before Android 8 the app is asked to duck for a notification sound. Under doNotMix, expo-audio
  // then pauses and abandons audio focus, so that one text message would halt the recording.
  const isAskedToDuck = Platform.OS === 'android' && Platform.Version < ANDROID_8_API_LEVEL;
  return {
    allowsRecording: true,
    allowsBackgroundRecording: allowsBackground,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: isAskedToDuck ? 'duckOthers' : 'doNotMix',
  };
}

/** Lets other apps' audio continue. On Android the same call would disable every later player. */
async function deactivateSession(): Promise<void> {
  // It rejects while a call holds the session, which is then inactive already.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false).catch(() => undefined);
}

export function createAudioSession(): AudioSession {
  let isRecording = false;
  return {
    beginRecording(allowsBackground) {
      isRecording = true;
      return setAudioModeAsync(createRecordingMode(allowsBackground));
    },
    endRecording() {
      isRecording = false;
      return deactivateSession();
    },
    async beginPlayback() {
      // On iOS the playback mode stops every recorder.
      if (!isRecording) await setAudioModeAsync(PLAYBACK_MODE);
    },
    async endPlayback() {
      if (!isRecording) await deactivateSession();
    },
  };
}
