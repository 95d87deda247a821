// A mock of expo-audio that acts as its native module does on the current platform.

import { AppState, Platform } from 'react-native';

import { AudioPlayer } from './player';
import { AndroidRecorder, IosRecorder } from './recorders';
import { native } from './state';

const isIos = Platform.OS === 'ios';

export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const AudioModule = { AudioRecorder: isIos ? IosRecorder : AndroidRecorder };

export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);

export async function getRecordingPermissionsAsync() {
  return { granted: native.hasMicrophonePermission };
}

export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;

export async function requestNotificationPermissionsAsync() {
  if (isIos) throw new Error('requestNotificationPermissionsAsync is only available on Android.');
  native.notificationRequestCount++;
  return { granted: native.hasNotificationPermission };
}

export async function setAudioModeAsync(mode) {
  native.mode = mode;
  if (isIos && !mode.allowsRecording) getRecorders('recording').forEach((each) => each.stop());
}

export async function setIsAudioActiveAsync(isActive) {
  if (isIos) native.isSessionActive = isActive;
  else native.isAudioEnabled = isActive;
}

function getRecorders(state) {
  return native.recorders.filter((recorder) => recorder.state === state);
}

/** What the operating system does to the native module. */
export const system = {
  beginCall() {
    native.isInCall = true;
    native.hasFocus = false;
    if (isIos) getRecorders('recording').forEach((recorder) => recorder.pause());
    for (const player of native.players.filter(({ playing }) => playing)) {
      player.isPausedBySystem = true;
      player.setPlaying(false);
    }
  },

  endCall() {
    native.isInCall = false;
    // iOS restarts every paused recorder, which has been reported to erase its earlier audio.
    if (isIos) getRecorders('paused').forEach((recorder) => recorder.restartOverwriting());
    if (!isIos && !native.isFocusRequested) return;
    native.hasFocus = !isIos;
    for (const player of native.players.filter(
      (each) => each.isRegistered && each.isPausedBySystem,
    )) {
      player.isPausedBySystem = false;
      player.setPlaying(true);
    }
  },

  setBackground(isInBackground) {
    native.isInBackground = isInBackground;
    AppState.currentState = isInBackground ? 'background' : 'active';
    if (isInBackground && !native.mode.shouldPlayInBackground) {
      native.players.forEach((player) => player.setPlaying(false));
    }
    if (native.mode.allowsBackgroundRecording) return;
    if (isInBackground) getRecorders('recording').forEach((recorder) => recorder.pause());
    else getRecorders('paused').forEach((recorder) => recorder.record());
  },
};
