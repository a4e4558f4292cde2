import { createErpSession } from '../../../../test/support/erpSession';
import { addManualItem } from '../../items/manualItems';
import { finishSession } from '../../sessions/finishSession';

/** Counts 3 of an item that was added by hand. The ERP then gets a product with that SKU. */
async function countProductBeforeItExists(unit = '') {
  const erp = await createErpSession({ counts: [10] });
  const { locationName } = await erp.getItem(1);
  const fields = { sku: 'sku-2', name: 'Found on the shelf', barcode: null, unit, locationName, expectedQty: 0 };
  await addManualItem(erp.context, erp.sessionId, fields);
  await erp.saveCount(2, 3);
  erp.odoo.state.products.push({ id: 2, name: 'Product 2', sku: 'SKU-2' });
  return erp;
}

describe('a manual item whose product arrives with a later import', () => {
  it('uploads its count instead of the 0 of a second item', async () => {
    const erp = await countProductBeforeItExists();

    await erp.importAgain();
    await finishSession(erp.context, erp.sessionId, 'countAsZero');
    await erp.uploadCounts('apply');

    expect(erp.getStock(2)).toBe(3);
  });

  it('does not overwrite stock that the ERP received meanwhile', async () => {
    const erp = await countProductBeforeItExists();
    erp.shipStock(2, -20);

    await erp.importAgain();
    await erp.uploadCounts('apply');

    expect((await erp.getItem(2)).syncFailureReason).toBe('stock_moved');
  });

  it('stays manual when it was counted in another unit', async () => {
    const erp = await countProductBeforeItExists('pallets');

    await erp.importAgain();

    expect(await erp.getItem(2)).toMatchObject({ origin: 'manual', erpProductId: null });
  });

  it('stays manual when several products have its SKU', async () => {
    const erp = await countProductBeforeItExists();
    erp.odoo.state.products.push({ id: 3, name: 'Product 3', sku: 'SKU-2' });

    await erp.importAgain();

    expect(await erp.getItem(2)).toMatchObject({ origin: 'manual', erpProductId: null });
  });
});
