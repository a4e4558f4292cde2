import type { ItemSeed } from '../../../dev/seedSession';
import { createTestSession, getStoredItem } from '../../../test/support/testSession';
import type { ItemListQuery } from '../../domain/itemList';
import { ONE_UNIT } from '../../domain/quantity';
import { findNextItem } from './findNextItem';

const COUNTED = { countedQty: ONE_UNIT };
const MARKED = { recountRequestedAt: 1 };

async function findNextSku(
  items: Partial<ItemSeed>[],
  currentSku: string,
  queryOverrides: Partial<ItemListQuery> = {},
) {
  const testSession = await createTestSession(items);
  const listQuery: ItemListQuery = {
    sessionId: testSession.sessionId,
    filter: 'all',
    order: 'file',
    ...queryOverrides,
  };
  const nextItem = await findNextItem(testSession.database, listQuery, await getStoredItem(testSession, currentSku));
  return nextItem?.sku ?? null;
}

describe('findNextItem', () => {
  it('skips counted items', async () => {
    expect(await findNextSku([{}, {}, COUNTED, {}], 'SKU-2')).toBe('SKU-4');
  });

  it('follows the order of the list', async () => {
    const items = [{ name: 'Apples' }, { name: 'Cherries' }, { name: 'Bananas' }];

    expect(await findNextSku(items, 'SKU-1', { order: 'name' })).toBe('SKU-3');
  });

  it('stays in the selected location', async () => {
    const items = [{ locationName: 'Bar' }, { locationName: 'Cellar' }, { locationName: 'Bar' }];

    expect(await findNextSku(items, 'SKU-1', { locationName: 'Bar' })).toBe('SKU-3');
  });

  it('stays in the search results', async () => {
    const items = [{ name: 'Olive oil' }, { name: 'Rice' }, { name: 'Sesame oil' }];

    expect(await findNextSku(items, 'SKU-1', { searchText: 'oil' })).toBe('SKU-3');
  });

  it('wraps around to an earlier pending item', async () => {
    expect(await findNextSku([COUNTED, {}, {}], 'SKU-3')).toBe('SKU-2');
  });

  it('returns null when no other item is pending', async () => {
    expect(await findNextSku([COUNTED, {}], 'SKU-2')).toBeNull();
  });

  it('goes from a marked item to the next marked item', async () => {
    expect(await findNextSku([MARKED, {}, MARKED], 'SKU-1')).toBe('SKU-3');
  });
});
