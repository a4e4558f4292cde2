import { expect, test, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { SAMPLE_FACTORIES, type SampleName } from '../../dev/samples';
import type { ItemSeed } from '../../dev/seedSession';
import { toQuantity } from '../../src/domain/quantity';
import { openApp } from '../browser/preview';
import { downloadReport, routePrintRequests } from '../browser/reports';
import { CRITICAL_SKUS, listSkus, REPORT_ITEMS } from '../support/reportItems';

const COLUMN_LABELS = 'Item Status Expected Counted Difference Variance';

// Pending items whose rows have different heights. The last word of row N is "END-N".
const MULTILINE_ITEMS: ItemSeed[] = Array.from({ length: 40 }, (_element, index) => ({
  sku: `SKU-${index}`,
  name: 'Countersunk screw '.repeat(1 + (index % 5)),
  note: `${'Line\n'.repeat(index % 9)}END-${index}`,
  expectedQty: toQuantity(10),
}));

/** Returns the text of each page of the PDF. */
async function printReport(page: Page, source: SampleName | ItemSeed[], filterName = 'All') {
  const session = typeof source === 'string' ? source : { name: 'January stocktake', items: source };
  await openApp(page, { subscription: 'active', sessions: [session] });
  const { text: pageTexts } = await extractText(new Uint8Array(await downloadReport(page, 'PDF', filterName)));
  return pageTexts;
}

test.beforeEach(({ page, browser }) => routePrintRequests(page, browser));

test('the Critical PDF lists exactly the critical items, in order, after the summary', async ({ page }) => {
  const pageTexts = await printReport(page, REPORT_ITEMS, 'Critical');

  expect(pageTexts[0]).toContain('Executive summary');
  expect(pageTexts.map(listSkus)).toEqual([[], CRITICAL_SKUS]);
});

test('a PDF that is printed in parts has every item once, in order', async ({ page }) => {
  const pageTexts = await printReport(page, 'grocery');

  const listText = pageTexts.filter((text) => text.includes('Full item list')).join(' ');
  expect(listText.match(/[A-Z]{2}-\d+/g)).toEqual(SAMPLE_FACTORIES.grocery().items.map(({ sku }) => sku));
});

test('every page of a table has the column labels', async ({ page }) => {
  const [, ...tableTexts] = await printReport(page, MULTILINE_ITEMS);

  expect(tableTexts.length).toBeGreaterThan(2);
  for (const text of tableTexts) expect(text).toContain(COLUMN_LABELS);
});

test('every page has its number', async ({ page }) => {
  const pageTexts = await printReport(page, REPORT_ITEMS);

  expect(pageTexts.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test('a row ends on the page where it starts', async ({ page }) => {
  const [, ...tableTexts] = await printReport(page, MULTILINE_ITEMS);

  const startIndexes = tableTexts.map((text) => text.match(/(?<=SKU-)\d+/g));
  expect(startIndexes.flat()).toHaveLength(MULTILINE_ITEMS.length);
  expect(tableTexts.map((text) => text.match(/(?<=END-)\d+/g))).toEqual(startIndexes);
});

test('markup, formulas and non-Latin names print as text', async ({ page }) => {
  const names = ['<img src=x>', '=1+1', 'Гречневая крупа', 'Ελαιόλαδο'];
  const items = names.map((name, index) => ({ sku: `SKU-${index}`, name, expectedQty: toQuantity(1) }));

  const [, tableText] = await printReport(page, items);

  for (const name of names) expect(tableText).toContain(name);
});
