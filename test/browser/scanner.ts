import { expect, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/launchOptions';
import { clickButton, openApp, openTab } from './preview';

/** Opens the Scanner for a premium user, with rapid mode on. */
export async function openScanner(page: Page, launchOptions: LaunchOptions) {
  await openApp(page, { subscription: 'active', ...launchOptions });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^Rapid/ }).click();
  await openTab(page, 'Count');
  await clickButton(page, 'Scan');
}

/** Sends key events to the focused element, as a handheld scanner does. */
export async function scanWithHandheld(page: Page, ...codes: string[]) {
  await expect(page.getByLabel('Handheld scanner input')).toBeFocused();
  await page.keyboard.type(codes.map((code) => `${code}\n`).join(''));
}
