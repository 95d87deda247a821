import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimeRequest, PickerServices } from '@/lib/services/pickers';

import { IosDateTimeView } from './IosDateTimeView';

function openAndroidDialog({ mode, value, onChange }: DateTimeRequest): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) });
}

export function createDevicePickerServices(): PickerServices {
  return {
    dateTimePicker:
      Platform.OS === 'android'
        ? { kind: 'dialog', open: openAndroidDialog }
        : { kind: 'view', View: IosDateTimeView },
  };
}
