import { test } from '@playwright/test';

import { dragTo, getPoint, holdAndMove } from '@/test/e2e/gestures';

import { captureScreen } from './capture';

test('empty', async ({ page }) => {
  await page.goto('/set-lists');
  await page.getByText('No set lists yet.').waitFor();
  await captureScreen(page, 'set-lists-empty');
  await page.getByRole('button', { name: 'Add set list' }).click();
  await captureScreen(page, 'set-list-editor-empty');
});

test('editor', async ({ page }) => {
  await page.goto('/set-lists?seed=demo');
  await page.getByText('Tuesday mic').waitFor();
  await captureScreen(page, 'set-lists');
  await page.getByText('Tuesday mic').click();
  await captureScreen(page, 'set-list-editor');

  const firstEntry = page.getByTestId('entry-row').first();
  await holdAndMove(page.getByLabel('Drag Gym in January'), await getPoint(firstEntry, 1.2));
  await captureScreen(page, 'set-list-editor-dragging');
  await page.mouse.up();

  await firstEntry.click();
  await captureScreen(page, 'joke-peek');
  await page.getByRole('button', { name: 'Close' }).click();
  await dragTo(firstEntry, { ...(await getPoint(firstEntry)), x: 0 });
  await captureScreen(page, 'set-list-editor-undo');
});

test('sheets', async ({ page }) => {
  await page.goto('/set-lists/set-list-1?seed=demo');
  await page.getByText('Target 10:00').waitFor();
  await captureScreen(page, 'set-list-editor-under-target');
  await page.getByText('Target 10:00').click();
  await captureScreen(page, 'set-list-editor-target');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await captureScreen(page, 'set-list-editor-menu');
});

test('long text', async ({ page }) => {
  await page.goto('/set-lists?seed=long');
  await page.getByText('Tuesday mic').waitFor();
  await captureScreen(page, 'set-lists-long');
  await page.getByText('Tuesday mic').click();
  await captureScreen(page, 'set-list-editor-long');
  await page.getByTestId('entry-row').first().click();
  await captureScreen(page, 'joke-peek-long');
});
