import { screen } from '@testing-library/react-native';

import { addJoke, addSetList, addShow } from '@/test/support/factories';
import { createDevice, launchApp, press } from '@/test/support/launchApp';

/** Opens the timer from Show Detail. By default the show has two jokes and a 5:00 slot. */
export async function openTimer(showFields = {}) {
  const { services, showId } = createDevice((store) => {
    const setListId = addSetList(store, 'Tuesday mic', [
      addJoke(store, 'Airport'),
      addJoke(store, 'Checkout'),
    ]);
    return { showId: addShow(store, { setListId, slotSec: 300, ...showFields }) };
  });
  await launchApp(services, `/shows/${showId}`);
  await press('Timer');
  return services;
}

export const getDigits = () =>
  screen.getByTestId('timer-digits', { includeHiddenElements: true }).props.children;

export const getActualSec = (services) =>
  services.databaseFile.getAll('SELECT actualSec FROM show')[0].actualSec;
