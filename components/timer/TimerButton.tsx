import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { use, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';

import { TimerColorsContext } from './TimerColorsContext';
import { TimerText } from './TimerText';

export const TIMER_BUTTON_HEIGHT = 68;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** "round" and "iconOnly" show the icon alone. */
  shape?: 'large' | 'medium' | 'iconOnly' | 'round';
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button in the colors of the current slot phase. */
export function TimerButton({
  label,
  onPress,
  icon,
  shape = 'large',
  isPrimary,
  style,
}: Props): ReactNode {
  const { background, foreground, control } = use(TimerColorsContext);
  const color = isPrimary ? background : foreground;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[shape],
        { backgroundColor: isPrimary ? foreground : control },
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && (
        <MaterialCommunityIcons
          aria-hidden
          name={icon}
          size={shape === 'round' ? 24 : 28}
          color={color}
        />
      )}
      {(shape === 'large' || shape === 'medium') && (
        <TimerText
          variant="bodyBold"
          isCentered
          style={[styles.label, shape === 'large' && styles.largeLabel, { color }]}
        >
          {label}
        </TimerText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center' },
  large: {
    borderRadius: RADIUS.sheet,
    minHeight: TIMER_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
  iconOnly: {
    borderRadius: RADIUS.sheet,
    minHeight: TIMER_BUTTON_HEIGHT,
    minWidth: TIMER_BUTTON_HEIGHT,
  },
  medium: { borderRadius: RADIUS.card, minHeight: SIZE.button, paddingHorizontal: SPACING.md },
  round: { borderRadius: RADIUS.pill, height: SIZE.touchTarget, width: SIZE.touchTarget },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 20, lineHeight: 28 },
});
