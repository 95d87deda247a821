import { screen } from '@testing-library/react-native';

import { COLORS } from '@/lib/design/colors';
import packageJson from '@/package.json';
import { createFakeServices } from '@/test/fakes/services';
import { killApp, launchApp, press } from '@/test/support/launchApp';

import { pressAndFinishTask } from './support';

const openSettings = (services = createFakeServices()) => launchApp(services, '/settings');
const toggleCrashReports = () => pressAndFinishTask('Keep crash reports', 'switch');

async function openSettingsWithCrashReport() {
  const services = await openSettings();
  await toggleCrashReports();
  services.emitUncaughtError(new RangeError('Airport bit'));
  killApp(services);
  return openSettings(services);
}

test('Appearance applies at once', async () => {
  await openSettings();
  await press('Dark', 'radio');
  expect(screen.getByText('Export by e-mail')).toHaveStyle({ color: COLORS.dark.onSurface });
});

test('Appearance survives a restart', async () => {
  const services = await openSettings();
  await press('Dark', 'radio');
  killApp(services);
  await openSettings(services);
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('About shows the version and where the data is kept', async () => {
  await openSettings();
  expect(screen.getByText(`Tightset ${packageJson.version}`)).toBeOnTheScreen();
  expect(screen.getByText(/are kept on this phone/)).toBeOnTheScreen();
});

test('Venues opens the venue list', async () => {
  await openSettings();
  await press('Venues');
  expect(screen.getByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
});

describe('crash reports', () => {
  test('are off at first, and then nothing is logged', async () => {
    const { crashLogFile, emitUncaughtError } = await openSettings();
    emitUncaughtError(new Error());
    expect(screen.getByRole('switch', { name: 'Keep crash reports' })).not.toBeChecked();
    expect(crashLogFile.read()).toBe('');
  });

  test('are sent only when the user e-mails them, with no user text', async () => {
    const { mail } = await openSettingsWithCrashReport();
    expect(mail.messages).toEqual([]);

    await pressAndFinishTask('E-mail the crash log');
    expect(mail.messages[0].attachments[0].text).toMatch(/RangeError\n {2}at /);
    expect(JSON.stringify(mail.messages)).not.toContain('Airport');
  });

  test('are erased, and no longer logged, when they are turned off', async () => {
    const { crashLogFile, emitUncaughtError } = await openSettingsWithCrashReport();
    await toggleCrashReports();
    emitUncaughtError(new Error());
    expect(crashLogFile.read()).toBe('');
    expect(screen.queryByText('E-mail the crash log')).toBeNull();
  });

  test('stay off and offer Retry when the choice cannot be saved', async () => {
    const { keyValueStore } = await openSettings();
    keyValueStore.failsWrites = true;
    await toggleCrashReports();
    expect(keyValueStore.values.has('crashReportsOn')).toBe(false);

    keyValueStore.failsWrites = false;
    await pressAndFinishTask('Retry');
    expect(screen.getByRole('switch', { name: 'Keep crash reports' })).toBeChecked();
  });
});
