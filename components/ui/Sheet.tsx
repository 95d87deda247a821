import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/design/scales';

import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  actions?: ButtonProps[];
  /** Set this when `children` is a list that scrolls and pads itself. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet(props: Props): ReactNode {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

/**
 * A sheet without its ModalLayer. Props cross the layer's portal one commit late, which makes a
 * native text input revert each keystroke, so the state of an input must be held inside the layer.
 */
export function SheetPanel({
  title,
  onClose,
  actions,
  hasOwnScrolling,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={[styles.window, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Animated.View
        entering={FadeInDown.duration(200)}
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={4} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {actions && <ActionBar actions={actions} />}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    flexShrink: 1,
    maxWidth: 560,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.gutter },
}));
