/** The fields of expo-audio's native module, and the state of the system around it. */
export const native = {};

export function resetNativeState() {
  Object.assign(native, {
    mode: {},
    recorders: [],
    players: [],
    hasMicrophonePermission: true,
    hasNotificationPermission: true,
    notificationRequestCount: 0,
    isInCall: false,
    isInBackground: false,
    /** Frames that reached any file, which carry serial numbers from 0. */
    frameCount: 0,
    isSessionActive: false,
    isAudioEnabled: true,
    hasFocus: false,
    isFocusRequested: false,
    isForegroundServiceRunning: false,
    failsPlayerLoad: false,
  });
}

/** Like a native shared object, it delivers events asynchronously and throws once released. */
export class SharedObject {
  listeners = new Set();
  isReleased = false;

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(payload) {
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(payload)));
  }

  assertAlive() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  release() {
    this.isReleased = true;
  }
}
