import { isDraftOutdated, SUPPORTED_VERSIONS } from '../../../../test/fakeOdoo/state';
import { createErpSession } from '../../../../test/support/erpSession';

describe('an upload as draft', () => {
  it.each(SUPPORTED_VERSIONS)('stores the count without changing stock on Odoo %i', async (majorVersion) => {
    const erp = await createErpSession({ majorVersion, counts: [7] });

    await erp.uploadCounts('draft');

    expect(erp.listQuants(1)).toMatchObject([{ quantity: 10, draft: { quantity: 7 } }]);
    expect(await erp.listSyncStates()).toEqual(['draft_sent']);
  });

  it('sends a count of zero', async () => {
    const erp = await createErpSession({ counts: [0] });

    await erp.uploadCounts('draft');

    expect(erp.getDraft(1)).toBe(0);
  });

  it('does not send a pending item', async () => {
    const erp = await createErpSession({ products: [{}, {}], counts: [0] });

    await erp.uploadCounts('draft');

    expect(erp.getDraft(2)).toBeNull();
  });

  it("flags the draft for Odoo's reviewer only where stock has moved", async () => {
    const erp = await createErpSession({ counts: [9, 9] });
    erp.shipStock(1, 4);

    await erp.uploadCounts('draft');

    expect(erp.odoo.state.quants.map((quant) => isDraftOutdated(erp.odoo.state, quant))).toEqual([true, false]);
  });

  it('sends a draft again that the server reported as stored but dropped', async () => {
    const erp = await createErpSession({ majorVersion: 17, counts: [7] });
    erp.odoo.switches.lostWriteCount = 1;

    await erp.uploadCounts('draft');

    expect(erp.listQuants(1)).toMatchObject([{ draft: { quantity: 7 } }]);
  });

  it('does not send an unchanged draft twice', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('draft');
    await erp.saveCount(1, 7);

    await erp.uploadCounts('draft');

    expect(erp.listWriteCalls()).toHaveLength(1);
  });

  it('replaces the draft of an edited count', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('draft');
    await erp.saveCount(1, 8);

    await erp.uploadCounts('draft');

    expect(erp.getDraft(1)).toBe(8);
  });
});
