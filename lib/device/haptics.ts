import * as ExpoHaptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticEffect, Haptics } from '@/lib/services/system';

/** iOS fixes the length of a pulse at 400 ms; Android is given the same length. */
const PULSE_MS = 400;
const GAP_MS = 250;

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

/** An Android pattern alternates gaps and pulses. An iOS pattern lists the delay before each pulse. */
function createVibrationPattern(pulseCount: number): number[] {
  const isAndroid = Platform.OS === 'android';
  const firstPulse = isAndroid ? [0, PULSE_MS] : [0];
  const laterPulse = isAndroid ? [GAP_MS, PULSE_MS] : [PULSE_MS + GAP_MS];
  return Array.from({ length: pulseCount }, (_, index) =>
    index === 0 ? firstPulse : laterPulse,
  ).flat();
}

export const deviceHaptics: Haptics = {
  play: (effect) => void EFFECTS[effect]().catch(console.warn),
  vibrate: (pulseCount) => Vibration.vibrate(createVibrationPattern(pulseCount)),
};
