import { act, screen } from '@testing-library/react-native';

import * as TimerText from '@/components/timer/TimerText';
import { advanceTime, killApp, launchApp, press, typeText } from '@/test/support/launchApp';

import { getActualSec, getDigits, openTimer } from './openTimer';

const [BLACK, AMBER, RED] = ['#000000', '#FFB000', '#C81E1E'];

const expectBackground = (backgroundColor) =>
  expect(screen.getByTestId('timer-screen')).toHaveStyle({ backgroundColor });

async function startTimer(showFields) {
  const services = await openTimer(showFields);
  await press('Start');
  return services;
}

test('acceptance check 10: amber at 4:01, red at 5:01, and 301 seconds saved', async () => {
  const services = await startTimer();
  await advanceTime(241_000);
  expectBackground(AMBER);
  await advanceTime(60_000);
  expectBackground(RED);
  await press('Stop');
  await press('Save as actual duration');
  expect(getActualSec(services)).toBe(301);
});

test.each([
  [239_900, '3:59', '1:01 left', BLACK, null],
  [240_000, '4:00', '1:00 left', AMBER, 'Last minute'],
  [299_900, '4:59', '0:01 left', AMBER, 'Last minute'],
  [300_000, '5:00', '0:00 left', RED, 'Time'],
  [301_000, '5:01', '+0:01 over', RED, 'Time'],
])(
  'at %i ms the digits, the remaining time, the color and the label agree',
  async (elapsedMs, digits, remaining, color, label) => {
    await startTimer();
    await advanceTime(elapsedMs);
    expect(getDigits()).toBe(digits);
    expect(screen.getByText(remaining)).toBeOnTheScreen();
    expectBackground(color);
    expect(screen.queryByText(/^(Last minute|Time)$/)?.props.children ?? null).toBe(label);
  },
);

test('a one-minute slot is black until Start and then amber', async () => {
  await openTimer({ slotSec: 60 });
  expectBackground(BLACK);
  await press('Start');
  expectBackground(AMBER);
});

test('after 241 seconds of sleep from 1:00 it returns at 5:01 and red', async () => {
  const services = await startTimer();
  await advanceTime(60_000);
  act(() => {
    services.lifecycle.setActive(false);
    services.clock.shiftWallClock(241_000);
    services.lifecycle.setActive(true);
  });
  expect(getDigits()).toBe('5:01');
  expectBackground(RED);
});

test('a clock change in the foreground changes nothing', async () => {
  const services = await startTimer();
  services.clock.shiftWallClock(3_600_000);
  await advanceTime(5000);
  expect(getDigits()).toBe('0:05');
});

test('Pause holds the time and says so', async () => {
  await startTimer();
  await advanceTime(5000);
  await press('Pause');
  await advanceTime(60_000);
  expect(getDigits()).toBe('0:05');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('a launch after a kill reopens the timer at the right time', async () => {
  const services = await startTimer();
  await advanceTime(65_000);
  killApp(services);
  jest.advanceTimersByTime(30_000);
  await launchApp(services);
  await advanceTime(1000);
  expect(getDigits()).toBe('1:36');
});

test('a tick renders only the text of the clock', async () => {
  const renderText = jest.spyOn(TimerText, 'TimerText');
  await startTimer();
  await advanceTime(9000);
  renderText.mockClear();
  await advanceTime(1000);
  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual([null, '0:10', '4:50 left']);
});

test('a slot that is set before Start is used and stored', async () => {
  const services = await openTimer({ slotSec: null });
  await press('Slot, None');
  await typeText('Slot minutes', '7');
  await press('Done');
  expect(screen.getByText('7:00 left')).toBeOnTheScreen();
  expect(services.databaseFile.getAll('SELECT slotSec FROM show')).toEqual([{ slotSec: 420 }]);
});

test('the running order can be hidden', async () => {
  await startTimer();
  expect(screen.getByText('Checkout')).toBeOnTheScreen();
  await press('Hide running order');
  expect(screen.queryByText('Checkout')).toBeNull();
});

test('the screen stays on while the timer is open', async () => {
  const { keepAwake } = await openTimer();
  expect([...keepAwake.activeTags]).toEqual(['timer']);
  await press('Close');
  expect([...keepAwake.activeTags]).toEqual([]);
});

describe('vibration', () => {
  test('is off at first', async () => {
    const { haptics } = await startTimer({ slotSec: 65 });
    await advanceTime(70_000);
    expect(haptics.pulseCounts).toEqual([]);
  });

  test('pulses once at the last minute and three times at the end', async () => {
    const { haptics } = await openTimer({ slotSec: 65 });
    await press('Vibrate at warnings', 'switch');
    await press('Start');
    await advanceTime(70_000);
    expect(haptics.pulseCounts).toEqual([1, 3]);
  });
});

test.each(['Record audio', 'Vibrate at warnings'])('"%s" is remembered', async (name) => {
  const services = await openTimer();
  await press(name, 'switch');
  const path = `/shows/${services.databaseFile.getAll('SELECT id FROM show')[0].id}/timer`;
  killApp(services);
  await launchApp(services, path);
  expect(screen.getByRole('switch', { name })).toBeChecked();
});
