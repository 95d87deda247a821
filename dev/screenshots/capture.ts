import { test, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../output/screenshots');
const SETTLE_MS = 350;

/** Saves the page in both color schemes as <viewport>/<name>-<scheme>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}-${colorScheme}.png`),
    });
  }
}
