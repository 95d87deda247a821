import { expect, test } from '@playwright/test';

import { dragTo, getPoint, holdAndMove, ORIENTATIONS } from './gestures';

const getEntries = (page) => page.getByTestId('entry-row');
const getHandle = (page, title) => page.getByLabel(`Drag ${title} into the set list`);
const openTuesdayMic = (page) => page.goto('/set-lists/set-list-0?seed=demo');

for (const [orientation, viewport] of Object.entries(ORIENTATIONS)) {
  test.describe(orientation, () => {
    test.use({ viewport });

    test('acceptance check 2: three dragged jokes total "at least 4:15"', async ({ page }) => {
      await page.goto('/set-lists?seed=demo');
      await page.getByRole('button', { name: 'Add set list' }).click();
      const target = await getPoint(page.getByTestId('set-list-pane'), 0.8);

      for (const title of ['Airport bit', 'Self-checkout', 'Landlord voicemail']) {
        await dragTo(getHandle(page, title), target);
      }

      await expect(page.getByTestId('set-list-total')).toHaveText('at least 4:15');
      await expect(getEntries(page)).toHaveText([
        /Airport bit/,
        /Self-checkout/,
        /Landlord voicemail.*no time set/,
      ]);
    });

    test('a drag from Available inserts at the drop position', async ({ page }) => {
      await openTuesdayMic(page);
      await dragTo(getHandle(page, 'Smart fridge'), await getPoint(getEntries(page).nth(1), 0.1));
      await expect(getEntries(page)).toHaveText([
        /Airport/,
        /Smart fridge/,
        /Self-checkout/,
        /Landlord/,
      ]);
    });

    test('entries reorder by their handle', async ({ page }) => {
      await openTuesdayMic(page);
      const pane = page.getByTestId('set-list-pane');
      await dragTo(
        pane.getByLabel('Reorder Airport bit'),
        await getPoint(pane.getByLabel('Reorder Self-checkout')),
      );
      await expect(getEntries(page)).toHaveText([/1Self-checkout/, /2Airport/, /3Landlord/]);
    });

    test('a swipe removes an entry', async ({ page }) => {
      await openTuesdayMic(page);
      const entry = getEntries(page).nth(1);
      await dragTo(entry, { ...(await getPoint(entry)), x: 10 });
      await expect(getEntries(page)).toHaveText([/Airport/, /Landlord/]);
    });
  });
}

test('a drag near the edge of the set list scrolls it', async ({ page }) => {
  await page.goto('/set-lists/set-list-1?seed=demo');
  await page.getByRole('radio', { name: /Available/ }).click();

  await holdAndMove(
    getHandle(page, 'Airport bit'),
    await getPoint(page.getByTestId('set-list-pane'), 0.98),
  );
  await expect(getEntries(page).last()).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getEntries(page).last()).toHaveText(/7Airport bit/);
});

test('an active filter keeps its controls in the smaller pane', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTuesdayMic(page);
  await page.getByRole('radio', { name: 'Solid' }).click();
  await page.getByRole('radio', { name: /^Set list/ }).click();
  await expect(page.getByRole('radio', { name: 'Solid' })).toBeChecked();
});

test('a joke added to the end scrolls into view', async ({ page }) => {
  await page.goto('/set-lists/set-list-1?seed=demo');
  await page.getByRole('radio', { name: /Available/ }).click();
  await page.getByRole('button', { name: 'Add Airport bit to end' }).click();
  await expect(getEntries(page).filter({ hasText: 'Airport bit' })).toBeInViewport({ ratio: 0.9 });
});

test('acceptance check 12: going back keeps the changes', async ({ page }) => {
  await page.goto('/set-lists?seed=demo');
  await page.getByText('Tuesday mic').click();
  await page.getByLabel('Set list name').fill('Friday late');
  await page.goBack();
  await expect(page.getByTestId('set-list-row').first()).toContainText('Friday late');
});
