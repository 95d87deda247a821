// Models expo-audio's AudioPlayer.swift, AudioPlayer.kt and the focus rules in AudioModule.kt.

import { Platform } from 'react-native';

import { disk } from '@/test/fakes/expoFileSystem';
import { readM4aDurationSec } from '@/test/fakes/player';

import { native, SharedObject } from './state';

function readDurationSec({ uri }) {
  if (native.failsPlayerLoad) return null;
  const isBundledAsset = !uri?.startsWith('file:');
  if (isBundledAsset) return 2;
  return disk.files.getSizeBytes(uri) ? readM4aDurationSec(disk.files.getBytes(uri)) : null;
}

export class AudioPlayer extends SharedObject {
  playing = false;
  currentTime = 0;
  isRegistered = true;

  constructor(source, options) {
    super();
    Object.assign(this, { source, options, duration: readDurationSec(source) });
    native.players.push(this);
    this.emit({ ...this.currentStatus, error: this.duration === null ? 'Source error' : null });
  }

  get currentStatus() {
    const { playing, currentTime, duration } = this;
    const isLoaded = duration !== null;
    return { playing, currentTime, duration, isLoaded, playbackState: isLoaded ? 'ready' : 'idle' };
  }

  setPlaying(isPlaying) {
    if (isPlaying === this.playing || this.duration === null) return;
    this.playing = isPlaying;
    clearInterval(this.timer);
    if (isPlaying) this.timer = setInterval(() => this.advance(), this.options.updateInterval);
    if (!isPlaying && native.hasFocus) native.hasFocus = native.isFocusRequested = false;
    this.emit(this.currentStatus);
  }

  advance() {
    this.currentTime += this.options.updateInterval / 1000;
    if (this.loop || this.currentTime < this.duration) return this.emit(this.currentStatus);
    this.emit({ ...this.currentStatus, playing: false, didJustFinish: true });
    this.setPlaying(false);
  }

  play() {
    this.assertAlive();
    if (!native.isAudioEnabled) return;
    if (Platform.OS === 'ios') native.isSessionActive = true;
    else native.hasFocus = native.isFocusRequested = true;
    this.setPlaying(true);
  }

  pause() {
    this.assertAlive();
    this.setPlaying(false);
    if (!this.options.keepAudioSessionActive) native.isSessionActive = false;
  }

  async seekTo(seconds, toleranceBeforeMs, toleranceAfterMs) {
    const isExact =
      Platform.OS === 'android' || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
    this.currentTime = isExact ? seconds : 0;
  }

  setPlaybackRate(rate) {
    this.playbackRate = rate;
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    clearInterval(this.timer);
    super.release();
  }
}
