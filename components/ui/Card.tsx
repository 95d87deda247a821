import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/design/scales';

interface Props extends ViewProps {
  /** The card is being dragged. */
  isLifted?: boolean;
}

export function Card({ isLifted, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isLifted && styles.lifted, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.cardShadow}`,
  },
  lifted: { boxShadow: `0 0 0 2px ${colors.primary}, 0 8px 20px ${colors.floatingShadow}` },
}));
