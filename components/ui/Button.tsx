import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { useColors } from '@/contexts/ThemeContext';
import type { ColorRole } from '@/lib/design/colors';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  danger: { fill: 'errorContainer', content: 'error' },
} as const satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      rippleColor={`${colors[content]}29`}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size={20} color={colors[content]} />}
        {!isBusy && icon && <Icon name={icon} size={22} color={content} />}
        <AppText variant="bodyBold" color={content} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.xs,
  },
  disabled: { opacity: 0.45 },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
