import { test, type Page } from '@playwright/test';

import { chooseBackup, crashSettings, press, sendExport } from '@/test/e2e/settingsActions';
import { BACKUP_V1_TEXT, editBackup } from '@/test/support/backupFixture';

import { captureScreen } from './capture';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).waitFor();
  await captureScreen(page, `settings-${name}`);
}

test('settings', async ({ page }) => {
  await page.goto('/settings?seed=demo');
  await captureWithText(page, 'Export by e-mail', 'top');
  await page.getByText('There is no account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
});

test('export', async ({ page }) => {
  await page.goto('/settings?seed=demo');
  await sendExport(page, 'test@example');
  await captureWithText(page, 'Enter one address', 'invalid-address');
  await sendExport(page, 'test@example.org');
  await captureWithText(page, 'To: test@example.org', 'mail-composer');
});

test('export without a mail app', async ({ page }) => {
  await page.goto('/settings?seed=demo&mail=unavailable');
  await sendExport(page, 'test@example.org');
  await captureWithText(page, 'No mail app', 'no-mail');
});

test('restore in progress', async ({ page }) => {
  await page.goto('/settings?seed=demo');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore');
  await chooser;
  await captureWithText(page, 'Checking the file', 'restore-checking');
});

test('restore', async ({ page }) => {
  await page.goto('/settings?seed=demo');
  await chooseBackup(page, BACKUP_V1_TEXT);
  await captureWithText(page, 'Restore this backup?', 'restore-preview');

  await page.evaluate('failsDatabaseWrites = true');
  await press(page, 'Restore backup');
  await captureWithText(page, 'out of storage', 'restore-failed');

  await page.evaluate('failsDatabaseWrites = false');
  await press(page, 'Retry');
  await captureWithText(page, 'Backup restored.', 'restore-done');
});

test('restore without changes', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(
    page,
    editBackup((backup) =>
      Object.assign(backup, { jokes: [], setLists: [], venues: [], shows: [] }),
    ),
  );
  await captureWithText(page, 'Nothing to restore', 'restore-unchanged');
});

test('restore of a damaged file', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(
    page,
    editBackup((backup) => backup.jokes.pop()),
  );
  await captureWithText(page, 'This backup is damaged', 'restore-damaged');
});

test('crash', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Keep crash reports' }).click();
  await page.getByText('No crashes so far').waitFor();
  await crashSettings(page);
  await captureWithText(page, 'Something went wrong', 'crash');

  await page.goto('/settings');
  await page.getByText('E-mail the crash log').waitFor();
  await page.getByText('There is no account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-crash-log');
});
