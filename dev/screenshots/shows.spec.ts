import { test, type Page } from '@playwright/test';

import { captureScreen } from './capture';

async function press(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function openScreen(page: Page, url: string, buttonName: string | RegExp): Promise<void> {
  await page.goto(url);
  await page.getByRole('button', { name: buttonName }).last().waitFor();
}

for (const [name, query] of Object.entries({
  empty: '',
  full: '?seed=demo',
  long: '?seed=long',
  many: '?seed=100',
})) {
  test(`shows, ${name}`, async ({ page }) => {
    await openScreen(page, `/shows${query}`, 'Add show');
    await captureScreen(page, `shows-${name}`);
    await press(page, 'Add show');
    await captureScreen(page, `show-editor-new-${name}`);
  });
}

for (const [name, url] of Object.entries({
  upcoming: '/shows/show-0?seed=demo',
  performed: '/shows/show-1?seed=demo',
  'deleted-set-list': '/shows/show-2?seed=demo',
  'no-set-list': '/shows/show-4?seed=demo',
  long: '/shows/show-3?seed=long',
})) {
  test(`show detail, ${name}`, async ({ page }) => {
    await openScreen(page, url, 'Timer');
    await captureScreen(page, `show-detail-${name}`);
  });
}

test('show detail, sheets', async ({ page }) => {
  await openScreen(page, '/shows/show-0?seed=demo', 'Timer');
  await press(page, /^Actual/);
  await captureScreen(page, 'show-detail-actual');
  await press(page, 'Close');
  await press(page, /Airport bit/);
  await captureScreen(page, 'show-detail-peek');
});

test('show editor, perform', async ({ page }) => {
  await openScreen(page, '/shows/new?seed=demo&performSetListId=set-list-0', 'Save');
  await page.getByRole('radio', { name: 'The Back Room' }).click();
  await captureScreen(page, 'show-editor-perform');
});

test('show editor, errors', async ({ page }) => {
  await openScreen(page, '/shows/new', 'Save');
  await page.getByLabel('Slot minutes').fill('five');
  await press(page, 'Save');
  await captureScreen(page, 'show-editor-errors');
  await page.getByLabel('Venue', { exact: true }).fill('Corner Tap');
  await press(page, 'Save');
  await captureScreen(page, 'show-editor-slot-dialog');
  await press(page, 'OK');
  await press(page, 'Cancel');
  await captureScreen(page, 'show-editor-discard');
});

for (const seed of ['demo', 'long', '1000']) {
  test(`show editor, sheets with seed ${seed}`, async ({ page }) => {
    await openScreen(page, `/shows/show-2/edit?seed=${seed}`, 'Save');
    await captureScreen(page, `show-editor-edit-${seed}`);
    await press(page, 'Saved venues');
    await captureScreen(page, `show-editor-venues-${seed}`);
    await press(page, 'Close');
    await press(page, /^Set list, /);
    await captureScreen(page, `show-editor-set-lists-${seed}`);
  });
}

test('show editor, date and delete', async ({ page }) => {
  await openScreen(page, '/shows/show-0/edit?seed=demo', 'Save');
  await press(page, /^Date, /);
  await captureScreen(page, 'show-editor-date');
  await press(page, 'Done');
  await press(page, 'Delete show');
  await captureScreen(page, 'show-editor-delete');
});
