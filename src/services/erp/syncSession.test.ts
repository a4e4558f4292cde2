import { REFUSAL_MESSAGE } from '../../../test/fakeOdoo/switches';
import { createErpSession } from '../../../test/support/erpSession';
import { createLoopbackClient, TRANSPORT_VERSIONS } from '../../../test/support/odooServer';
import { getSession } from '../../database/sessions';

describe.each(TRANSPORT_VERSIONS)('syncSession on Odoo %i', (majorVersion) => {
  it('continues after a refused item', async () => {
    const erp = await createErpSession({ majorVersion, counts: [7, 8, 9] });
    erp.odoo.switches.refusedProductIds = [2];

    await erp.uploadCounts('apply');

    expect(await erp.listSyncStates()).toEqual(['applied', 'failed', 'applied']);
  });

  it("stores the server's message for a refused item", async () => {
    const erp = await createErpSession({ majorVersion, counts: [7, 8, 9] });
    erp.odoo.switches.refusedProductIds = [2];

    await erp.uploadCounts('apply');

    expect((await erp.getItem(2)).syncError).toBe(REFUSAL_MESSAGE);
  });

  it.each([
    ['erp_key_rejected', { server: 'unauthorized' }],
    ['erp_rights_missing', { server: 'forbidden' }],
    ['erp_unavailable', { server: 'rate_limited' }],
    ['erp_not_odoo', { server: 'wifi_portal' }],
    ['server_unreachable', { network: 'offline' }],
  ])('stops with %s and leaves the items queued', async (code, switches) => {
    const erp = await createErpSession({ majorVersion, counts: [7, 8, 9] });
    erp.runDuringNextWrite(() => Object.assign(erp.odoo.switches, switches));

    await expect(erp.uploadCounts('draft')).rejects.toMatchObject({ code });
    expect(await erp.listSyncStates()).toEqual(['queued', 'queued', 'queued']);
  });
});

describe('syncSession', () => {
  async function createRefusedItems() {
    const erp = await createErpSession({ counts: [7, 8] });
    erp.odoo.switches.refusedProductIds = [1, 2];
    await erp.uploadCounts('apply');
    erp.odoo.switches.refusedProductIds = [];
    return erp;
  }

  it('leaves the items queued after a timeout', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.switches.network = 'slow';
    erp.context.httpClient = createLoopbackClient(20);

    await expect(erp.uploadCounts('draft')).rejects.toMatchObject({ code: 'server_timeout' });
    expect(await erp.listSyncStates()).toEqual(['queued']);
  });

  it('sends the queue in its mode, and no count that was not queued', async () => {
    const erp = await createErpSession({ products: [{}, {}], counts: [7] });
    erp.odoo.switches.network = 'offline';
    await expect(erp.uploadCounts('apply')).rejects.toThrow();
    erp.odoo.switches.network = 'online';
    await erp.saveCount(2, 8);

    await erp.runSync();

    expect(await erp.listSyncStates()).toEqual(['applied', 'none']);
  });

  it('retries one failed item', async () => {
    const erp = await createRefusedItems();

    await erp.runSync({ type: 'retry', itemId: (await erp.getItem(2)).id });

    expect(await erp.listSyncStates()).toEqual(['failed', 'applied']);
  });

  it('retries all failed items', async () => {
    const erp = await createRefusedItems();

    await erp.runSync({ type: 'retry', itemId: null });

    expect(await erp.listSyncStates()).toEqual(['applied', 'applied']);
  });

  it('sends as a draft an item that the user had no right to apply', async () => {
    const erp = await createErpSession({ majorVersion: 17, login: 'counter', counts: [7] });
    expect(await erp.uploadCounts('apply')).toMatchObject({ failedCount: 1 });

    await erp.uploadCounts('draft');

    expect(await erp.listSyncStates()).toEqual(['draft_sent']);
  });

  it.each(['draft', 'apply'] as const)('keeps a count queued that is edited during its %s', async (mode) => {
    const erp = await createErpSession({ counts: [7] });
    erp.runDuringNextWrite(() => erp.saveCount(1, 8));

    await erp.uploadCounts(mode);

    expect(await erp.listSyncStates()).toEqual(['queued']);
  });

  it('applies a count that was edited during its upload at the next sync', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.runDuringNextWrite(() => erp.saveCount(1, 8));
    await erp.uploadCounts('apply');

    await erp.runSync();

    expect(erp.getStock(1)).toBe(8);
  });

  it('does not write an item that is reset while an earlier one is being sent', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    erp.runDuringNextWrite(() => erp.saveCount(2, null));

    await erp.uploadCounts('apply');

    expect([1, 2].map(erp.getStock)).toEqual([7, 10]);
  });

  it('writes each item once when two syncs start together', async () => {
    const erp = await createErpSession({ counts: [7, 8, 9] });

    await Promise.all([erp.uploadCounts('apply'), erp.uploadCounts('apply')]);

    expect(erp.listWriteCalls()).toHaveLength(3);
  });

  it('sends no further item once it is cancelled', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    const controller = new AbortController();
    erp.runDuringNextWrite(() => controller.abort());

    await expect(erp.runSync({ type: 'upload', mode: 'apply' }, { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(erp.getStock(2)).toBe(10);
  });

  it('reports progress after each item', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    const onProgress = jest.fn();

    await erp.runSync({ type: 'upload', mode: 'apply' }, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('stores the time of the sync', async () => {
    const erp = await createErpSession({ counts: [7] });

    await erp.uploadCounts('draft');

    expect((await getSession(erp.context.database, erp.sessionId)).erpLastSyncAt).toBe(erp.context.clock.getTime());
  });

  it('rejects an archived session', async () => {
    const erp = await createErpSession({ counts: [7], session: { status: 'archived' } });

    await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'session_archived' });
  });
});
