import { use, type ComponentProps, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';

import { TimerColorsContext } from './TimerColorsContext';

/** Text in the foreground color of the current slot phase. */
export function TimerText({
  style,
  ...props
}: Omit<ComponentProps<typeof AppText>, 'color'>): ReactNode {
  const { foreground } = use(TimerColorsContext);
  return (
    <AppText
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={[{ color: foreground }, style]}
      {...props}
    />
  );
}
