import { expect, test, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { BACKUP_V1_TEXT } from '@/test/support/backupFixture';

import { chooseBackup, crashSettings, press, sendExport } from './settingsActions';

async function downloadFile(page: Page, name: string | RegExp) {
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name }).click();
  return readFile(await (await download).path(), 'utf8');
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
  await crashSettings(page);
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Jokes' })).toBeVisible();
});
