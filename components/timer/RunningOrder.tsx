import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/lib/design/scales';
import type { ShowEntry } from '@/lib/shows/schema';

import { TimerText } from './TimerText';

/** As fractions of the window's shorter side. A longer set scrolls instead of shrinking further. */
const FONT_SIZE_RATIOS = { short: 0.076, long: 0.06 };
const SHORT_SET_JOKE_COUNT = 6;
const MIN_FONT_SIZE = 20;

export function RunningOrder({ entries }: { entries: readonly ShowEntry[] }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isShortSet = entries.length <= SHORT_SET_JOKE_COUNT && width < height;
  const ratio = isShortSet ? FONT_SIZE_RATIOS.short : FONT_SIZE_RATIOS.long;
  const fontSize = Math.max(Math.round(Math.min(width, height) * ratio), MIN_FONT_SIZE);
  const titleStyle = { fontSize, lineHeight: Math.round(fontSize * 1.2) };
  const numberStyle = {
    ...titleStyle,
    fontSize: fontSize * 0.7,
    minWidth: fontSize * (entries.length > 9 ? 0.9 : 0.5),
  };

  return (
    <View role="list" aria-label="Running order" style={{ gap: fontSize * 0.3 }}>
      {entries.map((entry, index) => (
        <View key={entry.jokeId} accessible role="listitem" style={styles.row}>
          <TimerText variant="bodyBold" style={numberStyle}>
            {index + 1}
          </TimerText>
          <TimerText variant="title" numberOfLines={2} style={[styles.title, titleStyle]}>
            {entry.title}
          </TimerText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
