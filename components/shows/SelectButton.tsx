import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getFieldFrameStyle } from '@/components/ui/fieldFrame';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/design/scales';

interface Props {
  /** The accessible name is "<label>, <value>". */
  label: string;
  value: string;
  icon?: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like an input and opens a picker. */
export function SelectButton({ label, value, icon, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={({ pressed }) => [styles.frame, style, pressed && styles.pressed]}
    >
      <AppText numberOfLines={2} style={styles.value}>
        {value}
      </AppText>
      {icon && <Icon name={icon} />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    ...getFieldFrameStyle(colors),
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pressed: { opacity: 0.6 },
  // With flexGrow, Yoga would measure the button as the full width of its row.
  value: { flexShrink: 1 },
}));
