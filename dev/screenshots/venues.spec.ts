import { test } from '@playwright/test';

import { captureScreen } from './capture';

for (const [name, query] of Object.entries({ empty: '', full: '?seed=demo', long: '?seed=long' })) {
  test(`venues, ${name}`, async ({ page }) => {
    await page.goto(`/venues${query}`);
    await page.getByRole('heading', { name: 'Venues', exact: true }).waitFor();
    await captureScreen(page, `venues-${name}`);
  });
}

test('venue editor', async ({ page }) => {
  await page.goto('/venues/venue-1?seed=demo');
  const nameInput = page.getByLabel('Venue', { exact: true });
  await nameInput.waitFor();
  await captureScreen(page, 'venue-editor');
  await nameInput.fill('the back room');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'venue-editor-duplicate');
  await page.getByRole('button', { name: 'Delete venue' }).click();
  await captureScreen(page, 'venue-editor-in-use');
});
