import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` whenever it changes. `aria-live` does this on Android only. */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
