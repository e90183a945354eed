import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
const EXPORT_PORT = 8160;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const STATE_DIRECTORY = join(REPOSITORY_ROOT, '.daymark/browser');
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`;

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const path = searchPath
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!path) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return path;
}

const exportedPreview = {
  command: `npx expo export dev/preview --platform web && npx expo serve dev/preview/dist --port ${EXPORT_PORT}`,
  cwd: REPOSITORY_ROOT,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: PREVIEW_URL,
  timeout: 600_000,
};

/** Starts a backend unless API_URL is set, and an exported preview unless PREVIEW_URL is set. */
export const sharedConfig: PlaywrightTestConfig = {
  globalSetup: process.env.API_URL ? undefined : './startBrowserBackend.ts',
  webServer: process.env.PREVIEW_URL ? undefined : exportedPreview,
  outputDir: join(STATE_DIRECTORY, 'results'),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-gpu', '--font-render-hinting=none'],
    },
  },
};
