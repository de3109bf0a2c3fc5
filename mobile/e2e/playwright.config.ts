import { defineConfig } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { phoneViewport } from './support/viewports';

export default defineConfig({
  globalSetup: '../test/server/buildDevServer.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  // The first page load includes bundling.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: process.env.METRO_URL,
    viewport: phoneViewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' },
  },
  webServer: {
    command: 'expo start --localhost --port 0 --max-workers 2',
    cwd: '../dev',
    // Expo searches upwards from RCT_METRO_PORT. A random start keeps concurrent runs apart.
    env: {
      RCT_METRO_PORT: String(randomInt(20_000, 30_000)),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    // Playwright passes the named group to the workers as METRO_URL.
    wait: { stdout: /Waiting on (?<metro_url>http:\S+)/ },
    stderr: 'ignore',
    timeout: 120_000,
  },
});
