import { test, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/launchOptions';
import {
  captureScreen,
  clickButton,
  getButton,
  LARGE_PHONE,
  openApp,
  openTab,
  scrollToElement,
  SMALL_PHONE,
  TABLET,
} from '../browser/preview';

async function openCountList(page: Page, launchOptions: LaunchOptions) {
  await openApp(page, launchOptions);
  await openTab(page, 'Count');
}

async function clickButtons(page: Page, names: string[]) {
  for (const name of names) await clickButton(page, name);
}

function openItem(page: Page, rowPattern: RegExp) {
  return getButton(page, rowPattern).last().click();
}

test('count list', async ({ page }) => {
  await openCountList(page, { sessions: ['grocery'], subscription: 'active' });
  await captureScreen(page, 'count-list', 'Penne rigate 500 g');

  await clickButton(page, 'Location and order');
  await captureScreen(page, 'count-list-options', 'All locations');

  await page.getByRole('radio', { name: /^Aisle 4,/ }).click();
  await clickButton(page, /^Critical, /);
  await captureScreen(page, 'count-list-location', 'Show all locations');

  await page.getByRole('searchbox').fill('penne');
  await captureScreen(page, 'count-list-filtered-search', 'Search all items');

  await page.getByRole('searchbox').fill('tagliatele');
  await captureScreen(page, 'count-list-suggestions', 'Did you mean');
});

test('empty count list', async ({ page }) => {
  await openCountList(page, { sessions: [{ name: 'Pop-up shop', items: [] }] });
  await captureScreen(page, 'count-list-no-items', 'add items as you find them');
});

test('count list that is loading', async ({ page }) => {
  await openCountList(page, { sessions: ['blind'], blockedSql: 'INDEXED BY itemsByPosition' });
  await captureScreen(page, 'count-list-loading', 'Loading');
});

test('count list that cannot be read', async ({ page }) => {
  await openCountList(page, { sessions: ['blind'], failingSql: 'INDEXED BY itemsByPosition' });
  await captureScreen(page, 'count-list-error', "This didn't load");
});

test('item added by hand', async ({ page }) => {
  await openCountList(page, { sessions: ['review'] });
  await page.getByRole('searchbox').fill('Truffle oil');
  await clickButtons(page, ['Add item', 'Add and count']);
  await captureScreen(page, 'item-add', 'Enter a SKU.');

  await page.getByLabel('SKU', { exact: true }).fill('OL-1002');
  await page.getByLabel('Location', { exact: true }).fill('Aisle 3');
  await clickButton(page, 'Add and count');
  await captureScreen(page, 'item-add-duplicate', 'This SKU is already here');

  await clickButton(page, 'Keep editing');
  await page.getByLabel('SKU', { exact: true }).fill('TR-0100');
  await clickButtons(page, ['Add and count', 'Edit item']);
  await captureScreen(page, 'item-edit', 'Save changes');

  await clickButton(page, 'Remove item');
  await captureScreen(page, 'item-remove', 'Remove this item?');
});

test('pending item', async ({ page }) => {
  await openCountList(page, { sessions: ['grocery'] });
  await openItem(page, /^Sea salt/);
  await captureScreen(page, 'item-pending', 'Count item');

  await clickButtons(page, ['2', 'Times', '1', '2', 'Plus', '5']);
  await captureScreen(page, 'item-sum', '29');

  await clickButton(page, 'Back');
  await captureScreen(page, 'item-unsaved', 'Leave without saving?');

  await clickButtons(page, ['Keep editing', 'Save and next']);
  await captureScreen(page, 'item-next', 'Saved 29');

  await page.getByLabel('Counted quantity').fill('1,250');
  await captureScreen(page, 'item-invalid', 'thousands or decimals');
});

test('counted item', async ({ page }) => {
  await openCountList(page, { sessions: ['grocery'] });
  await openItem(page, /^Olive oil/);
  await clickButton(page, '6');
  await captureScreen(page, 'item-second-shelf', 'Add: 44');

  await clickButtons(page, ['Reason or note', 'Damaged']);
  await page.getByLabel('Note', { exact: true }).fill('One case leaked on the pallet');
  await captureScreen(page, 'item-note', 'Reason and note');

  await clickButtons(page, ['Done', 'Add: 44']);
  await captureScreen(page, 'count-list-saved', 'Saved 44');

  await openItem(page, /^Olive oil/);
  await clickButton(page, 'Item history');
  await captureScreen(page, 'item-history', 'Changed from 38 to 44');
});

test('recount on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openCountList(page, { sessions: ['review'] });
  await openItem(page, /^Olive oil/);
  await captureScreen(page, 'item-review-small', 'Mark for recount');

  await clickButton(page, 'Mark for recount');
  await captureScreen(page, 'item-recount-small', 'Recount item');

  await clickButton(page, 'Back');
  await captureScreen(page, 'count-list-recount-small', 'Recount, 1');

  await openTab(page, 'Dashboard');
  await scrollToElement(getButton(page, 'Start recount'), 'center');
  await captureScreen(page, 'recount-card-small', '1 item to recount');
});

test('blind count', async ({ page }) => {
  await openCountList(page, { sessions: ['blind'] });
  await captureScreen(page, 'count-list-blind', 'Penne rigate 500 g');

  await openItem(page, /^Olive oil/);
  await captureScreen(page, 'item-blind', 'Count item');
});

test('archived count', async ({ page }) => {
  await openCountList(page, { sessions: ['archived'] });
  await captureScreen(page, 'count-list-archived', 'Penne rigate 500 g');

  await openItem(page, /^Olive oil/);
  await captureScreen(page, 'item-archived', 'By hand');
});

for (const [deviceName, viewport] of Object.entries({ small: SMALL_PHONE, large: LARGE_PHONE, tablet: TABLET })) {
  test(`longest names and largest numbers, ${deviceName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openCountList(page, { sessions: ['extremes'], subscription: 'active' });
    await captureScreen(page, `count-list-extremes-${deviceName}`, 'Location and order');

    await openItem(page, /BULK-0001/);
    await captureScreen(page, `item-extremes-${deviceName}`, 'Count item');

    await clickButtons(page, ['Back', 'Matching, 0']);
    await captureScreen(page, `count-list-no-match-${deviceName}`, 'No items match');
  });
}
