import { createErpSession } from '../../../../test/support/erpSession';

/** Import 10 and send a draft of 9. */
async function createSentDraft() {
  const erp = await createErpSession({ counts: [9] });
  await erp.uploadCounts('draft');
  return erp;
}

describe('a draft that was applied in Odoo', () => {
  it('is not applied a second time when the difference is kept after a delivery', async () => {
    const erp = await createSentDraft();
    erp.applyDraft(1);
    erp.shipStock(1, 4);
    await erp.uploadCounts('apply');

    await erp.resolveConflict(1, 'keep_difference');

    expect(erp.getStock(1)).toBe(5);
  });

  it('is not applied a second time when its upload was unconfirmed', async () => {
    const erp = await createErpSession({ counts: [9] });
    const controller = new AbortController();
    erp.runDuringNextWrite(() => controller.abort());
    await expect(erp.runSync({ type: 'upload', mode: 'draft' }, { signal: controller.signal })).rejects.toThrow();
    erp.applyDraft(1);
    erp.shipStock(1, 4);
    await erp.uploadCounts('apply');

    await erp.resolveConflict(1, 'keep_difference');

    expect(erp.getStock(1)).toBe(5);
  });

  it('does not overwrite a receipt that restored the imported quantity', async () => {
    const erp = await createSentDraft();
    erp.applyDraft(1);
    erp.shipStock(1, -1);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(10);
    expect((await erp.getItem(1)).syncFailureReason).toBe('stock_moved');
  });

  it('gives a corrected draft only the remaining difference', async () => {
    const erp = await createSentDraft();
    erp.applyDraft(1);
    await erp.saveCount(1, 8);

    await erp.uploadCounts('draft');

    expect(erp.listQuants(1)).toMatchObject([{ draft: { quantity: 8, difference: -1 } }]);
  });

  it('does not replace a baseline that was imported after it', async () => {
    const erp = await createSentDraft();
    erp.applyDraft(1);
    erp.shipStock(1, 4);
    await erp.saveCount(1, null);
    await erp.importAgain();
    await erp.saveCount(1, 4);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(4);
  });
});

describe('a draft that was discarded in Odoo', () => {
  it('applies without a conflict', async () => {
    const erp = await createSentDraft();
    erp.discardDraft(1);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(9);
  });

  it('keeps its difference after a delivery', async () => {
    const erp = await createSentDraft();
    erp.discardDraft(1);
    erp.shipStock(1, 4);
    await erp.uploadCounts('apply');

    await erp.resolveConflict(1, 'keep_difference');

    expect(erp.getStock(1)).toBe(5);
  });

  it('is not taken as applied because of earlier adjustments', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('apply');
    await erp.saveCount(1, 8);
    await erp.uploadCounts('apply');
    await erp.saveCount(1, 9);
    await erp.uploadCounts('draft');
    erp.discardDraft(1);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(9);
  });
});
