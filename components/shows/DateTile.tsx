import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/design/scales';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';
import { getLocalDate, type ShowTime } from '@/lib/shows/localTime';

const TEXT_PROPS = { color: 'primary', maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE } as const;

/** The month and day of a show, and its year unless that is the current one. */
export function DateTile({ time }: { time: ShowTime }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { year, month, day } = getLocalDate(time);
  return (
    <View style={styles.tile}>
      <AppText variant="caption" {...TEXT_PROPS}>
        {month.toUpperCase()}
      </AppText>
      <AppText variant="time" style={styles.day} {...TEXT_PROPS}>
        {day}
      </AppText>
      {year !== new Date(clock.getWallMs()).getFullYear() && (
        <AppText variant="caption" {...TEXT_PROPS}>
          {year}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: RADIUS.field,
    justifyContent: 'center',
    marginLeft: -SPACING.xs,
    minHeight: 60,
    paddingVertical: SPACING.xs,
    width: 52,
  },
  day: { fontSize: 20, lineHeight: 24 },
}));
