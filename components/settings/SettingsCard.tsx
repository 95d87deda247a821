import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/lib/design/scales';

interface Props extends PropsWithChildren {
  title?: string;
  description?: string;
}

/** `children` are list items, which pad themselves, or a CardSection. */
export function SettingsCard({ title, description, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="small" color="onSurfaceVariant">
              {description}
            </AppText>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

export function CardSection({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  header: {
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
