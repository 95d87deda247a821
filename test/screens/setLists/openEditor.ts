import { addJoke, addSetList } from '@/test/support/factories';
import { createDevice, launchApp, press } from '@/test/support/launchApp';

const DURATIONS = { Airport: 150, Checkout: 105, Landlord: 0 };

export function createDeviceWithJokes(seed = (store, jokeIds) => undefined) {
  return createDevice((store) => {
    const jokeIds = Object.fromEntries(
      Object.entries(DURATIONS).map(([title, durationSec]) => [
        title,
        addJoke(store, title, { durationSec, notes: `Notes on ${title}` }),
      ]),
    );
    seed(store, jokeIds);
    return { jokeIds };
  });
}

/** Opens the set list "Tuesday mic", which holds `titles`, from the Set Lists tab. */
export async function openEditor(titles = [], targetSec = null) {
  const device = createDeviceWithJokes((store, jokeIds) =>
    addSetList(
      store,
      'Tuesday mic',
      titles.map((title) => jokeIds[title]),
      targetSec,
    ),
  );
  await launchApp(device.services, '/set-lists');
  await press(/^Tuesday mic/);
  return device;
}
