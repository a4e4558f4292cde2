import { STOCK_LOCATION_ID } from '../../../../dev/erp/exampleServer';
import { insertQuant, SUPPORTED_VERSIONS } from '../../../../test/fakeOdoo/state';
import { createErpSession } from '../../../../test/support/erpSession';

describe('applying counts', () => {
  it.each(SUPPORTED_VERSIONS)('sets the stock to each count on Odoo %i', async (majorVersion) => {
    const erp = await createErpSession({ majorVersion, counts: [7, 10, 0] });

    await erp.uploadCounts('apply');

    expect([1, 2, 3].map(erp.getStock)).toEqual([7, 10, 0]);
    expect(await erp.listSyncStates()).toEqual(['applied', 'applied', 'applied']);
  });

  it('sends one row per request', async () => {
    const erp = await createErpSession({ counts: [7, 8] });

    await erp.uploadCounts('apply');

    expect(erp.listWriteCalls()).toMatchObject([
      { vals_list: [{ product_id: 1, inventory_quantity_auto_apply: 7 }] },
      { vals_list: [{ product_id: 2, inventory_quantity_auto_apply: 8 }] },
    ]);
  });

  it.each([
    ['in inventory mode', { inventory_mode: true }],
    ["for the location's company", { allowed_company_ids: [1] }],
    ['under an idempotency key', { inventory_name: expect.stringMatching(/^Count \S{36}$/) }],
  ])('sends each write %s', async (_description, context) => {
    const erp = await createErpSession({ counts: [7, 8] });

    await erp.uploadCounts('apply');

    expect(erp.listWriteCalls()).toMatchObject([{ context }, { context }]);
  });

  it('sends a draft first for a product without a quant', async () => {
    const erp = await createErpSession({ products: [{ quants: [] }], counts: [3] });

    await erp.uploadCounts('apply');

    expect(erp.listWriteCalls()).toMatchObject([
      { vals_list: [{ inventory_quantity: 3 }] },
      { vals_list: [{ inventory_quantity_auto_apply: 3 }] },
    ]);
  });

  it.each([
    ['negative stock', [{ quantity: -3 }]],
    ['stock in one package', [{ packageId: 4 }]],
    ['stock of one owner', [{ ownerId: 5 }]],
    ['stock beside an emptied package', [{ packageId: 4, quantity: 0 }, {}]],
    ['duplicate rows', [{ quantity: 6 }, { quantity: 4 }]],
  ])('replaces %s instead of adding to it', async (_name, quants) => {
    const erp = await createErpSession({ products: [{ quants }], counts: [9] });

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(9);
  });

  it("confirms a count that is rounded to the server's precision", async () => {
    const erp = await createErpSession({ counts: [1.235] });

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(1.24);
    expect(await erp.listSyncStates()).toEqual(['applied']);
  });

  it.each(SUPPORTED_VERSIONS)(
    'clears an earlier draft when the count matches the stock on Odoo %i',
    async (majorVersion) => {
      const erp = await createErpSession({ majorVersion, counts: [7] });
      await erp.uploadCounts('draft');
      await erp.saveCount(1, 10);

      await erp.uploadCounts('apply');

      expect(erp.getDraft(1)).toBeNull();
    },
  );

  it('applies an edit of an applied count without a conflict', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('apply');
    await erp.saveCount(1, 8);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(8);
  });

  it('does not apply a count again after a later delivery', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('apply');
    erp.shipStock(1, 4);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(3);
  });

  it('never writes an item that was restricted at import', async () => {
    const products = [{ tracking: 'serial' as const }, { quants: [{}, { packageId: 1 }] }];
    const erp = await createErpSession({ products, counts: [9, 9] });

    await erp.uploadCounts('apply');

    expect(erp.listWriteCalls()).toEqual([]);
    expect((await erp.getSummary()).excludedCount).toBe(2);
  });

  it.each([
    ['tracked', { products: [{ id: 1, name: 'Product 1', tracking: 'lot' }] }],
    ['product_missing', { products: [] }],
    ['location_missing', { locations: [{ id: STOCK_LOCATION_ID, companyId: 1, isArchived: true }] }],
  ])('fails an item as %s when Odoo changed after the import', async (syncFailureReason, stateChanges) => {
    const erp = await createErpSession({ counts: [9] });
    Object.assign(erp.odoo.state, stateChanges);

    await erp.uploadCounts('apply');

    expect(await erp.getItem(1)).toMatchObject({ syncState: 'failed', syncFailureReason });
    expect(erp.listWriteCalls()).toEqual([]);
  });

  it('fails an item that was partly packed after the import', async () => {
    const erp = await createErpSession({ counts: [9] });
    erp.shipStock(1, 6);
    insertQuant(erp.odoo.state, { productId: 1, locationId: STOCK_LOCATION_ID, packageId: 1 }, 6);

    await erp.uploadCounts('apply');

    expect((await erp.getItem(1)).syncFailureReason).toBe('several_packages');
    expect(erp.getStock(1)).toBe(10);
  });

  it('needs at least 2.5 times fewer requests than three per item', async () => {
    const itemCount = 1000;
    const erp = await createErpSession({ majorVersion: 17, counts: Array.from({ length: itemCount }, () => 7) });
    const earlierRequestCount = erp.odoo.requests.length;

    const totals = await erp.uploadCounts('apply');

    expect(totals).toEqual({ syncedCount: itemCount, failedCount: 0 });
    expect(erp.odoo.requests.length - earlierRequestCount).toBeLessThanOrEqual((3 * itemCount) / 2.5);
  });
});
