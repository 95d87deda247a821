import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE, TEXT_STYLES } from '@/lib/design/textStyles';
import { formatDuration } from '@/lib/format/duration';
import { formatCount } from '@/lib/format/text';
import type { Joke } from '@/lib/jokes/schema';
import { formatTargetDifference, getEstimate, isOverTarget } from '@/lib/setLists/estimate';

import { SetBar } from './SetBar';

interface Props {
  jokes: readonly Joke[];
  targetSec: number | null;
  onEditTarget: () => void;
}

/** The live estimate against the target. Its text grows less, to leave room for the panes. */
export function SetListSummary({ jokes, targetSec, onEditTarget }: Props): ReactNode {
  const styles = useStyles();
  const estimate = getEstimate(jokes);
  const isOver = isOverTarget(estimate, targetSec);
  const color = isOver ? 'error' : 'onSurface';
  const scaleLimit = { maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View accessible aria-live="polite" style={styles.estimate}>
          <AppText testID="set-list-total" variant="timeLarge" color={color} {...scaleLimit}>
            {estimate.isLowerBound && <Text style={styles.prefix}>{'at least '}</Text>}
            {formatDuration(estimate.totalSec)}
          </AppText>
          <AppText
            variant="smallBold"
            color={isOver ? 'error' : 'onSurfaceVariant'}
            {...scaleLimit}
          >
            {formatTargetDifference(estimate, targetSec) ?? formatCount(jokes.length, 'joke')}
          </AppText>
        </View>
        <Pressable
          role="button"
          onPress={onEditTarget}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <AppText
            variant="smallBold"
            color={targetSec ? 'onSurface' : 'primary'}
            isCentered
            {...scaleLimit}
          >
            {targetSec ? `Target ${formatDuration(targetSec)}` : 'Set target'}
          </AppText>
        </Pressable>
      </View>
      <SetBar jokes={jokes} targetSec={targetSec} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    marginHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  estimate: { flex: 1, minHeight: 66 },
  // No line height: on iOS a nested one would replace the total's and clip the digits.
  prefix: { fontSize: TEXT_STYLES.body.fontSize },
  target: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    maxWidth: '46%',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  pressed: { opacity: 0.6 },
}));
