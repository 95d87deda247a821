import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useAppColorScheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/lib/design/scales';
import type { DateTimeMode, DateTimeRequest } from '@/lib/services/pickers';
import {
  applyPickerDate,
  formatLocalDate,
  formatLocalTime,
  toPickerDate,
  type ShowTime,
} from '@/lib/shows/localTime';

import { SelectButton } from './SelectButton';

const LABELS: Record<DateTimeMode, string> = { date: 'Date', time: 'Time' };

interface Props {
  value: ShowTime;
  onChange: (value: ShowTime) => void;
}

/** The local date and time of a show, each of which opens the platform's picker. */
export function DateTimeField({ value, onChange }: Props): ReactNode {
  const { dateTimePicker } = useServices();
  const colorScheme = useAppColorScheme();
  const [sheetMode, setSheetMode] = useState<DateTimeMode | null>(null);
  const closeSheet = (): void => setSheetMode(null);

  function createRequest(mode: DateTimeMode): DateTimeRequest {
    return {
      mode,
      value: toPickerDate(value),
      onChange: (pickerDate) => onChange(applyPickerDate(value, pickerDate)),
    };
  }

  function openPicker(mode: DateTimeMode): void {
    Keyboard.dismiss();
    if (dateTimePicker.kind === 'dialog') dateTimePicker.open(createRequest(mode));
    else setSheetMode(mode);
  }

  return (
    <Field label="Date and time">
      <View style={styles.row}>
        <SelectButton
          label={LABELS.date}
          value={formatLocalDate(value)}
          onPress={() => openPicker('date')}
          style={styles.button}
        />
        <SelectButton
          label={LABELS.time}
          value={formatLocalTime(value)}
          onPress={() => openPicker('time')}
          style={styles.button}
        />
      </View>
      {sheetMode !== null && dateTimePicker.kind === 'view' && (
        <Sheet
          title={LABELS[sheetMode]}
          onClose={closeSheet}
          actions={[{ label: 'Done', onPress: closeSheet }]}
        >
          <View style={styles.picker}>
            <dateTimePicker.View {...createRequest(sheetMode)} colorScheme={colorScheme} />
          </View>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  // iOS's pickers have a fixed width of about 320 points, so they also use the sheet's gutters.
  picker: { alignItems: 'center', marginHorizontal: -SPACING.gutter },
});
