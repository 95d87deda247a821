export interface Clock {
  /** Never decreases, but does not advance while the device sleeps. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch. The user or the network can change it. */
  getWallMs(): number;
}

export interface AppLifecycle {
  /** Whether the app is in the foreground and receiving input. */
  isActive(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
  /** Runs the vibration motor `pulseCount` times, strongly enough to be felt in a pocket. */
  vibrate(pulseCount: number): void;
}

/** The screen stays on while at least one tag is active. */
export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}
