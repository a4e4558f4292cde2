import { createTestSession, getStoredItem, type TestSessionFields } from '../../../test/support/testSession';
import { listCountEvents } from '../../database/countEvents';
import { getSession } from '../../database/sessions';
import { getSessionTotals } from '../../database/totals';
import { MAX_QUANTITY, ONE_UNIT, toQuantity } from '../../domain/quantity';
import { saveCountedQuantity, type CountOperation } from './saveCountedQuantity';

async function createPendingItem(sessionFields?: TestSessionFields) {
  const testSession = await createTestSession([{ sku: 'BX-100', expectedQty: toQuantity(50) }], sessionFields);
  const { id: itemId } = await getStoredItem(testSession, 'BX-100');
  const saveCount = (operation: CountOperation) =>
    saveCountedQuantity(testSession.context, { itemId, operation, method: 'manual' });
  const getCountedQty = async () => (await getStoredItem(testSession, 'BX-100')).countedQty;
  return { ...testSession, itemId, saveCount, getCountedQty };
}

describe('saveCountedQuantity', () => {
  it('moves the item to the total of its severity', async () => {
    const { database, sessionId, saveCount } = await createPendingItem();

    await saveCount({ type: 'replace', quantity: toQuantity(38) });

    expect(await getSessionTotals(database, sessionId)).toEqual({ red: 1, orange: 0, yellow: 0, green: 0, pending: 0 });
  });

  it('appends an event with the old and the new quantity', async () => {
    const { database, itemId, saveCount } = await createPendingItem();

    await saveCount({ type: 'replace', quantity: MAX_QUANTITY });

    expect(await listCountEvents(database, itemId)).toMatchObject([
      { oldQty: null, newQty: MAX_QUANTITY, method: 'manual' },
    ]);
  });

  it('moves a draft session to counting', async () => {
    const { database, sessionId, saveCount } = await createPendingItem();

    await saveCount({ type: 'replace', quantity: 0 });

    expect((await getSession(database, sessionId)).status).toBe('counting');
  });

  it('counts every one of many concurrent additions', async () => {
    const { saveCount, getCountedQty } = await createPendingItem();

    await Promise.all(Array.from({ length: 20 }, () => saveCount({ type: 'add', quantity: ONE_UNIT })));

    expect(await getCountedQty()).toBe(toQuantity(20));
  });

  it('rejects a sum above the maximum quantity', async () => {
    const { saveCount } = await createPendingItem();
    await saveCount({ type: 'replace', quantity: MAX_QUANTITY });

    await expect(saveCount({ type: 'add', quantity: ONE_UNIT })).rejects.toMatchObject({
      code: 'quantity_out_of_range',
    });
  });

  it('rejects a count in an archived session', async () => {
    const { saveCount } = await createPendingItem({ status: 'archived' });

    await expect(saveCount({ type: 'replace', quantity: ONE_UNIT })).rejects.toMatchObject({
      code: 'session_archived',
    });
  });

  it('rejects the undo of a count that has changed since', async () => {
    const { saveCount } = await createPendingItem();
    const savedCount = await saveCount({ type: 'replace', quantity: toQuantity(6) });
    await saveCount({ type: 'add', quantity: ONE_UNIT });

    await expect(saveCount({ type: 'undo', savedCount })).rejects.toMatchObject({ code: 'undo_outdated' });
  });

  it('leaves the item pending when its event cannot be written', async () => {
    const { context, saveCount, getCountedQty } = await createPendingItem();
    context.databaseFaults.failingSql = 'INSERT INTO countEvents';

    await expect(saveCount({ type: 'replace', quantity: ONE_UNIT })).rejects.toMatchObject({ code: 'storage_full' });
    expect(await getCountedQty()).toBeNull();
  });
});
