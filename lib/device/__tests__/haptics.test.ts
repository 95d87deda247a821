import { Platform, Vibration } from 'react-native';

import { deviceHaptics } from '../haptics';

test('three pulses use the pattern format of the platform', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  deviceHaptics.vibrate(3);
  expect(vibrate).toHaveBeenCalledWith(
    Platform.select({ ios: [0, 650, 650], android: [0, 400, 250, 400, 250, 400] }),
  );
});
