import type { ComponentType } from 'react';

import type { ColorScheme } from '@/lib/design/colors';

export type DateTimeMode = 'date' | 'time';

export interface DateTimeRequest {
  mode: DateTimeMode;
  /** Displayed in the device's time zone. */
  value: Date;
  /** Receives `value` with the part that `mode` names replaced. It is not called on cancel. */
  onChange: (value: Date) => void;
}

export interface DateTimeViewProps extends DateTimeRequest {
  colorScheme: ColorScheme;
}

/** Android presents its picker as a system dialog. iOS provides a view for the app to present. */
export type DateTimePicker =
  | { kind: 'dialog'; open(request: DateTimeRequest): void }
  | { kind: 'view'; View: ComponentType<DateTimeViewProps> };

export interface PickerServices {
  dateTimePicker: DateTimePicker;
}
