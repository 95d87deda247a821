// Models expo-audio's AudioRecorder.swift and AudioRecorder.kt.

import { createToneStream, FRAME_MS } from '@/test/fakes/adtsFrames';
import { disk, Paths } from '@/test/fakes/expoFileSystem';

import { native, SharedObject } from './state';

class Recorder extends SharedObject {
  state = 'idle';
  isRecording = false;
  durationMillis = 0;
  uri = '';

  constructor(options) {
    super();
    this.options = options;
    native.recorders.push(this);
  }

  createFile(directory) {
    const root = this.options.directory === 'document' ? Paths.document.uri : 'file:///cache/';
    this.uri = `${root}${directory}/recording-${native.recorders.length}${this.options.extension}`;
    disk.files.setBytes(this.uri, new Uint8Array());
    this.state = 'prepared';
  }

  setState(state) {
    this.state = state;
    this.isRecording = state === 'recording';
    clearInterval(this.timer);
    if (this.isRecording) this.timer = setInterval(() => this.writeAudio(100), 100);
  }

  writeAudio(deltaMs) {
    const writtenCount = Math.floor(this.durationMillis / FRAME_MS);
    this.durationMillis += deltaMs;
    const frameCount = Math.floor(this.durationMillis / FRAME_MS) - writtenCount;
    disk.files.appendBytes(this.uri, createToneStream(frameCount, native.frameCount));
    native.frameCount += frameCount;
  }

  getStatus() {
    this.assertAlive();
    const canRecord = ['prepared', 'recording', 'paused'].includes(this.state);
    return {
      canRecord,
      isRecording: this.state === 'recording',
      durationMillis: canRecord ? this.durationMillis : 0,
      metering: this.options.isMeteringEnabled && this.isRecording ? -30 : undefined,
    };
  }

  release() {
    this.setState('stopped');
    super.release();
  }
}

export class IosRecorder extends Recorder {
  async prepareToRecordAsync() {
    if (native.isInCall) throw new Error('Failed to configure audio session');
    native.isSessionActive = true;
    this.createFile('ExpoAudio');
  }

  record() {
    this.assertAlive();
    if (!native.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state === 'prepared' || this.state === 'paused') this.setState('recording');
  }

  pause() {
    if (this.state === 'recording') this.setState('paused');
  }

  async stop() {
    this.assertAlive();
    this.setState('stopped');
    this.emit({ isFinished: true, hasError: false });
  }

  restartOverwriting() {
    disk.files.setBytes(this.uri, new Uint8Array());
    this.record();
  }

  /** The system stops AVAudioRecorder, and expo-audio's own state stays "recording". */
  stopUnderlyingRecorder() {
    clearInterval(this.timer);
    this.isRecording = false;
  }
}

export class AndroidRecorder extends Recorder {
  async prepareToRecordAsync() {
    if (native.mode.allowsBackgroundRecording && !native.hasNotificationPermission) {
      throw new Error('POST_NOTIFICATIONS permission has not been granted');
    }
    this.createFile('Audio');
  }

  record() {
    this.assertAlive();
    if (this.state === 'recording') throw new Error('IllegalStateException');
    if (this.state !== 'prepared' && this.state !== 'paused') return;
    if (native.mode.allowsBackgroundRecording && !native.isInBackground) {
      native.isForegroundServiceRunning = true;
    }
    this.setState('recording');
  }

  pause() {
    this.assertAlive();
    if (this.state !== 'recording') throw new Error('IllegalStateException');
    this.setState('paused');
  }

  async stop() {
    this.assertAlive();
    native.isForegroundServiceRunning = false;
    this.setState('stopped');
    this.emit({ isFinished: true, hasError: false });
  }
}
