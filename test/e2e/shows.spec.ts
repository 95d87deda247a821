import { expect, test } from '@playwright/test';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function pickDateTime(page, mode, text) {
  await press(page, mode === 'date' ? /^Date, / : /^Time, /);
  await page.getByLabel(`Show ${mode}`).fill(text);
  await press(page, 'Done');
}

test('acceptance check 7: a show at a new venue has its venue, city, state and jokes', async ({
  page,
}) => {
  await page.goto('/shows?seed=demo');
  await press(page, 'Add show');
  await page.getByLabel('Venue', { exact: true }).fill('The Attic');
  await page.getByLabel('City').fill('Tulsa');
  await page.getByLabel('State').fill('OK');
  await press(page, /^Set list, /);
  await page.getByRole('radio', { name: /^Tuesday mic/ }).click();
  await press(page, 'Save');

  await expect(page.getByRole('heading', { name: 'The Attic' })).toBeVisible();
  await expect(getVisibleText(page, 'Tulsa, OK')).toBeVisible();
  await expect(page.getByTestId('show-entry')).toHaveText([
    /Airport bit/,
    /Self-checkout/,
    /Landlord voicemail/,
  ]);
});

test('Perform reaches the timer in two taps on a small phone, without scrolling', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/shows/new?seed=long&performSetListId=set-list-0');
  const lastVenue = page
    .getByRole('radiogroup', { name: 'Recent venues' })
    .getByRole('radio')
    .last();
  await expect(lastVenue).toBeInViewport({ ratio: 1 });
  await lastVenue.click();
  await press(page, 'Save and open timer');
  await expect(page).toHaveURL(/\/shows\/[^/]+\/timer/);
});

test('a show moved across a daylight saving change reads as the picked time', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T03:30:00Z');
  await page.goto('/shows/show-0/edit?seed=demo');
  await pickDateTime(page, 'date', '2027-07-04');
  await pickDateTime(page, 'time', '20:15');
  await press(page, 'Save');
  await page.getByRole('tab', { name: 'Shows' }).click();
  await page.getByTestId('show-row').first().click();
  await expect(getVisibleText(page, 'Sun, Jul 4, 2027 · 8:15 PM')).toBeVisible();
});

test('a show is reordered by dragging its handle', async ({ page }) => {
  await page.goto('/shows?seed=demo');
  const handle = page.getByLabel('Reorder The Back Room');
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height * 1.7, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByTestId('show-row').nth(1)).toContainText('The Back Room');
});
