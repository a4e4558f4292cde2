import { createConflict, createErpSession } from '../../../test/support/erpSession';
import { toQuantity } from '../../domain/quantity';
import { resetForRecount } from './resetForRecount';

describe('the expected quantity after importing again', () => {
  it('excludes an applied count that was corrected since', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('apply');
    await erp.saveCount(1, 8);

    await erp.importAgain();

    expect((await erp.getItem(1)).expectedQty).toBe(toQuantity(10));
  });

  it('excludes a draft that was applied in the ERP', async () => {
    const erp = await createErpSession({ counts: [7] });
    await erp.uploadCounts('draft');
    erp.applyDraft(1);

    await erp.importAgain();

    expect((await erp.getItem(1)).expectedQty).toBe(toQuantity(10));
  });
});

describe('the expected quantity after import 10, count 9, ship 4', () => {
  it.each([
    [6, 'keep_count'],
    [10, 'keep_difference'],
  ] as const)('is %i with %s, so the variance equals the adjustment', async (expectedUnits, resolution) => {
    const erp = await createConflict();

    await erp.resolveConflict(1, resolution);

    expect((await erp.getItem(1)).expectedQty).toBe(toQuantity(expectedUnits));
  });

  it('is 6 for a recount', async () => {
    const erp = await createConflict();

    await resetForRecount(erp.context, (await erp.getItem(1)).id);

    expect((await erp.getItem(1)).expectedQty).toBe(toQuantity(6));
  });
});
