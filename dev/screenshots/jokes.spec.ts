import { test } from '@playwright/test';

import { getPoint, holdAndMove, longPress } from '@/test/e2e/gestures';

import { captureScreen } from './capture';

test('empty', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No jokes yet.').waitFor();
  await captureScreen(page, 'jokes-empty');
  await page.getByRole('button', { name: 'Add joke' }).click();
  await captureScreen(page, 'joke-editor-new');
  await page.getByLabel('Minutes', { exact: true }).fill('1.5');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'joke-editor-invalid');
  await page.getByLabel('Title').fill('Night bus');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen(page, 'joke-editor-discard');
  await page.goto('/');
  await page.getByText('Open draft').waitFor();
  await captureScreen(page, 'jokes-draft');
});

test('list', async ({ page }) => {
  await page.goto('/?seed=demo');
  await page.getByText('Airport bit').waitFor();
  await captureScreen(page, 'jokes');
  await holdAndMove(
    page.getByLabel('Reorder Airport bit'),
    await getPoint(page.getByLabel('Reorder Self-checkout'), 0.3),
  );
  await captureScreen(page, 'jokes-dragging');
  await page.mouse.up();
  await longPress(page.getByText('Self-checkout'));
  await captureScreen(page, 'jokes-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByLabel('Search bits').fill('tsa');
  await captureScreen(page, 'jokes-search');
  await page.getByLabel('Search bits').fill('crowd work');
  await captureScreen(page, 'jokes-no-match');
});

test('editor', async ({ page }) => {
  await page.goto('/?seed=demo');
  await page.getByText('Airport bit').click();
  await captureScreen(page, 'joke-editor');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'joke-editor-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.evaluate(() => (globalThis.failsDatabaseWrites = true));
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'joke-editor-write-failed');
});

test('long text', async ({ page }) => {
  await page.goto('/?seed=long');
  await page.getByText('Airport bit').waitFor();
  await captureScreen(page, 'jokes-long');
  await page.getByText('Airport bit').click();
  await page.getByLabel('Title').fill('Very long '.repeat(13));
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'joke-editor-long');
});
