import type { Page } from '@playwright/test';

import { BACKUP_V1_TEXT } from '@/test/support/backupFixture';

export function press(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function sendExport(page: Page, address = 'test@example.org') {
  await page.getByLabel('E-mail address').fill(address);
  await press(page, 'Send');
}

export async function chooseBackup(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

/** Makes Settings throw during a render, by breaking a method that the restore sheet calls. */
export async function crashSettings(page: Page) {
  await page.evaluate('Date.prototype.getUTCDay = null');
  await chooseBackup(page, BACKUP_V1_TEXT);
}
