import { createConflict, createErpSession, type ErpTestSession } from '../../../test/support/erpSession';
import { readBackup } from '../../../test/support/importServices';
import { toQuantity } from '../../domain/quantity';
import { buildCsv } from '../backup/buildCsv';
import type { ProductScope } from '../erp/import/buildErpItems';
import { syncSession } from '../erp/syncSession';
import { listSessionItems } from '../items/listSessionItems';
import { addManualItem } from '../items/manualItems';
import { selectSession } from '../sessions/selectSession';
import { combineCounts } from './combineCounts';

/** Imports a second session from the sender's ERP. It becomes the active one, which `saveCount` addresses. */
async function importReceiver(sender: ErpTestSession, scope?: ProductScope) {
  const { context } = sender;
  const { id: sessionId } = await sender.importAllLocations(scope);
  return {
    listItems: () => listSessionItems(context.database, sessionId),
    applyCounts: () => syncSession(context, sessionId, { type: 'upload', mode: 'apply' }),
    async combineSenderFile() {
      context.clock.advanceTime(1000);
      const backup = await readBackup(await buildCsv(context, sender.sessionId, 'all'));
      await combineCounts(context, { sessionId, backup, choicesByItemId: new Map() });
    },
  };
}

describe('a combined count in an ERP session', () => {
  it('does not overwrite a delivery between the count and the import of the receiver', async () => {
    const sender = await createErpSession({ counts: [9] });
    sender.shipStock(1, 4);
    const receiver = await importReceiver(sender);

    await receiver.combineSenderFile();
    await receiver.applyCounts();

    expect(sender.getStock(1)).toBe(6);
    expect(await receiver.listItems()).toMatchObject([{ syncFailureReason: 'stock_moved' }]);
  });

  it('is not applied again after the sender has applied it', async () => {
    const sender = await createErpSession({ counts: [9] });
    const receiver = await importReceiver(sender);
    await sender.uploadCounts('apply');
    sender.shipStock(1, -1);

    await receiver.combineSenderFile();
    await receiver.applyCounts();

    expect(sender.getStock(1)).toBe(10);
  });

  it("keeps the sender's movement offset for a correction", async () => {
    const sender = await createConflict();
    await sender.resolveConflict(1, 'keep_difference');
    const receiver = await importReceiver(sender);

    await receiver.combineSenderFile();
    await sender.saveCount(1, 8, 'correction');
    await receiver.applyCounts();

    expect(sender.getStock(1)).toBe(4);
  });

  it("is not queued by the sender's queue", async () => {
    const sender = await createErpSession({ counts: [9] });
    const receiver = await importReceiver(sender);
    sender.odoo.switches.network = 'drop_write_responses';
    await expect(sender.uploadCounts('apply')).rejects.toThrow();

    await receiver.combineSenderFile();

    expect(await receiver.listItems()).toMatchObject([{ syncState: 'none' }]);
  });

  it("keeps the baseline of the receiver's own upload when a newer file corrects it", async () => {
    const sender = await createErpSession({ counts: [9] });
    const receiver = await importReceiver(sender);
    await receiver.combineSenderFile();
    await receiver.applyCounts();
    await selectSession(sender.context, sender.sessionId);
    await sender.saveCount(1, 8);

    await receiver.combineSenderFile();
    await receiver.applyCounts();

    expect(sender.getStock(1)).toBe(8);
  });
});

describe('an ERP item that only the sender has imported', () => {
  async function combineUnstockedProduct() {
    const sender = await createErpSession({ products: [{}, { quants: [] }], counts: [10, 3] });
    const receiver = await importReceiver(sender, 'stocked');
    await receiver.combineSenderFile();
    return { sender, receiver };
  }

  it('is added once', async () => {
    const { receiver } = await combineUnstockedProduct();

    await receiver.combineSenderFile();

    expect(await receiver.listItems()).toMatchObject([{ sku: 'SKU-1' }, { sku: 'SKU-2', countedQty: toQuantity(3) }]);
  });

  it('is uploaded by the receiver', async () => {
    const { sender, receiver } = await combineUnstockedProduct();

    await receiver.applyCounts();

    expect(sender.getStock(2)).toBe(3);
  });
});

describe('an item that the sender added by hand', () => {
  it("gives its count to the receiver's ERP item with that SKU and location", async () => {
    const sender = await createErpSession();
    const { locationName } = await sender.getItem(1);
    const fields = { sku: 'SKU-2', name: 'Found', barcode: null, unit: '', locationName, expectedQty: 0 };
    await addManualItem(sender.context, sender.sessionId, fields);
    await sender.saveCount(2, 3);
    sender.odoo.state.products.push({ id: 2, name: 'Product 2', sku: 'SKU-2' });
    const receiver = await importReceiver(sender);

    await receiver.combineSenderFile();

    expect(await receiver.listItems()).toMatchObject([
      { erpProductId: 1 },
      { erpProductId: 2, countedQty: toQuantity(3) },
    ]);
  });
});
