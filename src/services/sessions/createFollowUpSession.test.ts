import type { ItemSeed } from '../../../dev/seedSession';
import { buildDefaultSeeds, buildItemSeed } from '../../../test/support/itemSeeds';
import { createTestSession, getStoredItem } from '../../../test/support/testSession';
import { BATCH_ROW_COUNT } from '../../database/bulkWrites';
import { insertLinkedBarcodes, listSessionLinks } from '../../database/linkedBarcodes';
import { listSessionSummaries } from '../../database/sessionSummaries';
import { toUnitCost } from '../../domain/money';
import { toQuantity } from '../../domain/quantity';
import { listSessionItems } from '../items/listSessionItems';
import { createFollowUpSession } from './createFollowUpSession';
import type { SessionOptions } from './createSession';

const OPTIONS: SessionOptions = { name: 'February stocktake', countMode: 'standard' };

async function createSessionPair(sourceItems: Partial<ItemSeed>[]) {
  const source = await createTestSession(sourceItems, { status: 'archived', currencyCode: 'CHF' });
  const session = await createFollowUpSession(source.context, source.sessionId, OPTIONS);
  return { source, session, items: await listSessionItems(source.database, session.id) };
}

describe('createFollowUpSession', () => {
  it('creates a draft in the currency of the source', async () => {
    const { session } = await createSessionPair([{}]);

    expect(session).toMatchObject({ name: 'February stocktake', status: 'draft', currencyCode: 'CHF' });
  });

  it.each([
    { countedUnits: 7, expectedUnits: 7 },
    { countedUnits: 0, expectedUnits: 0 },
    { countedUnits: undefined, expectedUnits: 10 },
  ])('expects $expectedUnits after a count of $countedUnits against 10', async ({ countedUnits, expectedUnits }) => {
    const { items } = await createSessionPair([buildItemSeed('Olive oil', 10, countedUnits)]);

    expect(items).toMatchObject([{ expectedQty: toQuantity(expectedUnits), countedQty: null }]);
  });

  it('copies the product fields', async () => {
    const productFields = {
      origin: 'manual',
      sku: 'OL-1',
      name: 'Olive oil',
      barcode: '2000000000015',
      unit: 'bottles',
      locationName: 'Aisle 3',
      unitCost: toUnitCost(8.4),
    } as const;

    const { items } = await createSessionPair([productFields]);

    expect(items).toMatchObject([productFields]);
  });

  it('omits the fields that describe the earlier count', async () => {
    const { items } = await createSessionPair([
      { note: 'Two broken', varianceReason: 'damaged', recountRequestedAt: 1 },
    ]);

    expect(items).toMatchObject([{ note: '', varianceReason: null, recountRequestedAt: null }]);
  });

  it('keeps the file order across batches', async () => {
    const skus = Array.from({ length: BATCH_ROW_COUNT + 1 }, (_element, index) => `SKU-${index}`).reverse();

    const { items } = await createSessionPair(skus.map((sku) => ({ sku })));

    expect(items.map((item) => item.sku)).toEqual(skus);
  });

  it('leaves the source items unchanged', async () => {
    const { source } = await createSessionPair([buildItemSeed('Olive oil', 10, 7)]);

    expect(await listSessionItems(source.database, source.sessionId)).toEqual(source.items);
  });

  it('links each barcode to the copy of its item', async () => {
    const { context, database, sessionId } = await createTestSession([{}, {}], { status: 'review' });
    const { id: itemId } = await getStoredItem(context, 'SKU-2');
    const link = { barcode: 'CASE-12', packQty: toQuantity(12) };
    await database.runTransaction((transaction) => insertLinkedBarcodes(transaction, sessionId, [{ ...link, itemId }]));

    const session = await createFollowUpSession(context, sessionId, OPTIONS);

    expect(await listSessionLinks(database, session.id)).toMatchObject([
      { ...link, item: { sessionId: session.id, sku: 'SKU-2' } },
    ]);
  });

  it('reports progress after each batch', async () => {
    const sourceItems = buildDefaultSeeds(1.25 * BATCH_ROW_COUNT);
    const { context, sessionId } = await createTestSession(sourceItems, { status: 'review' });
    const onProgress = jest.fn();

    await createFollowUpSession(context, sessionId, OPTIONS, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  it('creates no session when the items cannot be written', async () => {
    const { context, database, sessionId } = await createTestSession([{}], { status: 'review' });
    context.databaseFaults.failingSql = 'INSERT INTO items';

    await expect(createFollowUpSession(context, sessionId, OPTIONS)).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listSessionSummaries(database)).toHaveLength(1);
  });

  it.each([
    { status: 'counting', source: 'spreadsheet' },
    { status: 'review', source: 'erp' },
  ] as const)('rejects a source with status=$status and source=$source', async (sessionFields) => {
    const { context, sessionId } = await createTestSession([{}], sessionFields);

    await expect(createFollowUpSession(context, sessionId, OPTIONS)).rejects.toMatchObject({
      code: 'session_action_unavailable',
    });
  });
});
