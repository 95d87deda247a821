import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDevicePickerServices } from '@/lib/device/pickers';
import { createFakeServices } from '@/test/fakes/services';
import { launchApp, press } from '@/test/support/launchApp';

// On Android the library requires these native modules at import. Its mock never calls them.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC\w+Picker$/.test(name) ? {} : registry.getEnforcing(name)),
  };
});

/** Operates the library's picker: its Jest mock of Android's dialog, or its iOS host component. */
const picker = Platform.select({
  android: {
    async choose(buttonName, date) {
      mockAndroidDialogDateChange(date);
      await press(buttonName);
    },
    async cancel(buttonName) {
      mockAndroidDialogDismissal();
      await press(buttonName);
    },
  },
  ios: {
    async choose(buttonName, date) {
      await press(buttonName);
      fireEvent(screen.getByTestId('date-time-picker'), 'change', {
        nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
      });
      await press('Done');
    },
    async cancel(buttonName) {
      await press(buttonName);
      await press('Close');
    },
  },
});

beforeEach(() =>
  launchApp({ ...createFakeServices(), ...createDevicePickerServices() }, '/shows/new'),
);

test('the device picker sets the date', async () => {
  await picker.choose(/^Date, /, new Date(2026, 6, 4, 20, 15));
  expect(screen.getByRole('button', { name: 'Date, Sat, Jul 4, 2026' })).toBeOnTheScreen();
});

test('the device picker sets the time', async () => {
  await picker.choose(/^Time, /, new Date(2026, 6, 4, 20, 15));
  expect(screen.getByRole('button', { name: 'Time, 8:15 PM' })).toBeOnTheScreen();
});

test('canceling the device picker leaves the form untouched', async () => {
  await picker.cancel(/^Date, /);
  await press('Cancel');
  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});
