import { test, type Page } from '@playwright/test';

import { captureScreen, clickButton, openApp, openTab, scrollToText, SMALL_PHONE, TABLET } from '../browser/preview';

function scrollToEnd(page: Page) {
  return scrollToText(page, /^ShelfTally \d/);
}

test('settings of a free user', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-free', 'See Premium');

  await scrollToEnd(page);
  await captureScreen(page, 'settings-free-end', 'Email support');
});

test('settings of a premium user', async ({ page }) => {
  await openApp(page, { subscription: 'active' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-premium', 'Paid until');

  await scrollToEnd(page);
  await clickButton(page, 'Delete all data');
  await captureScreen(page, 'settings-delete', 'Delete all data?');

  await clickButton(page, 'Delete everything');
  await captureScreen(page, 'settings-deleted', 'Start your first count');
});

test('settings in the grace period, on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { subscription: 'grace' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-grace-small', 'Renewal due');
});

test('settings after a lapse, on a tablet', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openApp(page, { subscription: 'expired' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-lapsed-tablet', 'Premium ended');
});

test('a crashed screen', async ({ page }) => {
  await openApp(page, { crashingScreenName: 'Settings' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'crash', 'Something went wrong');
});
