import { expect, type Page } from '@playwright/test';

import { toQuantity } from '../../src/domain/quantity';
import { cameraTest as test, writeCameraVideo } from '../browser/fakeCapture';
import { clickButton } from '../browser/preview';
import { openScanner, scanWithHandheld } from '../browser/scanner';

const SESSIONS = [
  { name: 'Shop', items: [{ sku: 'C1', name: 'Honey cereal', barcode: '884912129741', expectedQty: toQuantity(30) }] },
];

async function readCountedUnits(page: Page) {
  const label = await page.getByLabel(/^\d+ of 30 expected$/).getAttribute('aria-label');
  return parseInt(label ?? '', 10);
}

test('counts a barcode that is decoded from the camera image', async ({ page, context }) => {
  writeCameraVideo('0884912129741');
  await context.grantPermissions(['camera']);

  await openScanner(page, { sessions: SESSIONS });

  await expect(page.getByLabel('1 of 30 expected', { exact: true })).toBeVisible();
});

test('counts 200 back-to-back handheld scans', async ({ page }) => {
  // Every scan flushes to disk, so the total duration depends on the machine. Each scan has its own timeout instead.
  test.setTimeout(0);
  await openScanner(page, { sessions: SESSIONS });

  await scanWithHandheld(page, ...Array<string>(200).fill('C1'), 'LAST');

  for (let scanCount = 1; scanCount <= 200; scanCount++) {
    await expect.poll(() => readCountedUnits(page)).toBeGreaterThanOrEqual(scanCount);
  }
  await expect(page.getByText('No item has this code')).toBeVisible();
  await expect(page.getByLabel('200 of 30 expected', { exact: true })).toBeVisible();
});

test('keeps receiving handheld scans after a button is pressed', async ({ page }) => {
  await openScanner(page, { sessions: SESSIONS });
  await scanWithHandheld(page, 'C1');

  await clickButton(page, 'Add 1');
  await scanWithHandheld(page, 'C1');

  await expect(page.getByLabel('3 of 30 expected', { exact: true })).toBeVisible();
});

test('keeps receiving handheld scans after a return from the full form', async ({ page }) => {
  await openScanner(page, { sessions: SESSIONS });
  await scanWithHandheld(page, 'C1');

  await clickButton(page, 'Edit count');
  await clickButton(page, 'Back');
  await scanWithHandheld(page, 'C1');

  await expect(page.getByLabel('2 of 30 expected', { exact: true })).toBeVisible();
});
