import { test } from '@playwright/test';

import { captureScreen } from './capture';

test('not found', async ({ page }) => {
  await page.goto('/set-lists/missing');
  await page.getByRole('button', { name: 'Go back' }).waitFor();
  await captureScreen(page, 'not-found');
});
