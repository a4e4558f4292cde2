import { listExpectedUnits, listIssues, previewContent, previewFixture } from '../../../test/support/importServices';
import { toUnitCost } from '../../domain/money';
import { toQuantity } from '../../domain/quantity';
import type { FixCode } from './rowIssues';

async function findItem(sku: string, fixCodes: FixCode[] = []) {
  return (await previewFixture('row-errors.csv', { fixCodes })).items.find((item) => item.sku === sku);
}

describe('the row rules', () => {
  it('report each cause with its spreadsheet row number', async () => {
    expect(listIssues(await previewFixture('row-errors.csv'))).toEqual([
      [3, 'missing_sku'],
      [4, 'missing_sku'],
      [5, 'missing_sku'],
      [6, 'invalid_quantity'],
      [7, 'blank_quantity'],
      [8, 'negative_quantity'],
      [9, 'duplicate_sku'],
      [10, 'truncated_barcode'],
      [11, 'truncated_sku'],
      [12, 'total_row'],
    ]);
  });

  it.each([
    ['keep the first row of a duplicate SKU', 'A,1,X\nA,2,X', [1]],
    ['reject an invalid row before detecting duplicates', 'A,n/a,X\nA,2,X', [2]],
    ['compare SKUs case-sensitively', 'a,1,X\nA,2,X', [1, 2]],
    ['accept one SKU in two locations', 'A,1,X\nA,2,Y', [1, 2]],
    ['reject a row whose values an unquoted comma has shifted', 'A,1,5,X', []],
    ['reject a negative number in accounting notation', 'A,(3),X\nB,3-,X', []],
    ['reject a quantity of ten million', 'A,10000000,X', []],
  ])('%s', async (_description, rows, expected) => {
    expect(listExpectedUnits(await previewContent(`sku,qty,location\n${rows}`))).toEqual(expected);
  });

  it('omit totals, subtotals and repeated headers', async () => {
    const { items } = await previewFixture('paged-report.csv', { fixCodes: ['missing_sku'] });

    expect(items.map(({ sku }) => sku)).toEqual(['OL-1002', 'TOTAL-5W30', 'CH-0931']);
  });

  it('report a quantity that is rounded', async () => {
    expect(listIssues(await previewContent('sku,qty\nA,1.23456\nB,0.30000000000000004'))).toEqual([
      [2, 'rounded_quantity'],
    ]);
  });
});

describe('the fields of an item', () => {
  it('keep identifiers as text', async () => {
    const { items } = await previewFixture('identifiers.csv');

    expect(items.map(({ sku }) => sku)).toEqual(['00123', '1E5', '1-2', '007', '0042']);
  });

  it.each([
    ['2.1E+11', null],
    ['4,006,381,333,931', '4006381333931'],
    ['4006381333931.0', '4006381333931'],
    ["'0200000000011", '0200000000011'],
  ])('store the barcode %p as %p', async (text, expected) => {
    expect((await previewContent(`sku;qty;ean\nA;1;${text}`)).items).toMatchObject([{ barcode: expected }]);
  });

  it.each([
    ['$1,250.50', toUnitCost(1250.5)],
    ['0,0125 €', toUnitCost(0.0125)],
    ['', null],
    ['ask', null],
  ])('store the cost %p as %p', async (text, expected) => {
    expect((await previewContent(`sku;qty;Cost (EUR)\nA;1;${text}`)).items).toMatchObject([{ unitCost: expected }]);
  });

  it('use the SKU as a missing name', async () => {
    expect((await previewContent('sku,qty\nA-1,1')).items).toMatchObject([{ name: 'A-1' }]);
  });

  it('give variants distinct names', async () => {
    const { items } = await previewFixture('variants.csv');

    expect(items.map(({ name }) => name)).toEqual(['Linen apron – S / Blue', 'Linen apron – M / Blue', 'Whisk']);
  });

  it('split a "[SKU] Name" cell', async () => {
    expect((await previewFixture('product-labels.csv')).items).toMatchObject([
      { sku: 'DR-18', name: 'Cordless drill', locationName: 'WH/Stock' },
      { sku: 'DR-18', name: 'Cordless drill', locationName: 'WH/Van' },
    ]);
  });
});

describe('quantity columns per location', () => {
  it('become one item per stocked location', async () => {
    const { items } = await previewFixture('location-columns.csv');

    expect(items.map(({ sku, locationName }) => `${sku} ${locationName}`)).toEqual([
      'TE-01 Shop',
      'TE-01 Van',
      'TE-02 Shop',
    ]);
  });

  it('can be deselected', async () => {
    const { items } = await previewFixture('location-columns.csv', { excludedHeaders: ['In stock [Shop]'] });

    expect(items).toMatchObject([{ sku: 'TE-01', locationName: 'Van' }]);
  });
});

describe('the fixes', () => {
  it('use the barcode, else the name with a suffix when it repeats', async () => {
    const { items } = await previewFixture('row-errors.csv', { fixCodes: ['missing_sku'] });

    expect(items.slice(1, 4).map(({ sku }) => sku)).toEqual(['2000000001906', 'Gift box', 'Gift box-2']);
  });

  it('never generate the SKU of a later row', async () => {
    const { items } = await previewContent('sku,name,qty\n,Vase,1\nVase,Tall vase,2', { fixCodes: ['missing_sku'] });

    expect(items.map(({ sku }) => sku)).toEqual(['Vase-2', 'Vase']);
  });

  it('import a blank quantity as 0', async () => {
    expect(await findItem('VI-0301', ['blank_quantity'])).toMatchObject({ expectedQty: 0, note: '' });
  });

  it('keep a negative quantity in the note', async () => {
    expect(await findItem('RI-0088', ['negative_quantity'])).toMatchObject({
      expectedQty: 0,
      note: 'The imported quantity was -3.',
    });
  });

  it('import a file without a quantity column with expected 0', async () => {
    expect(listExpectedUnits(await previewFixture('unknown-headers.csv', { fixCodes: ['blank_quantity'] }))).toEqual([
      0, 0, 0,
    ]);
  });

  it('add duplicate quantities together', async () => {
    expect(await findItem('OL-1002', ['duplicate_sku'])).toMatchObject({ expectedQty: toQuantity(62) });
  });

  it('do not add quantities in different units', async () => {
    const preview = await previewContent('sku,qty,unit\nA,2,cases\nA,5,bottles', { fixCodes: ['duplicate_sku'] });

    expect(listExpectedUnits(preview)).toEqual([2]);
  });
});
