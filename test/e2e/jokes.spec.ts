import { expect, test } from '@playwright/test';

import { dragTo, getPoint, ORIENTATIONS } from './gestures';

for (const [orientation, viewport] of Object.entries(ORIENTATIONS)) {
  test(`acceptance check 5: a joke dragged to the top stays there after a restart, in ${orientation}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/?seed=demo');
    const firstRow = page.getByTestId('joke-row').first();
    const target = await getPoint(page.getByLabel('Reorder Airport bit'), 0.1);

    await dragTo(page.getByLabel('Reorder Landlord voicemail'), target);
    await expect(firstRow).toContainText('Landlord voicemail');
    await page.reload();

    await expect(firstRow).toContainText('Landlord voicemail');
  });
}

test('a reorder that fails returns the row', async ({ page }) => {
  await page.goto('/?seed=demo');
  const handle = page.getByLabel('Reorder Self-checkout');
  const origin = await getPoint(handle);
  await page.evaluate(() => (globalThis.failsDatabaseWrites = true));

  await dragTo(handle, await getPoint(page.getByLabel('Reorder Airport bit'), 0.1));
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect.poll(() => getPoint(handle)).toEqual(origin);
});

test('a press on a handle leaves the list usable', async ({ page }) => {
  await page.goto('/?seed=demo');
  await page.getByLabel('Reorder Self-checkout').click();
  await page.getByText('Airport bit').click();
  await expect(page.getByLabel('Title')).toHaveValue('Airport bit');
});
