import type { Page } from '@playwright/test';

import { STOCK_LOCATION_ID } from '../../dev/erp/exampleServer';
import type { ErpCredentials } from '../../src/domain/erpConnection';
import type { FakeOdoo } from '../fakeOdoo/fakeOdoo';
import type { OdooSwitches } from '../fakeOdoo/switches';
import { clickButton } from './preview';

declare global {
  /** Set by the dev entry, and available only inside `page.evaluate`. */
  const fakeOdoo: FakeOdoo;
}

export function setOdooSwitches(page: Page, switches: Partial<OdooSwitches>) {
  return page.evaluate((changes) => void Object.assign(fakeOdoo.switches, changes), switches);
}

/** Changes the stock of a product in WH/Stock, and resolves to its new quantity. */
export function changeOdooStock(page: Page, productId: number, quantityChange: number) {
  return page.evaluate(
    (change) => {
      const quant = fakeOdoo.state.quants.find(
        (candidate) => candidate.productId === change.productId && candidate.locationId === change.locationId,
      );
      if (!quant) throw new Error(`The fake has no quant for productId=${change.productId}`);
      quant.quantity += change.quantityChange;
      return quant.quantity;
    },
    { productId, quantityChange, locationId: STOCK_LOCATION_ID },
  );
}

export async function submitConnectionForm(page: Page, { url, database, login, apiKey }: ErpCredentials) {
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('Database').fill(database);
  await page.getByLabel('Login').fill(login);
  await page.getByLabel('API key').fill(apiKey);
  await clickButton(page, 'Test and save');
}

export async function openApplyDialog(page: Page) {
  await page.getByRole('radio', { name: 'Apply to stock' }).click();
  await clickButton(page, /^Apply \d+ counts?$/);
}
