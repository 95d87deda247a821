import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/lib/design/scales';

import { Card } from './Card';

export interface RowAction {
  label: string;
  onPress: () => void;
}

export interface RowCardProps extends PropsWithChildren {
  /** The accessible name of the whole row. */
  label: string;
  onPress?: () => void;
  onLongPress?: () => void;
  /** What a gesture on the row does, for screen readers. */
  actions?: RowAction[];
  /** Controls that stand beside the pressable part. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isLifted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A pressable list row. */
export function RowCard({
  label,
  actions,
  leading,
  trailing,
  isLifted,
  style,
  ...props
}: RowCardProps): ReactNode {
  return (
    <Card isLifted={isLifted} style={[styles.card, style]}>
      {leading}
      <Pressable
        role={props.onPress ? 'button' : undefined}
        aria-label={label}
        accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        style={({ pressed }) => [
          styles.body,
          !leading && styles.withoutLeading,
          !trailing && styles.withoutTrailing,
          pressed && props.onPress && styles.pressed,
        ]}
        {...props}
      />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  body: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  withoutLeading: { paddingLeft: SPACING.lg },
  withoutTrailing: { paddingRight: SPACING.lg },
  pressed: { opacity: 0.55 },
});
