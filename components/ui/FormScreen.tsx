import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SIZE, SPACING } from '@/lib/design/scales';

import { ActionBar } from './ActionBar';
import type { ButtonProps } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const ACTION_BAR_HEIGHT = SIZE.button + 2 * SPACING.md;

interface Props extends PropsWithChildren {
  title: string;
  headerTrailing?: ReactNode;
  actions: ButtonProps[];
}

/** A modal editor. Its focused field and its buttons stay above the keyboard. */
export function FormScreen({ title, headerTrailing, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In landscape the keyboard leaves room for the field or for the buttons, but not for both. An
  // iPad's sheet can end above the bottom of the window, where the bar would rise too far.
  const isBarSticky = !useWindowLayout().isShort && !(Platform.OS === 'ios' && Platform.isPad);
  return (
    <Screen>
      <ScreenHeader title={title} exit="Close" trailing={headerTrailing} />
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xl + (isBarSticky ? ACTION_BAR_HEIGHT : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={isBarSticky}
        offset={{ opened: insets.bottom }}
        style={styles.bar}
      >
        <ActionBar actions={actions} />
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  bar: { backgroundColor: colors.background },
}));
