import { createErpSession, type ErpSessionOptions } from '../../../../test/support/erpSession';
import { toQuantity } from '../../../domain/quantity';

/** The server applies the first item, and its response never arrives. */
async function createLostResponse(options: ErpSessionOptions = { counts: [7] }) {
  const erp = await createErpSession(options);
  erp.odoo.switches.network = 'drop_write_responses';
  await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'server_unreachable' });
  erp.odoo.switches.network = 'online';
  return erp;
}

describe('recovery of an apply', () => {
  it('does not resend when a receipt has returned the stock to its baseline', async () => {
    const erp = await createLostResponse();
    erp.shipStock(1, -3);

    await erp.runSync();

    expect(erp.getStock(1)).toBe(10);
    expect(await erp.getItem(1)).toMatchObject({ syncState: 'applied', baselineQty: toQuantity(7) });
  });

  it("does not take one location's move as proof for another location", async () => {
    const locations = [8, 9].map((id) => ({ id, name: `WH/Bay ${id}`, parentPath: `${id}/`, companyId: 1 }));
    const erp = await createLostResponse({
      locations,
      products: [{ quants: [{}, { locationId: 9 }] }],
      counts: [7, 8],
    });

    await erp.runSync();

    expect(erp.listQuants(1)).toMatchObject([{ quantity: 7 }, { quantity: 8 }]);
  });

  it('applies a count that was edited meanwhile under a new key', async () => {
    const erp = await createLostResponse();
    await erp.saveCount(1, 8);

    await erp.runSync();

    expect(erp.getStock(1)).toBe(8);
    expect(new Set(erp.odoo.state.moves.map(({ reference }) => reference)).size).toBe(2);
  });

  it('detects a receipt after a lost apply when the count was edited meanwhile', async () => {
    const erp = await createLostResponse();
    erp.shipStock(1, -3);
    await erp.saveCount(1, 8);

    await erp.runSync();

    expect(await erp.getItem(1)).toMatchObject({ baselineQty: toQuantity(7), conflictQty: toQuantity(10) });
  });

  it('keeps a baseline that was imported after the item was reset', async () => {
    const erp = await createLostResponse();
    await erp.saveCount(1, null);
    erp.shipStock(1, 2);
    await erp.importAgain();
    await erp.saveCount(1, 4);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(4);
  });

  it('confirms an apply when a delivery precedes its read-back', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.runDuringNextWrite(() => erp.shipStock(1, 2));

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(5);
    expect(await erp.listSyncStates()).toEqual(['applied']);
  });

  it('repeats a write that the server dropped, under the same key', async () => {
    const erp = await createErpSession({ majorVersion: 17, counts: [7] });
    erp.odoo.switches.lostWriteCount = 2;

    await erp.uploadCounts('apply');

    const createCalls = erp.listWriteCalls().filter(({ method }) => method === 'create');
    expect(erp.listQuants(1)).toMatchObject([{ quantity: 7 }]);
    expect(new Set(createCalls.map(({ context }) => context?.inventory_name)).size).toBe(1);
  });

  it('fails an item after two restarts', async () => {
    const erp = await createErpSession({ majorVersion: 17, counts: [7] });
    erp.odoo.switches.lostWriteCount = 3;

    await erp.uploadCounts('apply');

    expect(await erp.getItem(1)).toMatchObject({ syncState: 'failed', syncFailureReason: 'unconfirmed' });
  });

  it('sends nothing when the key cannot be stored first', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.context.databaseFaults.failingSql = 'idempotencyKey =';

    await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'storage_full' });
    expect(erp.listWriteCalls()).toEqual([]);
  });
});
