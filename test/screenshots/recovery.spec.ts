import { test } from '@playwright/test';

import { captureScreen, clickButton, openApp } from '../browser/preview';

test('database recovery', async ({ page }) => {
  await openApp(page, { failingSql: 'sqlite_schema' });
  await captureScreen(page, 'recovery', "We can't open your counts");

  await clickButton(page, 'Start again');
  await captureScreen(page, 'recovery-confirm', 'Delete everything and start again?');
});
