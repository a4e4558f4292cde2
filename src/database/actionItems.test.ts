import type { ItemSeed } from '../../dev/seedSession';
import { buildItemSeed } from '../../test/support/itemSeeds';
import { createTestSession } from '../../test/support/testSession';
import type { ActionGroup } from '../domain/actionItems';
import { getActionItems } from './actionItems';

async function listGroupNames(group: ActionGroup, items: Partial<ItemSeed>[]) {
  const { database, sessionId } = await createTestSession(items);
  const actionItems = await getActionItems(database, sessionId);
  return actionItems[group].map((item) => item.name);
}

describe('getActionItems', () => {
  it('returns the three critical items with the highest percentages', async () => {
    const items = [
      buildItemSeed('30%', 1000, 700),
      buildItemSeed('100%', 0, 3),
      buildItemSeed('21%', 100, 79),
      buildItemSeed('50%', 2, 1),
    ];

    expect(await listGroupNames('critical', items)).toEqual(['100%', '50%', '30%']);
  });

  it('returns pending items in file order', async () => {
    const items = [{ sku: 'Z', name: 'Zinc' }, buildItemSeed('Counted item', 10, 0), { sku: 'A', name: 'Acid' }];

    expect(await listGroupNames('pending', items)).toEqual(['Zinc', 'Acid']);
  });

  it('orders oversized variances by absolute difference', async () => {
    const items = [buildItemSeed('+2', 10, 12), buildItemSeed('-60', 1000, 940), buildItemSeed('+10', 100, 110)];

    expect(await listGroupNames('oversized', items)).toEqual(['-60', '+10', '+2']);
  });

  it('treats only orange items as oversized', async () => {
    const items = [buildItemSeed('Yellow', 10_000, 9500), buildItemSeed('Orange', 10, 9), buildItemSeed('Red', 900, 0)];

    expect(await listGroupNames('oversized', items)).toEqual(['Orange']);
  });
});
