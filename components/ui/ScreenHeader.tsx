import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/hooks/useLeaveGuard';
import { SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  /** Leave it out to put `children`, such as an input, where the title is. */
  title?: string;
  /** "Close" for a modal task, "Back" for a pushed screen. Both pass the screen's leave guard. */
  exit?: 'Back' | 'Close';
  /** Usually one IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit = 'Back', trailing, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={exit === 'Back' ? 'chevron-left' : 'close'} label={exit} onPress={goBack} />
      <View style={styles.title}>
        {children ?? (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
