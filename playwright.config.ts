import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8190);

export default defineConfig({
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'light', testDir: 'test/screenshots', use: { colorScheme: 'light' } },
    { name: 'dark', testDir: 'test/screenshots', use: { colorScheme: 'dark' } },
  ],
  webServer: {
    command: `npx expo export --platform web --no-minify && npx expo serve --port ${port}`,
    cwd: 'dev',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port,
    timeout: 900_000,
  },
});
