import type { ItemSeed } from '../../../dev/seedSession';
import { previewContent } from '../../../test/support/importServices';
import { createTestSession, type TestSessionFields } from '../../../test/support/testSession';
import { getSessionTotals } from '../../database/totals';
import { toQuantity } from '../../domain/quantity';
import { listSessionItems } from '../items/listSessionItems';
import { mergeItems } from './mergeItems';

async function mergeFile(items: Partial<ItemSeed>[], content: string, sessionFields?: TestSessionFields) {
  const { context, database, sessionId } = await createTestSession(items, sessionFields);
  await mergeItems(context, sessionId, (await previewContent(content)).items);
  return { items: await listSessionItems(database, sessionId), totals: await getSessionTotals(database, sessionId) };
}

describe('mergeItems', () => {
  it('updates expectedQty and name', async () => {
    const { items } = await mergeFile([{ sku: 'A', countedQty: toQuantity(38) }], 'sku,name,qty\nA,Box,60');

    expect(items).toMatchObject([{ name: 'Box', expectedQty: toQuantity(60) }]);
  });

  it('keeps countedQty', async () => {
    const { items } = await mergeFile([{ sku: 'A', countedQty: toQuantity(38) }], 'sku,name,qty\nA,Box,60');

    expect(items).toMatchObject([{ countedQty: toQuantity(38) }]);
  });

  it('recomputes the severity of a counted item', async () => {
    const { totals } = await mergeFile([{ sku: 'A', countedQty: toQuantity(38) }], 'sku,qty\nA,38');

    expect(totals).toMatchObject({ green: 1, red: 0 });
  });

  it('keeps the name when the file has none', async () => {
    expect((await mergeFile([{ sku: 'A', name: 'Box' }], 'sku,qty\nA,3')).items).toMatchObject([{ name: 'Box' }]);
  });

  it('appends new items and keeps those that the file lacks', async () => {
    expect((await mergeFile([{ sku: 'A' }], 'sku,qty\nB,3')).items).toMatchObject([{ sku: 'A' }, { sku: 'B' }]);
  });

  it('treats a SKU in another location as a new item', async () => {
    expect((await mergeFile([{ sku: 'A', locationName: 'Shop' }], 'sku,qty,location\nA,3,Van')).items).toHaveLength(2);
  });

  it('matches a unique SKU when the file has no locations', async () => {
    const { items } = await mergeFile([{ sku: 'A', locationName: 'Shop' }], 'sku,qty\nA,3');

    expect(items).toMatchObject([{ locationName: 'Shop', expectedQty: toQuantity(3) }]);
  });

  it('rejects an archived session', async () => {
    await expect(mergeFile([{ sku: 'A' }], 'sku,qty\nA,3', { status: 'archived' })).rejects.toMatchObject({
      code: 'session_archived',
    });
  });
});
