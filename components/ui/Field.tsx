import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/lib/design/scales';

import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  label: string;
  error?: string;
  /** Shown in the error color at the end of the label's line. */
  counter?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labeled control or section, with its error message below. */
export function Field({ label, error, counter, style, children }: Props): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="smallBold" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="smallBold" color="error">
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

export function ErrorText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="error">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
