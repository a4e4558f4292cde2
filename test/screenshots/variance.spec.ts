import { test, type Page } from '@playwright/test';

import { SAMPLE_FACTORIES } from '../../dev/samples';
import { MAX_UNIT_COST } from '../../src/domain/money';
import { captureScreen, clickButton, openApp, openTab, scrollToElement, SMALL_PHONE } from '../browser/preview';

async function scrollToValueCard(page: Page) {
  await scrollToElement(page.getByLabel(/^Shortage: /), 'center');
}

test('variance by severity on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { sessions: ['review'] });
  await openTab(page, 'Reports');
  await clickButton(page, /^Variance table/);
  await captureScreen(page, 'variance-small', 'over 20%');
});

test('variance by value', async ({ page }) => {
  await openApp(page, { subscription: 'active', sessions: ['review'] });
  await scrollToValueCard(page);
  await captureScreen(page, 'value-card', 'Variance by value');

  await clickButton(page, /^Currency: /);
  await captureScreen(page, 'value-currency', 'Search currencies');

  await clickButton(page, 'Close');
  await clickButton(page, 'See items by value');
  await captureScreen(page, 'variance-by-value', /100\.80/);

  await page.getByRole('radio', { name: 'By severity' }).click();
  await captureScreen(page, 'variance', 'over 20%');
});

test('variance with the largest quantities and costs', async ({ page }) => {
  const extremes = SAMPLE_FACTORIES.extremes();
  const items = extremes.items.map((item) => ({ ...item, unitCost: item.countedQty ? MAX_UNIT_COST : null }));
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { subscription: 'active', sessions: [{ ...extremes, items }] });
  await scrollToValueCard(page);
  await captureScreen(page, 'value-card-extremes', 'Variance by value');

  await clickButton(page, 'See items by value');
  await captureScreen(page, 'variance-extremes', 'Difference');
});
