import { test } from '@playwright/test';

import { SAMPLE_FACTORIES, type SampleName } from '../../dev/samples';
import { toUnits } from '../../src/domain/quantity';
import { pickFile } from '../browser/importing';
import { captureScreen, clickButton, getButton, openApp, scrollToText, SMALL_PHONE } from '../browser/preview';
import { buildWorkbook } from '../support/importFiles';

function buildSampleWorkbook(sampleName: SampleName, extraRows: unknown[][] = []) {
  const rows = SAMPLE_FACTORIES[sampleName]().items.map(({ sku, name, expectedQty }) => [
    sku,
    name,
    toUnits(expectedQty),
  ]);
  return buildWorkbook({ Products: [['Item code', 'Description', 'Qty on hand'], ...rows, ...extraRows] });
}

test('import preview', async ({ page }) => {
  await openApp(page);
  const workbook = buildSampleWorkbook('grocery', [['', 'Basil pesto 190 g', 36]]);
  await pickFile(page, 'Import spreadsheet', 'stock-january.xlsx', workbook);
  await captureScreen(page, 'import-preview', 'Columns found');

  await page.getByRole('radio', { name: 'First 20 rows' }).click();
  await scrollToText(page, 'Columns found');
  await captureScreen(page, 'import-rows', 'Penne rigate 500 g');

  await pickFile(page, 'Change file', 'row-errors.csv');
  await clickButton(page, 'Use barcode or name as SKU');
  await scrollToText(page, /^Expected quantities come from/);
  await captureScreen(page, 'import-errors', '3 rows have no SKU');

  await pickFile(page, 'Change file', 'location-columns.csv');
  await captureScreen(page, 'import-locations', 'Locations to count');
});

test('import without a usable file', async ({ page }) => {
  await openApp(page);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Import spreadsheet')]);
  await captureScreen(page, 'import-reading', 'Opening your file');

  await fileChooser.element().dispatchEvent('cancel');
  await captureScreen(page, 'import-start', 'Choose your product list');

  await pickFile(page, 'Choose a file', 'stock.pdf', '%PDF-1.7');
  await captureScreen(page, 'import-refused', "This file can't be used");
});

test('import questions', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'Import spreadsheet', 'unknown-headers.csv');
  await captureScreen(page, 'import-missing-column', 'No quantity column found');

  await pickFile(page, 'Change file', 'ambiguous-decimal.csv');
  await captureScreen(page, 'import-decimal-question', 'Is that a decimal or thousands?');

  const rows = [
    ['SKU', 'Stock (2026)', 'Stock (2027)'],
    ['A', 12, 15],
    ['B', 40, 32],
  ];
  await pickFile(page, 'Change file', 'stock.xlsx', buildWorkbook({ Shop: rows, Warehouse: rows }));
  await captureScreen(page, 'import-column-question', 'Which column is the expected quantity?');
});

test('mapped import', async ({ page }) => {
  await openApp(page, { subscription: 'active' });
  await pickFile(page, 'Import spreadsheet', 'unknown-headers.csv');
  await clickButton(page, 'Map columns');
  await clickButton(page, 'Expected, Not used');
  await page.getByRole('checkbox', { name: /^Harbour Street/ }).click();
  await page.getByRole('checkbox', { name: /^Market stall/ }).click();
  await captureScreen(page, 'import-mapping-column', /^Choose several/);

  await clickButton(page, 'Done');
  await page.getByLabel('Save for next time as').fill('Web shop');
  await clickButton(page, 'Use this mapping');
  await clickButton(page, 'Map columns');
  await getButton(page, 'Delete Web shop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-mapping', 'Saved mappings');
});

test('merge into a blind count', async ({ page }) => {
  await openApp(page, { sessions: ['blind'] });
  await clickButton(page, 'Count options');
  await pickFile(page, 'Update from spreadsheet', 'delivery.csv', 'SKU,Name,Stock\nOL-1002,,62\nNEW-1,Capers 90 g,12');
  await captureScreen(page, 'import-merge', /already counted/);

  await clickButton(page, /Update this count$/);
  await page.getByRole('radio', { name: /^New count/ }).click();
  await captureScreen(page, 'import-destination', 'Import into');
});

test('import progress', async ({ page }) => {
  await openApp(page);
  const lines = Array.from({ length: 50_000 }, (_value, index) => `SKU-${index},${index % 90}`);
  await pickFile(page, 'Import spreadsheet', 'warehouse.csv', ['SKU,Stock', ...lines].join('\n'));
  await clickButton(page, 'Import 50,000 items');
  await captureScreen(page, 'import-progress', /^\d+%$/);
});

test('import on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page);
  await pickFile(
    page,
    'Import spreadsheet',
    'central_warehouse_inventory_export_2027-01-09.xlsx',
    buildSampleWorkbook('extremes'),
  );
  await captureScreen(page, 'import-small', 'Columns found');

  await scrollToText(page, 'Items (3)');
  await captureScreen(page, 'import-small-rows', '9,999,998.999');
});
