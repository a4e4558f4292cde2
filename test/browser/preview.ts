import { expect, test, type Locator, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/launchOptions';

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 430, height: 932 };
export const TABLET = { width: 820, height: 1180 };

const ANIMATION_TIMEOUT_MS = 350;

/** Opens the dev entry with the safe areas of a phone, and waits for its first screen. */
export async function openApp(page: Page, launchOptions: LaunchOptions = {}) {
  const hasNotch = (page.viewportSize()?.height ?? 0) > SMALL_PHONE.height;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 24 } : { top: 24 },
  });

  const query = new URLSearchParams({ launch: JSON.stringify({ hideControls: true, ...launchOptions }) });
  await page.goto(`/?${query.toString()}`);
  await expect(page.getByRole('heading').or(page.getByRole('tab')).first()).toBeVisible({ timeout: 90_000 });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: 'Dashboard' | 'Count' | 'Reports' | 'Settings') {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function scrollToElement(locator: Locator, block: ScrollLogicalPosition = 'start') {
  return locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

export function scrollToText(page: Page, text: string | RegExp) {
  return scrollToElement(page.getByText(text, { exact: true }));
}

/** Asserts that `expectedText` is visible, then writes screenshots/<name>.<light|dark>.png. */
export async function captureScreen(page: Page, name: string, expectedText: string | RegExp) {
  await expect(
    page.getByText(expectedText).or(page.getByLabel(expectedText)).filter({ visible: true }).first(),
  ).toBeVisible();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${name}.${test.info().project.name}.png` });
}
