import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';

import { Button, type ButtonProps } from './Button';

/** At the default text size. Where enlarged text leaves less than this, the buttons stack. */
const MIN_BUTTON_WIDTH = 90;

/** The buttons at the bottom of a screen or sheet, side by side. The main action goes last. */
export function ActionBar({ actions }: { actions: ButtonProps[] }): ReactNode {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowLayout().fontScale;
  return (
    <View style={styles.bar}>
      {actions.map((action, index) => (
        <Button key={index} {...action} style={[styles.button, { flexBasis }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
