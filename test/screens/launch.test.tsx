import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { launchApp, press } from '@/test/support/launchApp';

test('the tab bar opens a tab', async () => {
  await launchApp();
  await press('Set Lists', 'tab');
  expect(screen.getByRole('heading', { name: 'Set Lists' })).toBeOnTheScreen();
});

test('an unknown route leads back to the jokes', async () => {
  await launchApp(createFakeServices(), '/no-such-page');
  await press('Go back');
  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});
