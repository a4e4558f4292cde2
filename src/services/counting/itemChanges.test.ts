import { TEST_START_TIME } from '../../../test/support/fakes';
import { createTestSession, getStoredItem, type TestSessionFields } from '../../../test/support/testSession';
import { listCountEvents } from '../../database/countEvents';
import type { ItemAnnotation } from '../../domain/annotation';
import { toQuantity } from '../../domain/quantity';
import { setRecountMark } from '../recount/recountMarks';
import { saveItemChange, undoItemChange } from './itemChanges';
import type { CountOperation } from './saveCountedQuantity';

const NO_ANNOTATION: ItemAnnotation = { note: '', varianceReason: null };
const ANNOTATION: ItemAnnotation = { note: 'Two leaked', varianceReason: 'damaged' };
const REPLACE_WITH_40: CountOperation = { type: 'replace', quantity: toQuantity(40) };

async function createCountedItem(sessionFields?: TestSessionFields) {
  const seed = { expectedQty: toQuantity(50), countedQty: toQuantity(38) };
  const { context } = await createTestSession([seed], sessionFields);
  const readItem = () => getStoredItem(context, 'SKU-1');
  const item = await readItem();
  const saveChange = (operation: CountOperation | null, annotation: ItemAnnotation) =>
    saveItemChange(context, { item, operation, annotation });
  return { context, itemId: item.id, readItem, saveChange };
}

describe('saveItemChange', () => {
  it('stores neither the count nor the note when the transaction fails', async () => {
    const { context, readItem, saveChange } = await createCountedItem();
    context.databaseFaults.failingSql = 'INSERT INTO countEvents';

    await expect(saveChange(REPLACE_WITH_40, ANNOTATION)).rejects.toMatchObject({ code: 'storage_full' });

    expect(await readItem()).toMatchObject({ countedQty: toQuantity(38), ...NO_ANNOTATION });
  });

  it('appends no event for a note alone', async () => {
    const { context, itemId, saveChange } = await createCountedItem();

    await saveChange(null, ANNOTATION);

    expect(await listCountEvents(context.database, itemId)).toHaveLength(1);
  });

  it('drops the reason when the new count matches', async () => {
    const { readItem, saveChange } = await createCountedItem();

    await saveChange({ type: 'replace', quantity: toQuantity(50) }, ANNOTATION);

    expect(await readItem()).toMatchObject({ note: 'Two leaked', varianceReason: null });
  });

  it('rejects a note in an archived session', async () => {
    const { saveChange } = await createCountedItem({ status: 'archived' });

    await expect(saveChange(null, ANNOTATION)).rejects.toMatchObject({ code: 'session_archived' });
  });
});

describe('undoItemChange', () => {
  it('restores the count, its time, the recount mark, the note and the reason', async () => {
    const { context, itemId, readItem, saveChange } = await createCountedItem({ status: 'review' });
    await setRecountMark(context, itemId, true);
    context.clock.advanceTime(60_000);

    await undoItemChange(context, await saveChange(REPLACE_WITH_40, ANNOTATION));

    expect(await readItem()).toMatchObject({
      countedQty: toQuantity(38),
      countedAt: TEST_START_TIME,
      recountRequestedAt: TEST_START_TIME,
      ...NO_ANNOTATION,
    });
  });

  it('keeps a note that was written after the undone count', async () => {
    const { context, readItem, saveChange } = await createCountedItem();
    const savedCount = await saveChange(REPLACE_WITH_40, NO_ANNOTATION);
    await saveChange(null, ANNOTATION);

    await undoItemChange(context, savedCount);

    expect(await readItem()).toMatchObject(ANNOTATION);
  });

  it('restores the previous note after a note alone', async () => {
    const { context, readItem, saveChange } = await createCountedItem();

    await undoItemChange(context, await saveChange(null, ANNOTATION));

    expect(await readItem()).toMatchObject(NO_ANNOTATION);
  });
});
