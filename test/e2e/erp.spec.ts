import { expect, test } from '@playwright/test';

import { getTestLogin } from '../../dev/erp/exampleServer';
import { openApplyDialog, submitConnectionForm } from '../browser/erp';
import { clickButton, openApp, openTab } from '../browser/preview';

const PRODUCT_NAME = 'Olive oil, extra virgin 1 L';

test('applies a count to the fake ERP and keeps a delivery made in the dev controls', async ({ page }) => {
  await openApp(page, { subscription: 'active', hideControls: false });
  await clickButton(page, 'Import from ERP');
  await submitConnectionForm(page, { ...getTestLogin('manager'), url: 'erp.example.com' });
  await page.getByRole('switch', { name: 'Include sub-locations' }).click();
  await page.getByRole('checkbox', { name: 'WH/Stock', exact: true }).click();
  await clickButton(page, 'Import 1 location');

  await openTab(page, 'Count');
  await page.getByLabel('Search name or SKU').fill('OL-1002');
  await clickButton(page, new RegExp(`^${PRODUCT_NAME}`));
  await clickButton(page, '4');
  await clickButton(page, '8');
  await clickButton(page, 'Save');
  await clickButton(page, 'Dev controls');
  await clickButton(page, `Ship one: ${PRODUCT_NAME}`);
  await clickButton(page, 'Close dev controls');

  await openTab(page, 'Dashboard');
  await clickButton(page, /^ERP sync/);
  await openApplyDialog(page);
  await clickButton(page, 'Apply now');
  await clickButton(page, `Review: ${PRODUCT_NAME}`);
  await page.getByRole('radio', { name: /^After I counted/ }).click();
  await clickButton(page, 'Apply to Odoo');
  await expect(page.getByLabel('Applied: 1')).toBeVisible();

  await clickButton(page, 'Dev controls');
  await expect(page.getByText('47 on hand')).toBeVisible();
});
