import { test, type Page } from '@playwright/test';

import { getTestLogin } from '../../dev/erp/exampleServer';
import type { ErpSessionSeed } from '../../dev/erp/seedErpSession';
import { changeOdooStock, openApplyDialog, setOdooSwitches, submitConnectionForm } from '../browser/erp';
import { captureScreen, clickButton, openApp, openTab, SMALL_PHONE } from '../browser/preview';

const RICE_PRODUCT_ID = 4;

async function openSyncScreen(page: Page, seed: Partial<ErpSessionSeed> = {}) {
  await openApp(page, { subscription: 'active', sessions: [{ erpLogin: 'manager', ...seed }], pauseTimers: true });
  await clickButton(page, /^ERP sync/);
}

async function applyWithFailures(page: Page, riceQuantityChange = -6) {
  await changeOdooStock(page, RICE_PRODUCT_ID, riceQuantityChange);
  await setOdooSwitches(page, { refusedProductIds: [1, 3] });
  await openApplyDialog(page);
  await clickButton(page, 'Apply now');
  await clickButton(page, 'Dismiss message');
}

test('ERP connection and import', async ({ page }) => {
  await openApp(page, { subscription: 'active' });
  await clickButton(page, 'Import from ERP');
  await captureScreen(page, 'erp-connection-empty', 'Connect to Odoo');
  await clickButton(page, 'Where do I find these?');
  await captureScreen(page, 'erp-connection-help', /Custom plan/);
  await clickButton(page, 'Close');

  await submitConnectionForm(page, { ...getTestLogin('manager'), url: 'http://erp.example.com', apiKey: '' });
  await captureScreen(page, 'erp-connection-invalid', /Use an https/);
  await submitConnectionForm(page, { ...getTestLogin('manager'), apiKey: 'expired-key' });
  await captureScreen(page, 'erp-connection-failed', /may have expired/);

  await submitConnectionForm(page, getTestLogin('manager'));
  await page.getByRole('checkbox', { name: 'WH/Stock/Aisle 1', exact: true }).click();
  await captureScreen(page, 'erp-locations', 'Import 3 locations');
  await page.getByLabel('Search locations').pressSequentially('shelf');
  await captureScreen(page, 'erp-locations-search', 'WH/Stock/Aisle 1/Shelf A');

  await setOdooSwitches(page, { network: 'slow', slowDelayMs: 300 });
  await clickButton(page, 'Import 3 locations');
  await captureScreen(page, 'erp-import-progress', /\d%/);
  await captureScreen(page, 'erp-dashboard', 'Nothing to upload');
});

test('ERP upload', async ({ page }) => {
  await openSyncScreen(page);
  await captureScreen(page, 'erp-sync', /counts as draft/);
  await clickButton(page, /can't be uploaded/);
  await captureScreen(page, 'erp-sync-excluded', /each lot/);
  await clickButton(page, 'Close');

  await setOdooSwitches(page, { network: 'offline' });
  await clickButton(page, /counts as draft/);
  await captureScreen(page, 'erp-sync-offline', /stay queued/);
  await setOdooSwitches(page, { network: 'slow', slowDelayMs: 100 });
  await clickButton(page, /^Sync \d+ counts/);
  await captureScreen(page, 'erp-sync-progress', /[2-9]\d% sent/);
  await clickButton(page, 'Stop uploading');

  await openApplyDialog(page);
  await captureScreen(page, 'erp-sync-confirm', /stock changes/);
  await clickButton(page, 'Cancel');
  await clickButton(page, 'ERP connection');
  await captureScreen(page, 'erp-connection-saved', 'Connected to Odoo 19');
  await clickButton(page, 'Disconnect');
  await clickButton(page, 'Remove key and disconnect');
  await clickButton(page, 'Back');
  await captureScreen(page, 'erp-sync-disconnected', 'Not connected');
});

test('ERP failures', async ({ page }) => {
  await openSyncScreen(page);
  await applyWithFailures(page);
  await captureScreen(page, 'erp-sync-failures', /Stock moved from 30 to 24/);
  await clickButton(page, /^Review/);
  await page.getByRole('radio', { name: /^After I counted/ }).click();
  await captureScreen(page, 'erp-conflict', 'Apply to Odoo');

  await setOdooSwitches(page, { refusedProductIds: [] });
  await clickButton(page, 'Apply to Odoo');
  await clickButton(page, 'Retry all');
  await captureScreen(page, 'erp-sync-done', /Nothing is left to upload/);
  await clickButton(page, 'Dismiss message');

  await clickButton(page, 'Back');
  await openTab(page, 'Count');
  await page.getByLabel('Search name or SKU').fill('CH-0931');
  await clickButton(page, /^Parmesan/);
  await captureScreen(page, 'erp-item-excluded', /won't be uploaded/);
  await clickButton(page, 'Back');
  await page.getByLabel('Search name or SKU').fill('RI-0088');
  await clickButton(page, /^Arborio rice 1 kg, RI-0088/);
  await clickButton(page, '8');
  await clickButton(page, 'Replace: 8');
  await captureScreen(page, 'erp-edit-kind', 'Correction or fresh recount?');
});

test('ERP conflict in a blind count', async ({ page }) => {
  await openSyncScreen(page, { countMode: 'blind' });
  await applyWithFailures(page);
  await clickButton(page, /^Review/);
  await captureScreen(page, 'erp-conflict-blind', 'When did the stock move?');
});

test('ERP locations that do not load', async ({ page }) => {
  await openApp(page, { subscription: 'active', sessions: [{ erpLogin: 'manager' }] });
  await setOdooSwitches(page, { network: 'offline' });
  await clickButton(page, 'Count options');
  await clickButton(page, /^Import from ERP/);
  await captureScreen(page, 'erp-locations-error', "The locations didn't load");
});

test('ERP sync of an archived count', async ({ page }) => {
  await openSyncScreen(page, { status: 'archived' });
  await captureScreen(page, 'erp-sync-archived', /so it can't be uploaded/);
});

test('ERP screens on a small phone with extreme values', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openSyncScreen(page, { countedUnitsBySku: { 'RI-0088': 8_888_888.888 } });
  await page.evaluate((productId) => {
    const name = 'Stainless steel hexagon socket countersunk head screw, fully threaded, M8 × 120 mm';
    fakeOdoo.state.products = fakeOdoo.state.products.map((product) =>
      product.id === productId ? { ...product, name } : product,
    );
  }, RICE_PRODUCT_ID);
  await clickButton(page, 'Import latest quantities');
  await clickButton(page, 'Dismiss message');
  await applyWithFailures(page, 999_999.99);
  await captureScreen(page, 'erp-sync-small', 'Failed: 1');
  await clickButton(page, /^Review/);
  await captureScreen(page, 'erp-conflict-small', 'When did the stock move?');
  await clickButton(page, 'Close');
  await captureScreen(page, 'erp-sync-small-failure', /Stock moved from/);
  await clickButton(page, 'ERP connection');
  await captureScreen(page, 'erp-connection-small', 'Connected to Odoo 19');
});
