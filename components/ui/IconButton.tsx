import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import type { ColorRole } from '@/lib/design/colors';
import { RADIUS, SIZE } from '@/lib/design/scales';

import { Icon, type IconName } from './Icon';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** "plain" has no fill, for use inside a card or a field. */
  variant?: 'surface' | 'plain' | 'primary';
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...props}
    >
      <Icon name={icon} color={color ?? (variant === 'primary' ? 'onPrimary' : 'primary')} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: SIZE.touchTarget,
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
  surface: { backgroundColor: colors.surface },
  plain: {},
  primary: { backgroundColor: colors.primary },
  dimmed: { opacity: 0.5 },
}));
