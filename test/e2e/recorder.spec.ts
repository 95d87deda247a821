import { expect, test } from '@playwright/test';

const SHOW_URL = '/shows/show-0?seed=demo';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function startRecording(page, query = '') {
  await page.goto(`${SHOW_URL}&${query}`);
  await getButton(page, 'Record').click();
  await getButton(page, 'Start').click();
}

/** Waits until the clock reaches `clockText`, which as m:ss sorts like the time. */
function waitForClock(page, clockText) {
  return page.waitForFunction(
    (text) => document.querySelector('[role="timer"]').textContent >= text,
    clockText,
  );
}

/** Presses Stop from within the page, so that a slow test runner does not lengthen the audio. */
function stopAt(page, clockText) {
  return page.waitForFunction((text) => {
    const isDue = document.querySelector('[role="timer"]').textContent >= text;
    if (isDue) document.querySelector('[aria-label="Stop"]').click();
    return isDue;
  }, clockText);
}

/** Presses Play, and decodes the file that the page's audio element then plays. */
async function playAndDecode(page) {
  await getButton(page, 'Play').click();
  await page.waitForFunction(() => document.querySelector('audio')?.currentTime > 0.5);
  return page.evaluate(async () => {
    const bytes = await (await fetch(document.querySelector('audio').src)).arrayBuffer();
    const brand = new TextDecoder().decode(bytes.slice(4, 12));
    const audio = await new OfflineAudioContext(1, 1, 44100).decodeAudioData(bytes);
    const peak = audio.getChannelData(0).reduce((max, sample) => Math.max(max, sample), 0);
    return { brand, durationSec: audio.duration, channelCount: audio.numberOfChannels, peak };
  });
}

test('acceptance check 8: a denied microphone shows the message and Settings', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.goto(`${SHOW_URL}&microphone=denied`);
  await getButton(page, 'Record').click();

  await expect(
    page.getByText('Microphone access is off. Enable it in Settings or use the timer.'),
  ).toBeVisible();
  await getButton(page, 'Settings').click();
  expect(errors).toEqual([]);
});

test('acceptance check 9: 10 s of recording is listed and plays back', async ({ page }) => {
  await startRecording(page);
  await stopAt(page, '0:10');

  await expect(page.getByRole('slider', { name: 'Position' })).toContainText(/0:1[01]/);
  const decoded = await playAndDecode(page);
  expect(decoded).toMatchObject({ brand: 'ftypM4A ', channelCount: 1 });
  expect(Math.abs(decoded.durationSec - 10)).toBeLessThan(1.5);
  expect(decoded.peak).toBeGreaterThan(0.005);
});

test('a reload at 90 s recovers a playable recording of about 1:30', async ({ page }) => {
  await startRecording(page, 'recordedSec=88');
  await waitForClock(page, '1:30');
  await page.goto(SHOW_URL);

  await expect(page.getByText('Recording recovered')).toBeVisible();
  await getButton(page, 'OK').click();
  expect(Math.abs((await playAndDecode(page)).durationSec - 90)).toBeLessThan(5);
});

test('audio on both sides of a call decodes as one recording', async ({ page }) => {
  await startRecording(page);
  await waitForClock(page, '0:01');
  await page.evaluate(() => dispatchEvent(new Event('callstart')));
  await expect(page.getByText('Paused — interrupted')).toBeVisible();
  await page.evaluate(() => dispatchEvent(new Event('callend')));
  await stopAt(page, '0:05');

  expect(Math.abs((await playAndDecode(page)).durationSec - 5)).toBeLessThan(1.5);
});

test('dragging the scrubber sets where playback starts', async ({ page }) => {
  await startRecording(page, 'recordedSec=98');
  await stopAt(page, '1:40');
  const scrubber = page.getByTestId('scrubber');
  await scrubber.hover({ position: { x: 10, y: 20 } });
  const box = await scrubber.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + 20, { steps: 5 });
  await page.mouse.up();
  await getButton(page, 'Play').click();

  await page.waitForFunction(() => document.querySelector('audio')?.paused === false);
  const positionSec = await page.evaluate(() => document.querySelector('audio').currentTime);
  expect(Math.abs(positionSec - 50)).toBeLessThan(6);
});
