import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';

import { Button, type ButtonProps } from './Button';

/** The buttons at the bottom of a screen or sheet, side by side. The main action goes last. */
export function ActionBar({ actions }: { actions: ButtonProps[] }): ReactNode {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.bar}>
      {actions.map((action, index) => (
        <Button
          key={index}
          {...action}
          icon={hasLargeText ? undefined : action.icon}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  button: { flex: 1 },
});
