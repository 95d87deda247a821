import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SIZE, SPACING } from '@/lib/design/scales';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

const MAX_ILLUSTRATION_HEIGHT = 220;

interface Props {
  illustration: IllustrationName;
  title: string;
  message?: string;
  actions?: ButtonProps[];
}

/** Fills the space of content that is empty, missing or failed, and says what to do next. */
export function EmptyState({ illustration, title, message, actions }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      <Illustration
        name={illustration}
        height={Math.min(height * (isShort ? 0.36 : 0.24), MAX_ILLUSTRATION_HEIGHT)}
      />
      <View style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="onSurfaceVariant" isCentered>
            {message}
          </AppText>
        )}
        <View style={styles.actions}>
          {actions?.map((action) => (
            <Button key={action.label} {...action} style={styles.button} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xl,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    // Lifts the content clear of a tab's add button.
    paddingBottom: SIZE.addButton + SPACING.xl,
  },
  shortContent: { flexDirection: 'row', gap: SPACING.xxl, paddingBottom: SPACING.sm },
  text: { flexShrink: 1, gap: SPACING.sm, maxWidth: 340, width: '100%' },
  actions: { alignSelf: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { minWidth: 148, paddingHorizontal: SPACING.lg },
});
