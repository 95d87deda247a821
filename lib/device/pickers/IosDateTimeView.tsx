import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { COLORS } from '@/lib/design/colors';
import type { DateTimeViewProps } from '@/lib/services/pickers';

/** A calendar for the date and wheels for the time. */
export function IosDateTimeView({
  mode,
  value,
  onChange,
  colorScheme,
}: DateTimeViewProps): ReactNode {
  return (
    <DateTimePicker
      testID="date-time-picker"
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      accentColor={COLORS[colorScheme].primary}
      themeVariant={colorScheme}
    />
  );
}
