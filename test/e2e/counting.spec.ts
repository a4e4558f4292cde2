import { expect, test, type Page } from '@playwright/test';

import { clickButton, getButton, openApp, openTab, SMALL_PHONE } from '../browser/preview';

const ITEM_COUNT = 70;

async function openPendingItems(page: Page) {
  const items = Array.from({ length: ITEM_COUNT }, (_element, index) => ({
    sku: `S${index + 1}`,
    name: `Product ${index + 1}`,
    expectedQty: 0,
  }));
  await openApp(page, { sessions: [{ name: 'Shop', items }] });
  await openTab(page, 'Count');
  await clickButton(page, `Pending, ${ITEM_COUNT}`);
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('Item Detail shows the figure, the keypad and the save buttons on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { sessions: ['extremes'] });
  await openTab(page, 'Count');

  await clickButton(page, /BULK-0001/);

  await expect(page.getByLabel('Counted quantity')).toBeInViewport({ ratio: 1 });
  for (const name of ['1', 'Clear', 'Save and next']) await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
});

test('returning from Item Detail keeps the scroll position', async ({ page }) => {
  await openPendingItems(page);
  const row = getButton(page, /^Product 45,/);
  await getButton(page, /^Product 2,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const originalBox = await row.boundingBox();

  await clickButton(page, /^Product 46,/);
  await clickButton(page, '7');
  await clickButton(page, 'Save');

  await expect.poll(() => row.boundingBox()).toEqual(originalBox);
});

test('a double tap on "Save and next" advances by one item', async ({ page }) => {
  await openPendingItems(page);
  await clickButton(page, /^Product 1,/);
  await clickButton(page, '7');

  await getButton(page, 'Save and next').dblclick({ delay: 60 });

  await expect(getHeading(page, 'Product 2')).toBeVisible();
});

test('the list continues after a hardware keyboard has counted all of its loaded rows', async ({ page }) => {
  await openPendingItems(page);
  await clickButton(page, /^Product 1,/);

  for (let itemNumber = 1; itemNumber <= 32; itemNumber++) {
    await expect(getHeading(page, `Product ${itemNumber}`)).toBeVisible();
    await page.keyboard.type('3*4\n');
  }
  await expect(getHeading(page, 'Product 33')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(getButton(page, /^Product 33,/)).toBeInViewport();
});
