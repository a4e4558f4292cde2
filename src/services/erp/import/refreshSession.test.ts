import { createErpSession } from '../../../../test/support/erpSession';
import { toQuantity } from '../../../domain/quantity';

describe('refreshSession', () => {
  it('updates the expected quantity and the baseline of a pending item', async () => {
    const erp = await createErpSession();
    erp.shipStock(1, 4);

    await erp.importAgain();

    expect(await erp.getItem(1)).toMatchObject({ expectedQty: toQuantity(6), baselineQty: toQuantity(6) });
  });

  it('keeps the count and the baseline of a counted item', async () => {
    const erp = await createErpSession({ counts: [9] });
    erp.shipStock(1, 4);

    await erp.importAgain();

    expect(await erp.getItem(1)).toMatchObject({
      expectedQty: toQuantity(6),
      countedQty: toQuantity(9),
      baselineQty: toQuantity(10),
    });
  });

  it('keeps the variance of an applied item', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('apply');

    await erp.importAgain();

    expect(await erp.getItem(1)).toMatchObject({ expectedQty: toQuantity(10), syncState: 'applied' });
  });

  it('matches a renamed product by its id', async () => {
    const erp = await createErpSession({ counts: [9] });
    erp.odoo.state.products = [{ id: 1, name: 'Renamed', sku: 'NEW-1' }];

    await erp.importAgain();

    expect(await erp.listItems()).toMatchObject([{ name: 'Renamed', sku: 'NEW-1', countedQty: toQuantity(9) }]);
  });

  it('appends a new product', async () => {
    const erp = await createErpSession({ counts: [9] });
    erp.odoo.state.products.push({ id: 2, name: 'New product' });

    expect(await erp.importAgain()).toEqual({ addedCount: 1, updatedCount: 0 });
    expect(await erp.listItems()).toMatchObject([{ name: 'Product 1' }, { name: 'New product' }]);
  });

  it('keeps the item of a deleted product', async () => {
    const erp = await createErpSession({ counts: [9] });
    erp.odoo.state.products = [{ id: 2, name: 'New product' }];

    await erp.importAgain();

    expect(await erp.getItem(1)).toMatchObject({ name: 'Product 1', countedQty: toQuantity(9) });
  });

  it('updates an item that has sold out when only stocked products are imported', async () => {
    const erp = await createErpSession();
    erp.shipStock(1, 10);

    await erp.importAgain('stocked');

    expect((await erp.getItem(1)).expectedQty).toBe(0);
  });

  it('changes nothing when storing fails', async () => {
    const erp = await createErpSession();
    erp.shipStock(1, 4);
    erp.context.databaseFaults.failingSql = 'UPDATE sessions';

    await expect(erp.importAgain()).rejects.toMatchObject({ code: 'storage_full' });
    expect((await erp.getItem(1)).expectedQty).toBe(toQuantity(10));
  });

  it('rejects an archived session', async () => {
    const erp = await createErpSession({ session: { status: 'archived' } });

    await expect(erp.importAgain()).rejects.toMatchObject({ code: 'session_archived' });
  });
});
