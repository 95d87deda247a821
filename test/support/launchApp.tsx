import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { openDataStore } from '@/lib/store/dataStore';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';

/** Advances Jest's fake timers, which are on from the first launch, and flushes React. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Creates a fake device whose database `seed` has filled. Returns what `seed` returns, too. */
export function createDevice(seed = (store) => undefined) {
  const services = createFakeServices();
  return { services, ...seed(openDataStore(services)) };
}

/** Starts the app's real routes on `services`. */
export async function launchApp(services: FakeServices = createFakeServices(), initialUrl = '/') {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl, wrapper });
  await advanceTime();
  await advanceTime();
  return services;
}

/** Ends the app as the system does: no timer fires and nothing is written on the way out. */
export function killApp(services: FakeServices) {
  services.databaseFile.failWrites();
  screen.unmount();
  // clearAllTimers also rewinds the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  services.lifecycle.removeAllListeners();
  services.keepAwake.activeTags.clear();
  services.databaseFile.allowWrites();
}

export async function restartApp(services: FakeServices) {
  killApp(services);
  await launchApp(services);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Android's back control, or the pop that iOS's swipe dispatches. */
export async function pressSystemBack() {
  act(() => (Platform.OS === 'android' ? BackHandler.mockPressBack() : router.back()));
  await advanceTime();
}
