import type { HapticEffect } from '@/lib/services/system';

/** Follows Jest's fake timers when they are on. */
export function createFakeClock() {
  let wallOffsetMs = 0;
  return {
    getMonotonicMs: () => performance.now(),
    getWallMs: () => Date.now() + wallOffsetMs,
    /** Moves the wall clock alone, as device sleep or a manual clock change does. */
    shiftWallClock(deltaMs: number) {
      wallOffsetMs += deltaMs;
    },
  };
}

export function createFakeLifecycle() {
  const listeners = new Set<(isActive: boolean) => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener: (isActive: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive(value: boolean) {
      isActive = value;
      listeners.forEach((listener) => listener(value));
    },
    removeAllListeners: () => listeners.clear(),
  };
}

export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  const store = {
    values,
    failsWrites: false,
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (store.failsWrites) throw new Error('database or disk is full');
      values.set(key, value);
    },
    removeItem: async (key: string) => void values.delete(key),
  };
  return store;
}

export function createFakeHaptics() {
  const effects: HapticEffect[] = [];
  const pulseCounts: number[] = [];
  return {
    effects,
    pulseCounts,
    play: (effect: HapticEffect) => void effects.push(effect),
    vibrate: (pulseCount: number) => void pulseCounts.push(pulseCount),
  };
}

export function createFakeKeepAwake() {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: (tag: string) => void activeTags.add(tag),
    deactivate: (tag: string) => void activeTags.delete(tag),
  };
}
