import { test, type Page } from '@playwright/test';

import { captureScreen } from './capture';

async function openTimer(page: Page, path: string): Promise<void> {
  await page.clock.install();
  await page.goto(path);
  await page.getByRole('button', { name: 'Start' }).waitFor();
}

async function press(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

test('3 jokes', async ({ page }) => {
  await openTimer(page, '/shows/show-0/timer?seed=demo');
  await captureScreen(page, 'timer-ready');
  await press(page, 'Slot');
  await captureScreen(page, 'timer-slot');
  await press(page, 'Done');
  await page.getByRole('switch', { name: 'Record audio' }).click();
  await press(page, 'Start');
  await page.getByText('Recording ·').waitFor();
  await page.clock.fastForward('02:46');
  await captureScreen(page, 'timer-running');
  await page.clock.fastForward('01:14');
  await captureScreen(page, 'timer-last-minute');
  await press(page, 'Pause');
  await captureScreen(page, 'timer-paused');
  await press(page, 'Resume');
  await page.clock.fastForward('01:00');
  await captureScreen(page, 'timer-over');
  await press(page, 'Hide running order');
  await captureScreen(page, 'timer-order-hidden');
  await press(page, 'Stop');
  await captureScreen(page, 'timer-stopped');
  await page.evaluate(() => (globalThis.failsDatabaseWrites = true));
  await press(page, 'Save as actual duration');
  await captureScreen(page, 'timer-write-failed');
});

test('25 jokes', async ({ page }) => {
  await openTimer(page, '/shows/show-3/timer?seed=demo');
  await press(page, 'Start');
  await page.clock.fastForward('12:00');
  await captureScreen(page, 'timer-long-set');
  await page.clock.fastForward('49:04');
  await captureScreen(page, 'timer-over-an-hour');
});

test('no jokes, no slot and no microphone', async ({ page }) => {
  await openTimer(page, '/shows/show-4/timer?seed=demo&microphone=denied');
  await page.getByRole('switch', { name: 'Record audio' }).click();
  await captureScreen(page, 'timer-ready-denied');
  await press(page, 'Start');
  await page.clock.fastForward('00:42');
  await captureScreen(page, 'timer-no-jokes');
});

test('long text', async ({ page }) => {
  await openTimer(page, '/shows/show-0/timer?seed=long');
  await press(page, 'Start');
  await captureScreen(page, 'timer-long-text');
});
