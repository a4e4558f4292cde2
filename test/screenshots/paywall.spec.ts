import { test, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/launchOptions';
import { captureScreen, clickButton, openApp, openTab, SMALL_PHONE } from '../browser/preview';

async function openPaywall(page: Page, buttonName: string | RegExp, launchOptions?: LaunchOptions) {
  await openApp(page, launchOptions);
  await openTab(page, 'Settings');
  await clickButton(page, buttonName);
}

test('the offer and a purchase', async ({ page }) => {
  await openPaywall(page, 'See Premium');
  await captureScreen(page, 'paywall', 'Your counts stay yours');

  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-success', 'Welcome to Premium');
});

test('the offer for a tapped feature', async ({ page }) => {
  await openPaywall(page, /^ERP connection/);
  await captureScreen(page, 'paywall-feature', 'Bring in your stock from Odoo');

  await clickButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore', 'No subscription to restore');

  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-continued', 'Premium is unlocked');
});

test('a slow store', async ({ page }) => {
  await openPaywall(page, 'See Premium', { storeResponse: 'slow' });
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-purchasing', 'Waiting for the store');
  await captureScreen(page, 'paywall-timeout', 'The store is slow to answer');
});

test('a refused purchase, on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openPaywall(page, 'See Premium', { storeResponse: 'refused' });
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-refused-small', 'The store declined this');
});

test('an unreachable store', async ({ page }) => {
  await openPaywall(page, 'See Premium', { storeResponse: 'unreachable' });
  await captureScreen(page, 'paywall-unreachable', "We couldn't check with the store");
});

test('an existing subscription', async ({ page }) => {
  await openPaywall(page, 'View plan', { subscription: 'active' });
  await captureScreen(page, 'paywall-subscribed', "You're subscribed");
});
