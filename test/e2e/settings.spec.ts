import { expect, test, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { BACKUP_V1_TEXT } from '@/test/support/backupFixture';

function press(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function downloadFile(page: Page, name: string | RegExp) {
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name }).click();
  return readFile(await (await download).path(), 'utf8');
}

async function sendExport(page: Page) {
  await page.getByLabel('E-mail address').fill('test@example.org');
  await press(page, 'Send');
}

async function chooseBackup(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

async function downloadBackup(page: Page) {
  await press(page, 'Back up');
  return downloadFile(page, /^tightset-backup-/);
}

test('acceptance check 11: the composer opens with the address and both attachments', async ({
  page,
}) => {
  await page.goto('/settings?seed=demo');
  await sendExport(page);

  const composer = page.getByRole('dialog', { name: 'Mail composer' });
  await expect(composer).toContainText('To: test@example.org');
  await expect(composer.getByRole('link')).toHaveText(['jokes.csv', 'setlists.txt']);
  const csv = await downloadFile(page, 'jokes.csv');
  expect(csv).toMatch(/^\uFEFFtitle,status,length,notes\r\n/);
  expect(parse(csv, { bom: true })[1].slice(0, 3)).toEqual(['Airport bit', 'working', '0:02:30']);
  expect(await downloadFile(page, 'setlists.txt')).toContain('1. Airport bit (2:30)');
});

test('acceptance check 11: with no mail account the stated message appears', async ({ page }) => {
  await page.goto('/settings?seed=demo&mail=unavailable');
  await sendExport(page);

  await expect(page.getByText('No mail app set up on this device.')).toBeVisible();
  await press(page, 'Share jokes.csv');
  expect(await downloadFile(page, 'jokes.csv')).toContain('Airport bit');
});

test('the last address is filled in after a restart', async ({ page }) => {
  await page.goto('/settings');
  await sendExport(page);
  await press(page, 'Done');
  await page.reload();
  await expect(page.getByLabel('E-mail address')).toHaveValue('test@example.org');
});

test('a backup moves everything to a new phone', async ({ page, browser }) => {
  await page.goto('/settings?seed=demo');
  const backup = await downloadBackup(page);

  const newPhone = await browser.newPage();
  await newPhone.goto('/settings');
  await chooseBackup(newPhone, backup);
  await press(newPhone, 'Restore backup');
  await expect(newPhone.getByText('Backup restored.')).toBeVisible();
  await newPhone.reload();

  expect(JSON.parse(await downloadBackup(newPhone))).toEqual({
    ...JSON.parse(backup),
    createdAt: expect.any(String),
  });
  await newPhone.close();
});

test('a truncated backup is refused with its cause', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(page, BACKUP_V1_TEXT.slice(0, 900));
  await expect(page.getByRole('alertdialog')).toContainText('cut off');
});

test('after a screen has crashed, Continue leads to the jokes', async ({ page }) => {
  await page.goto('/settings');
  // The restore sheet formats a date while it renders.
  await page.evaluate('Date.prototype.toLocaleDateString = null');
  await chooseBackup(page, BACKUP_V1_TEXT);
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Jokes' })).toBeVisible();
});
