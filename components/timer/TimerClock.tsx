import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useTimer } from '@/contexts/TimerContext';
import { SPACING } from '@/lib/design/scales';
import { FONTS } from '@/lib/design/textStyles';
import { formatDuration } from '@/lib/format/duration';
import { joinDetails } from '@/lib/format/text';
import { DIGIT_BOX_HEIGHT, FONT_LINE_HEIGHT, getDigitFontSize } from '@/lib/timer/digitSize';
import { formatRemaining } from '@/lib/timer/slot';

import { TimerText } from './TimerText';

interface Props {
  slotSec: number | null;
  /** "Last minute", "Time", "Paused" or "Stopped". */
  label: string | null;
  /** Puts the label and the remaining time on one line, to leave the height to the digits. */
  isCompact: boolean;
}

/** The only component that renders on a tick. Each line keeps its height, so the digits never move. */
export function TimerClock({ slotSec, label, isCompact }: Props): ReactNode {
  const elapsedSec = useStore(useTimer().state, (state) => state.elapsedSec);
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width / 2, height: window.height / 2 });

  const time = formatDuration(elapsedSec);
  const remaining = formatRemaining(elapsedSec, slotSec);
  const captionSize = Math.round(Math.min(size.width / (isCompact ? 15 : 9.5), size.height / 7));
  const captionHeight = Math.ceil(captionSize * FONT_LINE_HEIGHT);
  const captionStyle = { fontSize: captionSize, height: captionHeight, lineHeight: captionHeight };
  const fontSize = getDigitFontSize(
    time,
    size.width,
    size.height - captionHeight * (isCompact ? 1 : 2),
  );

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.clock}>
      {!isCompact && (
        <TimerText
          aria-live="polite"
          variant="heading"
          allowFontScaling={false}
          style={captionStyle}
        >
          {label}
        </TimerText>
      )}
      {/* The text keeps its natural line height and overflows this box. iOS clips a tighter line. */}
      <View style={[styles.digitBox, { height: fontSize * DIGIT_BOX_HEIGHT }]}>
        <TimerText
          testID="timer-digits"
          role="timer"
          allowFontScaling={false}
          isCentered
          style={[
            styles.digits,
            {
              fontSize,
              height: fontSize * FONT_LINE_HEIGHT,
              lineHeight: fontSize * FONT_LINE_HEIGHT,
              top: (fontSize * (DIGIT_BOX_HEIGHT - FONT_LINE_HEIGHT)) / 2,
            },
          ]}
        >
          {time}
        </TimerText>
      </View>
      <TimerText variant="bodyBold" allowFontScaling={false} numberOfLines={1} style={captionStyle}>
        {isCompact ? joinDetails(label, remaining) : remaining}
      </TimerText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  digitBox: { alignSelf: 'stretch' },
  // Wider than its box, so that rounding cannot wrap the last digit.
  digits: {
    fontFamily: FONTS.extraBold,
    left: -SPACING.lg,
    position: 'absolute',
    right: -SPACING.lg,
  },
});
