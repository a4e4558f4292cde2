import { expect, test, type Page } from '@playwright/test';
import Papa from 'papaparse';

import { pickFile } from '../browser/importing';
import { clickButton, getButton, openApp } from '../browser/preview';
import { downloadReport } from '../browser/reports';

const COUNTS = [
  { Name: 'Penne rigate 500 g', Counted: '144' },
  { Name: 'Chopped tomatoes 400 g', Counted: '236' },
  { Name: 'Arborio rice 1 kg', Counted: '0' },
];

async function countItem(page: Page, itemName: string, digits: string) {
  await clickButton(page, new RegExp(`^${itemName}, `));
  for (const digit of digits) await clickButton(page, digit);
  await clickButton(page, 'Save');
  await expect(getButton(page, new RegExp(`^${itemName}, .*counted ${digits},`))).toBeVisible();
}

async function exportCsv(page: Page) {
  const text = (await downloadReport(page, 'CSV')).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('counts of an imported list are in the CSV that is exported after a reload', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'Import spreadsheet', 'grocery.csv');
  await clickButton(page, 'Import 9 items, skip 1');
  for (const { Name, Counted } of COUNTS) await countItem(page, Name, Counted);

  await page.reload();
  const rows = await exportCsv(page);

  expect(rows).toHaveLength(9);
  expect(rows.filter(({ Counted }) => Counted !== '')).toMatchObject(COUNTS);
});
