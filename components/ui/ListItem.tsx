import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { SPACING } from '@/lib/design/scales';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ListItemProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  description?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a menu or of a settings card. */
export function ListItem({
  icon,
  label,
  description,
  trailing,
  isDestructive,
  ...props
}: ListItemProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      style={({ pressed }) => [styles.row, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    >
      <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={isDestructive ? 'error' : 'onSurface'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  dimmed: { opacity: 0.55 },
  text: { flex: 1 },
});
