import { createConflict } from '../../../test/support/erpSession';
import { toQuantity } from '../../domain/quantity';
import { saveCountedQuantity } from '../counting/saveCountedQuantity';
import { resetForRecount } from './resetForRecount';

async function createKeptDifference() {
  const erp = await createConflict();
  await erp.resolveConflict(1, 'keep_difference');
  return erp;
}

describe('import 10, count 9, ship 4', () => {
  it('withholds the apply as a conflict', async () => {
    const erp = await createConflict();

    expect(await erp.getItem(1)).toMatchObject({
      syncState: 'failed',
      syncFailureReason: 'stock_moved',
      conflictQty: toQuantity(6),
    });
    expect(erp.listWriteCalls()).toEqual([]);
  });

  it.each([
    ['keep_count', 9],
    ['keep_difference', 5],
  ] as const)('with %s gives %i', async (resolution, expectedStock) => {
    const erp = await createConflict();

    await erp.resolveConflict(1, resolution);

    expect(erp.getStock(1)).toBe(expectedStock);
  });

  it.each([
    ['correction', 4],
    ['recount', 8],
  ] as const)('with the difference kept, a %s to 8 gives %i', async (editKind, expectedStock) => {
    const erp = await createKeptDifference();

    await erp.saveCount(1, 8, editKind);
    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(expectedStock);
  });

  it('uploads a recount that has the same number as the first count', async () => {
    const erp = await createKeptDifference();

    await erp.saveCount(1, 9, 'recount');
    await erp.uploadCounts('apply');

    expect(erp.getStock(1)).toBe(9);
  });

  it.each([
    ['recount', 8],
    ['reset', null],
  ])('restores the offset when a %s is undone', async (_name, units) => {
    const erp = await createKeptDifference();
    const savedCount = await erp.saveCount(1, units, 'recount');

    await saveCountedQuantity(erp.context, {
      itemId: savedCount.item.id,
      operation: { type: 'undo', savedCount },
      method: 'manual',
    });

    expect(await erp.getItem(1)).toMatchObject({ countedQty: toQuantity(9), movementOffsetQty: toQuantity(-4) });
  });

  it('asks again when stock moves during the review, and keeps both movements', async () => {
    const erp = await createConflict();
    erp.shipStock(1, 2);
    expect(await erp.resolveConflict(1, 'keep_difference')).toMatchObject({ failedCount: 1 });

    await erp.resolveConflict(1, 'keep_difference');

    expect(erp.getStock(1)).toBe(3);
  });

  it('requires a recount when a correction would make the stock negative', async () => {
    const erp = await createKeptDifference();

    await erp.saveCount(1, 3, 'correction');
    await erp.uploadCounts('apply');

    expect((await erp.getItem(1)).syncFailureReason).toBe('negative_target');
    expect(erp.getStock(1)).toBe(5);
  });

  it('clears the count for a recount and takes the current stock as its baseline', async () => {
    const erp = await createConflict();

    await resetForRecount(erp.context, (await erp.getItem(1)).id);

    expect(await erp.getItem(1)).toMatchObject({ countedQty: null, baselineQty: toQuantity(6), syncState: 'none' });
  });

  it('rejects an answer after the count was edited', async () => {
    const erp = await createConflict();
    await erp.saveCount(1, 8);

    await expect(erp.resolveConflict(1, 'keep_count')).rejects.toMatchObject({ code: 'erp_conflict_outdated' });
  });
});
