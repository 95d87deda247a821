import { expect, test } from '@playwright/test';

import { ORIENTATIONS } from './gestures';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Starts the timer of a show with a 5:00 slot, on a clock that only the test advances. */
async function startTimer(page) {
  await page.clock.install();
  await page.goto('/shows/show-0?seed=demo');
  await press(page, 'Timer');
  await page.getByRole('button', { name: 'Start' }).waitFor();
  await page.clock.pauseAt(Date.now() + 600_000);
  await press(page, 'Start');
}

test('acceptance check 10: amber at 4:01, red at 5:01, and the time is saved', async ({ page }) => {
  await startTimer(page);
  const timerScreen = page.getByTestId('timer-screen');

  await page.clock.fastForward(241_000);
  await expect(timerScreen).toHaveCSS('background-color', 'rgb(255, 176, 0)');
  await page.clock.fastForward(60_000);
  await expect(timerScreen).toHaveCSS('background-color', 'rgb(200, 30, 30)');
  await press(page, 'Stop');
  await page.clock.resume();
  await press(page, 'Save as actual duration');

  await expect(page.getByRole('button', { name: /Actual.*5:01/ })).toBeVisible();
});

for (const [orientation, viewport] of Object.entries(ORIENTATIONS)) {
  test(`the digits do not shift between 1:11 and 4:08, in ${orientation}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await startTimer(page);

    async function measureDigitsAfter(deltaMs, expectedText) {
      await page.clock.runFor(deltaMs);
      const digits = page.getByTestId('timer-digits');
      await expect(digits).toHaveText(expectedText);
      return digits.evaluate((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { x, y, width } = range.getBoundingClientRect();
        return [x, y, width].map(Math.round);
      });
    }

    expect(await measureDigitsAfter(71_000, '1:11')).toEqual(
      await measureDigitsAfter(177_000, '4:08'),
    );
  });
}
