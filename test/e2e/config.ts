import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PORT = Number(process.env.PREVIEW_PORT ?? 8093);

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('No Chromium on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Serves the production preview in dev/dist to a phone-sized Chromium. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
    cwd: ROOT_DIRECTORY,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${PORT}`,
  },
};
