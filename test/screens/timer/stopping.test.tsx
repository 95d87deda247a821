import { screen } from '@testing-library/react-native';

import { advanceTime, press, pressSystemBack, restartApp } from '@/test/support/launchApp';

import { getActualSec, getDigits, openTimer } from './openTimer';

const SAVE = 'Save as actual duration';

async function runFor65Seconds(showFields) {
  const services = await openTimer(showFields);
  await press('Start');
  await advanceTime(65_000);
  return services;
}

test('the time at the press of Stop is saved', async () => {
  const services = await runFor65Seconds();
  await press('Stop');
  await advanceTime(20_000);
  await press(SAVE);
  expect(getActualSec(services)).toBe(65);
});

test('"Keep going" loses no time', async () => {
  await runFor65Seconds();
  await press('Stop');
  await advanceTime(20_000);
  await press('Keep going');
  expect(getDigits()).toBe('1:25');
});

test('Discard keeps the earlier duration', async () => {
  const services = await runFor65Seconds({ actualSec: 292 });
  await press('Stop');
  await press('Discard');
  expect(getActualSec(services)).toBe(292);
});

test('Stop says which duration a save replaces', async () => {
  await runFor65Seconds({ actualSec: 292 });
  await press('Stop');
  expect(screen.getByText('Saving replaces the saved 4:52.')).toBeOnTheScreen();
});

test.each([
  ['Close', () => press('Close')],
  ['the system back', pressSystemBack],
])('leaving by %s while running offers the Stop choices', async (_name, leave) => {
  await runFor65Seconds();
  await leave();
  expect(screen.getByRole('button', { name: SAVE })).toBeOnTheScreen();
});

test.each([SAVE, 'Discard'])('after "%s" the next timer starts from zero', async (choice) => {
  await runFor65Seconds();
  for (const label of ['Stop', choice, 'Timer']) await press(label);
  expect(getDigits()).toBe('0:00');
});

test('a saved timer does not reopen at the next launch', async () => {
  const services = await runFor65Seconds();
  await press('Stop');
  await press(SAVE);
  await restartApp(services);
  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});

describe('when writes fail', () => {
  async function failSave() {
    const services = await runFor65Seconds();
    services.databaseFile.failWrites();
    await press('Stop');
    await press(SAVE);
    await advanceTime(10_000);
    return services;
  }

  test('the measured time stays on screen', async () => {
    await failSave();
    await press('Not now');
    expect(getDigits()).toBe('1:05');
  });

  test('Retry saves the measured time', async () => {
    const services = await failSave();
    services.databaseFile.allowWrites();
    await press('Retry');
    expect(getActualSec(services)).toBe(65);
  });

  test('the timer runs and says that it would not survive a kill', async () => {
    const services = await openTimer();
    services.databaseFile.failWrites();
    await press('Start');
    await advanceTime(3000);
    expect(getDigits()).toBe('0:03');
    expect(screen.getByText(/this time is lost if Tightset closes/)).toBeOnTheScreen();
  });
});
