import { createEmptyState, DOZEN_UNIT_ID, STOCK_LOCATION_ID } from '../../../../dev/erp/exampleServer';
import { SUPPORTED_VERSIONS } from '../../../../test/fakeOdoo/state';
import { createErpDevice, createErpSession, type ErpSessionOptions } from '../../../../test/support/erpSession';
import { buildDefaultSeeds } from '../../../../test/support/itemSeeds';
import { TRANSPORT_VERSIONS } from '../../../../test/support/odooServer';
import { listLinkedBarcodes } from '../../../database/linkedBarcodes';
import { findActiveSessionId, getSession } from '../../../database/sessions';
import { getSessionTotals } from '../../../database/totals';
import { toUnitCost } from '../../../domain/money';
import { toQuantity } from '../../../domain/quantity';

const STOCK = { id: STOCK_LOCATION_ID, name: 'WH/Stock', parentPath: '7/8/', companyId: 1 };
const SHELF = { id: 9, name: 'WH/Stock/Shelf', parentPath: '7/8/9/', companyId: 1 };

const TWO_COMPANIES = {
  users: createEmptyState(19).users.map((user) => ({ ...user, companyIds: [1, 2] })),
  companies: [
    { id: 1, currencyCode: 'EUR' },
    { id: 2, currencyCode: 'CHF' },
  ],
  locations: [STOCK, { id: 21, name: 'ZH/Stock', parentPath: '20/21/', companyId: 2 }],
};

async function importItems(options: ErpSessionOptions) {
  return (await createErpSession(options)).listItems();
}

/** 501 products at 100 locations, each with stock at one of them. */
function createOversizedDevice() {
  return createErpDevice({
    products: buildDefaultSeeds(501),
    locations: Array.from({ length: 100 }, (_element, index) => ({ ...STOCK, id: STOCK.id + index })),
  });
}

describe('importSession', () => {
  it.each(SUPPORTED_VERSIONS)('imports a product with its stock from Odoo %i', async (majorVersion) => {
    const items = await importItems({ majorVersion, products: [{ barcode: '2000000000015', cost: 2.5 }] });

    expect(items).toMatchObject([
      {
        sku: 'SKU-1',
        name: 'Product 1',
        barcode: '2000000000015',
        unit: 'Units',
        locationName: 'WH/Stock',
        unitCost: toUnitCost(2.5),
        expectedQty: toQuantity(10),
        baselineQty: toQuantity(10),
        countedQty: null,
        erpProductId: 1,
        erpLocationId: STOCK_LOCATION_ID,
        uploadRestriction: null,
      },
    ]);
  });

  it("gives the session its server, database, locations and the company's currency", async () => {
    const { context, credentials, sessionId } = await createErpSession();

    expect(await getSession(context.database, sessionId)).toMatchObject({
      source: 'erp',
      erpUrl: credentials.url,
      erpDatabase: credentials.database,
      erpLocationIds: [STOCK_LOCATION_ID],
      currencyCode: 'EUR',
    });
  });

  it('expects 0 at a location without stock, whatever its child location holds', async () => {
    const items = await importItems({ locations: [STOCK, SHELF], products: [{ quants: [{ locationId: SHELF.id }] }] });

    expect(items.map(({ expectedQty }) => expectedQty)).toEqual([0, toQuantity(10)]);
  });

  it('imports products whose internal reference is missing or shared', async () => {
    const items = await importItems({ products: [{ sku: undefined }, { sku: 'BX-100' }, { sku: 'BX-100' }] });

    expect(items.map(({ sku }) => sku)).toEqual(['', 'BX-100', 'BX-100']);
  });

  it('expects 0 for negative stock and keeps the signed baseline', async () => {
    const items = await importItems({ products: [{ quants: [{ quantity: -3 }] }] });

    expect(items).toMatchObject([{ expectedQty: 0, baselineQty: toQuantity(-3) }]);
  });

  it('treats a cost of 0 as no cost', async () => {
    expect(await importItems({ products: [{ cost: 0 }] })).toMatchObject([{ unitCost: null }]);
  });

  it.each([
    ['tracked', 'lots', { tracking: 'lot' as const, quants: [{ lotId: 1 }, { lotId: 2 }] }],
    ['several_packages', 'loose and packaged stock', { quants: [{}, { packageId: 1 }] }],
    ['several_packages', 'own and consigned stock', { quants: [{}, { ownerId: 1 }] }],
    [null, 'duplicate rows', { quants: [{}, {}] }],
    [null, 'an emptied package', { quants: [{ quantity: 20 }, { packageId: 1, quantity: 0 }] }],
  ])('sums the rows and sets the restriction %s for %s', async (uploadRestriction, _name, product) => {
    expect(await importItems({ products: [product] })).toMatchObject([
      { uploadRestriction, expectedQty: toQuantity(20) },
    ]);
  });

  it('imports an archived product only where it has stock', async () => {
    const items = await importItems({ locations: [STOCK, SHELF], products: [{ isArchived: true }] });

    expect(items).toMatchObject([{ locationName: 'WH/Stock' }]);
  });

  it('omits kits and services', async () => {
    expect(await importItems({ products: [{ isKit: true }, { isService: true }, {}] })).toMatchObject([
      { sku: 'SKU-3' },
    ]);
  });

  it('works without the Manufacturing app', async () => {
    expect(await importItems({ hasManufacturingApp: false })).toHaveLength(1);
  });

  it("omits a company's product from the locations of another company", async () => {
    const items = await importItems({ ...TWO_COMPANIES, products: [{ companyId: 2, quants: [] }] });

    expect(items).toMatchObject([{ locationName: 'ZH/Stock' }]);
  });

  it("omits a cost that is not in the session's currency", async () => {
    const items = await importItems({ ...TWO_COMPANIES, products: [{ cost: 2 }] });

    expect(items.map(({ unitCost }) => unitCost)).toEqual([toUnitCost(2), null]);
  });

  it.each(TRANSPORT_VERSIONS)(
    "links a pack's barcode with its size in the product's unit on Odoo %i",
    async (majorVersion) => {
      const erp = await createErpSession({
        majorVersion,
        units: [...createEmptyState(majorVersion).units, { id: 3, name: 'Pairs', factor: 2 }],
        products: [{ unitId: 3 }],
        packagings: [{ id: 1, productId: 1, barcode: 'CASE-1', unitId: DOZEN_UNIT_ID }],
      });

      const barcodes = await listLinkedBarcodes(erp.context.database, [(await erp.getItem(1)).id]);

      expect(barcodes).toMatchObject([{ barcode: 'CASE-1', packQty: toQuantity(6) }]);
    },
  );

  it('reads every page of products and quants', async () => {
    const items = await importItems({ products: buildDefaultSeeds(2001) });

    expect(items.filter(({ expectedQty }) => expectedQty === toQuantity(10))).toHaveLength(2001);
  });

  it('names the number of items when products at all locations exceed the limit', async () => {
    const { importAllLocations } = await createOversizedDevice();

    await expect(importAllLocations('all')).rejects.toMatchObject({
      code: 'erp_too_many_items',
      parameters: { itemCount: 50_100 },
    });
  });

  it('imports only the products with stock when asked to', async () => {
    const { context, importAllLocations } = await createOversizedDevice();

    const session = await importAllLocations('stocked');

    expect((await getSessionTotals(context.database, session.id)).pending).toBe(501);
  });

  it('reports a database without products', async () => {
    const { importAllLocations } = await createErpDevice({ products: [] });

    await expect(importAllLocations()).rejects.toMatchObject({ code: 'erp_no_products' });
  });

  it.each([
    ['reading', 0],
    ['storing', 1],
  ])('stores nothing when it is cancelled while %s', async (_phase, cancelFraction) => {
    const { context, importAllLocations } = await createErpDevice();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();

    await expect(importAllLocations('all', { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(await findActiveSessionId(context.database)).toBeNull();
  });
});
