import { test, type Page } from '@playwright/test';

import { captureScreen } from './capture';

const RECORDER_URL = '/shows/show-0/record?seed=demo';

async function press(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Records until the clock reads 3:12 and the meter is full. */
async function record(page: Page, query = ''): Promise<void> {
  await page.goto(`${RECORDER_URL}&recordedSec=188&${query}`);
  await press(page, 'Start');
  await page.getByText('3:12').waitFor();
}

async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `recorder-${name}`);
}

for (const [name, query, text] of [
  ['ready', '', 'Ready'],
  ['asking', 'microphone=asking', 'Allow the microphone'],
  ['denied', 'microphone=denied', 'Microphone access is off'],
  ['storage', 'freeBytes=1000', 'Not enough storage'],
] as const) {
  test(`recorder ${name}`, async ({ page }) => {
    await page.goto(`${RECORDER_URL}&${query}`);
    await captureText(page, text, name);
  });
}

test('recorder with a busy microphone', async ({ page }) => {
  await page.goto(`${RECORDER_URL}&microphone=busy`);
  await press(page, 'Start');
  await captureText(page, 'Couldn’t start recording', 'busy');
});

test('recorder while recording', async ({ page }) => {
  await record(page);
  await captureScreen(page, 'recorder-recording');
  await page.evaluate(() => dispatchEvent(new Event('callstart')));
  await captureText(page, 'Paused — interrupted', 'interrupted');
  await page.evaluate(() => dispatchEvent(new Event('callend')));
  await press(page, 'Pause');
  await captureText(page, 'Paused', 'paused');
  await press(page, 'Close');
  await captureText(page, 'Stop and save?', 'leaving');
});

for (const [name, text] of [
  ['silent', 'No sound detected'],
  ['foreground', 'Keep Tightset open'],
] as const) {
  test(`recorder warning ${name}`, async ({ page }) => {
    await record(page, `microphone=${name}`);
    await captureText(page, text, name);
  });
}

test('recorder while saving', async ({ page }) => {
  await record(page, 'files=stalled');
  await press(page, 'Stop');
  await captureText(page, 'Saving…', 'saving');
});

test('recorder after a failed save', async ({ page }) => {
  await record(page, 'files=unreadable');
  await press(page, 'Stop');
  await captureText(page, 'Recording not saved yet', 'failed');
  await page.goto('/shows/show-0?files=unreadable');
  await press(page, 'Not now');
  await captureText(page, 'Save recording', 'unsaved');
});

test('recordings of a show', async ({ page }) => {
  await record(page);
  await page.goto('/shows/show-0');
  await captureText(page, 'Recording recovered', 'recovered');
  await press(page, 'OK');
  for (let count = 0; count < 7; count++) await press(page, 'Forward 10 seconds');
  await press(page, 'Play');
  await captureScreen(page, 'recorder-playing');
  await press(page, 'Delete recording');
  await captureText(page, 'Delete this recording?', 'delete');
  await page.goto('/shows/show-0?files=missing');
  await captureText(page, 'Audio file not on this phone', 'missing');
});
