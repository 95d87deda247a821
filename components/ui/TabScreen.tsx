import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SIZE, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Screen } from './Screen';

/** The bottom padding that lets the last row of a list scroll clear of the add button. */
export const ADD_BUTTON_CLEARANCE = SIZE.addButton + 2 * SPACING.lg;

interface Props extends PropsWithChildren {
  title: string;
  summary: string;
  /** The floating add button. `label` is its accessible name. */
  addButton?: { label: string; onPress: () => void };
}

/** The frame of a tab: a large title, a summary line and the add button. */
export function TabScreen({ title, summary, addButton, children }: Props): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <Screen omitsBottomInset>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <AppText
          role="heading"
          variant={isShort ? 'heading' : 'display'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {summary}
        </AppText>
      </View>
      <View style={[styles.content, isShort && addButton && styles.besideAddButton]}>
        {children}
      </View>
      {addButton && (
        <Pressable
          role="button"
          aria-label={addButton.label}
          onPress={() => addButton.onPress()}
          style={({ pressed }) => [styles.addButton, pressed && styles.pressed]}
        >
          <Icon name="plus" size={30} color="onPrimary" />
        </Pressable>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  shortHeader: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  content: { flex: 1 },
  // In landscape only three rows fit, and the button would cover the handle of one.
  besideAddButton: { marginRight: SIZE.addButton + SPACING.gutter },
  addButton: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderCurve: 'continuous',
    borderRadius: 22,
    bottom: SPACING.lg,
    boxShadow: `0 6px 16px ${colors.floatingShadow}`,
    height: SIZE.addButton,
    justifyContent: 'center',
    position: 'absolute',
    right: SPACING.gutter,
    width: SIZE.addButton,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.95 }] },
}));
