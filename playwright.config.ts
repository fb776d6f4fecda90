import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './e2e/support/urls';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: 'tsx e2e/support/startStack.ts',
    url: `${API_URL}/health`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
