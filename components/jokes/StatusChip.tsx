import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/design/scales';
import { STATUS_LABELS } from '@/lib/jokes/labels';
import type { JokeStatus } from '@/lib/jokes/schema';

export function StatusChip({ status }: { status: JokeStatus }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[status]]}>
      <AppText variant="caption" color={status}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
  solid: { backgroundColor: colors.solidContainer },
  working: { backgroundColor: colors.workingContainer },
}));
