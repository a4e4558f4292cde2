import { SUPPORTED_VERSIONS } from '../../../../test/fakeOdoo/state';
import { createErpSession } from '../../../../test/support/erpSession';

async function createSentDraft(majorVersion?: number) {
  const erp = await createErpSession({ majorVersion, counts: [7] });
  await erp.uploadCounts('draft');
  return erp;
}

describe('resetting an item', () => {
  it('dequeues it', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.switches.network = 'offline';
    await expect(erp.uploadCounts('apply')).rejects.toThrow();

    await erp.saveCount(1, null);

    expect(await erp.listSyncStates()).toEqual(['none']);
  });

  it.each(SUPPORTED_VERSIONS)('removes its draft from Odoo %i at the next sync', async (majorVersion) => {
    const erp = await createSentDraft(majorVersion);
    await erp.saveCount(1, null);

    await erp.runSync();

    expect([erp.getDraft(1), erp.getStock(1)]).toEqual([null, 10]);
    expect(await erp.listSyncStates()).toEqual(['none']);
  });

  it('removes its draft although the count was edited in between', async () => {
    const erp = await createSentDraft();
    await erp.saveCount(1, 8);
    await erp.saveCount(1, null);

    await erp.runSync();

    expect(erp.getDraft(1)).toBeNull();
  });

  it('removes a draft whose response was lost', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.switches.network = 'drop_write_responses';
    await expect(erp.uploadCounts('draft')).rejects.toThrow();
    erp.odoo.switches.network = 'online';
    await erp.saveCount(1, null);

    await erp.runSync();

    expect(erp.getDraft(1)).toBeNull();
  });

  it('keeps a draft that someone has changed in Odoo', async () => {
    const erp = await createSentDraft();
    for (const quant of erp.listQuants(1)) quant.draft = { quantity: 12, difference: 2 };
    await erp.saveCount(1, null);

    await erp.runSync();

    expect(erp.getDraft(1)).toBe(12);
  });

  it('does not queue a count that follows the reset', async () => {
    const erp = await createSentDraft();
    await erp.saveCount(1, null);

    await erp.saveCount(1, 8);

    expect(await erp.listSyncStates()).toEqual(['none']);
  });
});
