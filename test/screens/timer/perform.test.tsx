import { screen } from '@testing-library/react-native';

import { addSetList, addShow } from '@/test/support/factories';
import { advanceTime, createDevice, launchApp, press } from '@/test/support/launchApp';

test('five taps lead from a set list to a running timer at a saved venue', async () => {
  const { services, setListId } = createDevice((store) => {
    addShow(store);
    return { setListId: addSetList(store, 'Tuesday mic', [], 300) };
  });
  await launchApp(services, `/set-lists/${setListId}`);

  await press('More');
  await press('Perform');
  await press(/The Back Room/, 'radio');
  await press(/^Save and/);
  await press('Start');
  await advanceTime(1000);

  expect(screen.getByText('4:59 left')).toBeOnTheScreen();
});
