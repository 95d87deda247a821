import { expect, test } from '@playwright/test';

import { dragTo, getPoint, holdAndMove, ORIENTATIONS } from './gestures';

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

test('the lifted row stays visible through a long auto-scroll', async ({ page }) => {
  await page.goto('/?seed=100');
  await page.getByText(/^Bit 3:/).hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByText(/^Bit 1:/)).not.toBeInViewport();

  await holdAndMove(page.getByLabel(/^Reorder Bit 11:/), { x: 346, y: 770 });
  await expect(page.getByText(/^Bit 45:/)).toBeAttached({ timeout: 60_000 });

  await expect(page.getByText(/^Bit 11:/)).toBeInViewport();
});

test('a press on a handle leaves the list usable', async ({ page }) => {
  await page.goto('/?seed=demo');
  await page.getByLabel('Reorder Self-checkout').click();
  await page.getByText('Airport bit').click();
  await expect(page.getByLabel('Title')).toHaveValue('Airport bit');
});
