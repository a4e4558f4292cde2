import { createErpSession } from '../../../../test/support/erpSession';

/** Import 10 and send a draft of 9, which a reviewer then ends in Odoo with `reviewedUnits` on hand. */
async function createReviewedDraft(reviewedUnits: number) {
  const erp = await createErpSession({ counts: [9] });
  await erp.uploadCounts('draft');
  for (const quant of erp.listQuants(1)) Object.assign(quant, { quantity: reviewedUnits, draft: undefined });
  return erp;
}

describe('a draft that was reviewed in Odoo', () => {
  it('is not applied a second time when the difference is kept after a delivery', async () => {
    const erp = await createReviewedDraft(9);
    erp.shipStock(1, 4);
    await erp.uploadCounts('apply');

    await erp.resolveConflict(1, 'keep_difference');

    expect(erp.getStock(1)).toBe(5);
  });

  it('gives a corrected draft only the remaining difference', async () => {
    const erp = await createReviewedDraft(9);
    await erp.saveCount(1, 8);

    await erp.uploadCounts('draft');

    expect(erp.listQuants(1)).toMatchObject([{ draft: { quantity: 8, difference: -1 } }]);
  });

  it('applies without a conflict after it was discarded', async () => {
    const erp = await createReviewedDraft(10);

    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(9);
  });
});
