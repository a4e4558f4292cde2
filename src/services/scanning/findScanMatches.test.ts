import type { ItemSeed } from '../../../dev/seedSession';
import { addTestSession, createTestSession } from '../../../test/support/testSession';
import { parseScannedCode } from '../../domain/barcode';
import { findScanMatches } from './findScanMatches';

async function listMatchedPositions(items: Partial<ItemSeed>[], code: string) {
  const { database, sessionId } = await createTestSession(items);
  const matches = await findScanMatches(database, sessionId, parseScannedCode(code));
  return matches.map(({ item }) => item.position);
}

describe('findScanMatches', () => {
  it('prefers an exact barcode to a SKU', async () => {
    expect(await listMatchedPositions([{ sku: 'A100' }, { barcode: 'A100' }], 'A100')).toEqual([1]);
  });

  it('prefers a SKU to another form of the GTIN', async () => {
    expect(await listMatchedPositions([{ barcode: '0884912129741' }, { sku: '884912129741' }], '884912129741')).toEqual(
      [1],
    );
  });

  it('matches a whole SKU, ignoring case', async () => {
    expect(await listMatchedPositions([{ sku: 'BX-1000' }, { sku: 'BX-100' }], 'bx-100')).toEqual([1]);
  });

  it.each([
    ['UPC-A to EAN-13', '884912129741', '0884912129741'],
    ['EAN-13 to UPC-A', '0884912129741', '884912129741'],
    ['EAN-8 to GTIN-14', '96385074', '00000096385074'],
    ['UPC-E to UPC-A', '04252614', '042100005264'],
    ['UPC-A to UPC-E', '042100005264', '04252614'],
    ['UPC-A to a code without its leading zero', '036000291452', '36000291452'],
    ['UPC-E to a code without its leading zero', '04252614', '4252614'],
    ['GS1-128 to UPC-A', ']C1010088491212974110LOT7', '884912129741'],
  ])('matches %s', async (_description, scannedCode, storedBarcode) => {
    expect(await listMatchedPositions([{}, { barcode: storedBarcode }], scannedCode)).toEqual([1]);
  });

  it('matches a GTIN that is stored as the SKU', async () => {
    expect(await listMatchedPositions([{ sku: '36000291452' }], '036000291452')).toEqual([0]);
  });

  it("does not match a case's GTIN-14 to the unit inside", async () => {
    expect(await listMatchedPositions([{ barcode: '884912129741' }], '10884912129748')).toEqual([]);
  });

  it('includes the locations of the product that have no barcode', async () => {
    const items = [
      { sku: 'BX-100', locationName: 'Shop' },
      { sku: 'BX-100', locationName: 'Store room', barcode: 'A100' },
    ];

    expect(await listMatchedPositions(items, 'A100')).toEqual([0, 1]);
  });

  it.each(['BX-100', ''])('excludes another ERP product with sku="%s"', async (sku) => {
    const items = [
      { sku, name: 'Box', erpProductId: 1, barcode: 'A100' },
      { sku, name: 'Box', erpProductId: 2 },
      { sku, name: 'Box', erpProductId: 1 },
    ];

    expect(await listMatchedPositions(items, 'A100')).toEqual([0, 2]);
  });

  it('ignores other sessions', async () => {
    const { context, database, sessionId } = await createTestSession([{}]);
    await addTestSession(context, [{ barcode: 'A100' }]);

    expect(await findScanMatches(database, sessionId, parseScannedCode('A100'))).toEqual([]);
  });
});
