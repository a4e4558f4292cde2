import { createCancellingOptions } from '../../../test/support/cancellation';
import { buildDefaultSeeds, buildItemSeed } from '../../../test/support/itemSeeds';
import { createTestSession, getStoredItem } from '../../../test/support/testSession';
import { BATCH_ROW_COUNT } from '../../database/bulkWrites';
import { listCountEvents } from '../../database/countEvents';
import { getSession } from '../../database/sessions';
import { getSessionTotals } from '../../database/totals';
import { toQuantity } from '../../domain/quantity';
import { finishSession } from './finishSession';

const ITEMS = [buildItemSeed('Counted item', 10, 7), buildItemSeed('Pending item', 10)];

describe('finishSession', () => {
  it('moves the session to review at the current time', async () => {
    const { context, database, sessionId } = await createTestSession(ITEMS);
    context.clock.advanceTime(5000);

    await finishSession(context, sessionId, 'leaveUncounted');

    expect(await getSession(database, sessionId)).toMatchObject({
      status: 'review',
      completedAt: context.clock.getTime(),
    });
  });

  it('keeps a pending item pending with leaveUncounted', async () => {
    const { context, sessionId } = await createTestSession(ITEMS);

    await finishSession(context, sessionId, 'leaveUncounted');

    expect((await getStoredItem(context, 'SKU-2')).countedQty).toBeNull();
  });

  it('records an event for each count of 0', async () => {
    const { context, database, sessionId } = await createTestSession(ITEMS);

    await finishSession(context, sessionId, 'countAsZero');

    const { id: itemId } = await getStoredItem(context, 'SKU-2');
    expect(await listCountEvents(database, itemId)).toMatchObject([{ oldQty: null, newQty: 0 }]);
  });

  it('keeps an existing count with countAsZero', async () => {
    const { context, sessionId } = await createTestSession(ITEMS);

    await finishSession(context, sessionId, 'countAsZero');

    expect((await getStoredItem(context, 'SKU-1')).countedQty).toBe(toQuantity(7));
  });

  it('counts the pending items of every batch', async () => {
    const itemCount = BATCH_ROW_COUNT + 1;
    const { context, database, sessionId } = await createTestSession(buildDefaultSeeds(itemCount));

    await finishSession(context, sessionId, 'countAsZero');

    expect(await getSessionTotals(database, sessionId)).toMatchObject({ red: itemCount, pending: 0 });
  });

  it('rolls back the written batches when it is cancelled', async () => {
    const { context, sessionId } = await createTestSession(ITEMS);
    const progressOptions = createCancellingOptions();

    await expect(finishSession(context, sessionId, 'countAsZero', progressOptions)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect((await getStoredItem(context, 'SKU-2')).countedQty).toBeNull();
  });

  it('rejects a session that is already in review', async () => {
    const { context, sessionId } = await createTestSession(ITEMS, { status: 'review' });

    await expect(finishSession(context, sessionId, 'countAsZero')).rejects.toMatchObject({
      code: 'session_action_unavailable',
    });
  });
});
