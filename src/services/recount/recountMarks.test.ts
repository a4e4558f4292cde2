import { createTestSession, getStoredItem } from '../../../test/support/testSession';
import { getRecountTotals } from '../../database/recounts';
import { toQuantity } from '../../domain/quantity';
import { markCriticalItems, setRecountMark } from './recountMarks';

// With an expected quantity of 10, the first two are critical.
const ITEMS = [2, 20, 9, 10].map((units) => ({ countedQty: toQuantity(units) }));

describe('recount marks', () => {
  it('adds the critical items to the items that are already marked', async () => {
    const { context, database, sessionId } = await createTestSession(ITEMS, { status: 'review' });
    await setRecountMark(context, (await getStoredItem(context, 'SKU-3')).id, true);

    await markCriticalItems(context, sessionId);

    expect(await getRecountTotals(database, sessionId)).toEqual({ markedItemCount: 3, unmarkedCriticalCount: 0 });
  });

  it('rejects marking the critical items of an archived session', async () => {
    const { context, sessionId } = await createTestSession(ITEMS, { status: 'archived' });

    await expect(markCriticalItems(context, sessionId)).rejects.toMatchObject({ code: 'session_archived' });
  });

  it('rejects marking one item of an archived session', async () => {
    const { context } = await createTestSession(ITEMS, { status: 'archived' });
    const { id } = await getStoredItem(context, 'SKU-1');

    await expect(setRecountMark(context, id, true)).rejects.toMatchObject({ code: 'session_archived' });
  });
});
