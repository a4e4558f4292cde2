import { PDFDocument } from 'pdf-lib';

import type { ItemSeed } from '../../../../dev/seedSession';
import { listPrintedTexts } from '../../../../test/support/fakePrinter';
import { buildDefaultSeeds } from '../../../../test/support/itemSeeds';
import { listSkus, REPORT_ITEMS } from '../../../../test/support/reportItems';
import { GERMAN_LOCALE, US_LOCALE } from '../../../../test/support/testDependencies';
import { createTestSession, getStoredItem, type TestSessionFields } from '../../../../test/support/testSession';
import type { StandardFilter } from '../../../domain/filters';
import { toUnitCost } from '../../../domain/money';
import { toQuantity } from '../../../domain/quantity';
import { saveCountedQuantity } from '../../counting/saveCountedQuantity';
import { buildPdf, PART_ROW_COUNT } from './buildPdf';

const COSTED_ITEMS = [
  { countedQty: toQuantity(7), unitCost: toUnitCost(8.4) },
  { countedQty: toQuantity(11), unitCost: toUnitCost(2) },
  { countedQty: toQuantity(10) },
];

/** Returns the text of page one, and of the running headers and rows that follow it. */
async function printReport(items: Partial<ItemSeed>[], filter: StandardFilter = 'all', fields?: TestSessionFields) {
  const { context, sessionId } = await createTestSession(items, fields);
  await buildPdf(context, sessionId, filter);
  const [summaryText, ...tableTexts] = listPrintedTexts(context.printer);
  return { summaryText, tableTexts, tableText: tableTexts.join(' ') };
}

function createLocatedItems(locationCount: number, namePrefix: string) {
  return Array.from({ length: locationCount }, (_element, index) => ({ locationName: `${namePrefix}${index + 1}` }));
}

describe('page one', () => {
  it('has the figures of the whole session, whichever the filter', async () => {
    const { summaryText } = await printReport(REPORT_ITEMS, 'critical');

    expect(summaryText).toContain('Total items 10 Counted 8 Pending 2 Variance 6 Matching 2 Critical 3');
  });

  it('has completion and accuracy', async () => {
    const { summaryText } = await printReport(REPORT_ITEMS);

    expect(summaryText).toContain('Completion 8 of 10 counted 80% Accuracy 2 of 8 matching 25%');
  });

  it('labels each bar of the chart in words', async () => {
    const { summaryText } = await printReport(REPORT_ITEMS);

    expect(summaryText).toContain('Matching no difference 2 Small up to 5% 1 Large 5–20% 2 Critical over 20% 3');
  });

  it('has the value totals', async () => {
    const { summaryText } = await printReport(COSTED_ITEMS);

    expect(summaryText).toContain('Shortage −$25.20 Surplus +$2.00 Net variance −$23.20 Counted stock value $80.80');
  });

  it('says how many items have no cost', async () => {
    expect((await printReport(COSTED_ITEMS)).summaryText).toContain('1 item has no cost');
  });

  it('omits value when no item has a cost', async () => {
    expect((await printReport(REPORT_ITEMS)).summaryText).not.toContain('Variance by value');
  });

  it('has the results of each location', async () => {
    const items = [{ locationName: 'Cellar', countedQty: 0 }, { locationName: 'Cellar' }, { locationName: 'Shop' }];

    expect((await printReport(items)).summaryText).toContain('Cellar 2 1 1 1 50% 0% Shop 1 0 0 0 0% —');
  });

  it('starts with the locations that have the most variances when not all fit', async () => {
    const items = [...createLocatedItems(12, 'Bin-'), { locationName: 'Yard', countedQty: 0 }];

    expect((await printReport(items)).summaryText).toContain('Accuracy Yard');
  });
});

describe('the tables', () => {
  it('start with the variances in severity order for the All filter', async () => {
    const [header, rows = ''] = (await printReport(REPORT_ITEMS)).tableTexts;

    expect(header).toContain('Variance detail (6)');
    expect(listSkus(rows)).toEqual(['SKU-4', 'SKU-7', 'SKU-2', 'SKU-8', 'SKU-5', 'SKU-3']);
  });

  it('continue with every item in file order for the All filter', async () => {
    const [header, rows = ''] = (await printReport(REPORT_ITEMS)).tableTexts.slice(2);

    expect(header).toContain('Full item list (10)');
    expect(listSkus(rows)).toEqual(REPORT_ITEMS.map(({ sku }) => sku));
  });

  it("show an item's figures and value", async () => {
    expect((await printReport(COSTED_ITEMS)).tableText).toContain('SKU-1 · cost $8.40 Critical 10 7 −3 30% −$25.20');
  });

  it("show an item's reason and note", async () => {
    const { tableText } = await printReport([{ countedQty: 0, varianceReason: 'damaged', note: 'Roof leak' }]);

    expect(tableText).toContain('Reason: Damaged Note: Roof leak');
  });

  it.each([
    [13, 'Bin-'],
    [7, 'Central warehouse/Stock/Mezzanine/Bin-'],
  ])('end with all of %p locations named %s', async (locationCount, namePrefix) => {
    const { tableTexts } = await printReport(createLocatedItems(locationCount, namePrefix));

    expect(tableTexts.at(-2)).toContain('Results by location');
    expect(tableTexts.at(-1)?.match(/Bin-/g)).toHaveLength(locationCount);
  });

  it('are printed in parts of bounded size, under one header', async () => {
    const { tableTexts } = await printReport(buildDefaultSeeds(PART_ROW_COUNT + 250));

    expect(tableTexts.map((text) => listSkus(text).length)).toEqual([0, PART_ROW_COUNT, 250]);
  });
});

describe('buildPdf', () => {
  it('escapes every field of user text', async () => {
    const text = '<img src=x>';
    const item = { sku: text, name: text, unit: text, locationName: text, note: text };

    const { summaryText, tableText } = await printReport([item], 'all', { name: text });

    // Page one has the session name and the location. The table has the session name and the five fields.
    expect(summaryText?.match(/&lt;img src=x&gt;/g)).toHaveLength(2);
    expect(tableText.match(/&lt;img src=x&gt;/g)).toHaveLength(6);
  });

  it.each([
    ['Letter', US_LOCALE, { width: 612, height: 792 }],
    ['A4', GERMAN_LOCALE, { width: 595, height: 842 }],
  ])('uses %s where the region does', async (_paperName, locale, expectedSize) => {
    const { context, sessionId } = await createTestSession([{}]);

    const pdf = await PDFDocument.load(await buildPdf({ ...context, locale }, sessionId, 'all'));

    expect(pdf.getPages().map((page) => page.getSize())).toEqual([expectedSize, expectedSize]);
  });

  it('supports a session name and digits that the footer font lacks', async () => {
    const { context, sessionId } = await createTestSession([{}], { name: 'جرد يناير' });
    const locale = { languageTag: 'ar-EG', regionCode: 'EG', currencyCode: 'EGP' };

    const pdf = await PDFDocument.load(await buildPdf({ ...context, locale }, sessionId, 'all'));

    expect(pdf.getTitle()).toBe('جرد يناير');
  });

  it('reports the fraction of rows printed', async () => {
    const { context, sessionId } = await createTestSession(buildDefaultSeeds(PART_ROW_COUNT * 1.25));
    const onProgress = jest.fn();

    await buildPdf(context, sessionId, 'all', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  it('excludes a count that is saved while it prints', async () => {
    const { context, sessionId } = await createTestSession([{ countedQty: toQuantity(7) }]);
    const { id: itemId } = await getStoredItem(context, 'SKU-1');
    const pendingSaves: Promise<unknown>[] = [];
    const resetCount = () => saveCountedQuantity(context, { itemId, operation: { type: 'reset' }, method: 'manual' });

    await buildPdf(context, sessionId, 'all', { onProgress: () => pendingSaves.push(resetCount()) });
    await Promise.all(pendingSaves);

    expect(listPrintedTexts(context.printer).at(-1)).toContain('Critical 10 7 −3 30%');
  });

  it('can be cancelled during a print call that never ends', async () => {
    const { context, sessionId } = await createTestSession([{}]);
    const controller = new AbortController();
    context.printer.printHtml.mockImplementation(() => new Promise(() => controller.abort()));

    await expect(buildPdf(context, sessionId, 'all', { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
