import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shares the width of its row equally with its siblings, three to a row at most. */
  isStretched?: boolean;
  /** The fill when unselected. Use "surface" on a surfaceVariant background. */
  fill?: 'surfaceVariant' | 'surface';
}

export function Chip({
  label,
  isSelected,
  onPress,
  isStretched,
  fill = 'surfaceVariant',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        isStretched && styles.stretched,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          styles[fill],
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="smallBold"
          color={isSelected ? 'primary' : 'onSurface'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value> extends Pick<ChipProps, 'isStretched' | 'fill'> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among `options`. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  ...chipProps
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={groupStyles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const groupStyles = StyleSheet.create({
  group: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: SIZE.touchTarget },
  stretched: { flexBasis: '30%', flexGrow: 1 },
  pressed: { opacity: 0.6 },
  pill: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
  },
  stretchedPill: { paddingHorizontal: SPACING.xs },
  surface: { backgroundColor: colors.surface },
  surfaceVariant: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
