import { getSession, updateSession } from '../../src/database/sessions';
import type { Item } from '../../src/domain/item';
import { toQuantity, type Quantity } from '../../src/domain/quantity';
import type { CountSession } from '../../src/domain/session';
import { writeCounts, type CountChange } from '../../src/services/counting/writeCounts';
import { openSavedConnection, testAndSaveConnection, type ErpContext } from '../../src/services/erp/connection';
import { importSession } from '../../src/services/erp/import/importSession';
import { listSessionItems } from '../../src/services/items/listSessionItems';
import { FEATURED_ITEMS } from '../samples/groceryItems';
import { getTestLogin, STOCK_LOCATION_ID, type TestLoginName } from './exampleServer';

const MAX_COUNTED_POSITION = 120;

export interface ErpSessionSeed extends Partial<Pick<CountSession, 'countMode' | 'status'>> {
  erpLogin: TestLoginName;
  /** The counts to enter, in place of the sample's own. */
  countedUnitsBySku?: Record<string, number>;
}

/** Connects to the example server, imports its main location and counts most of it. */
export async function seedErpSession(context: ErpContext, seed: ErpSessionSeed): Promise<void> {
  const { erpLogin, countedUnitsBySku, ...sessionFields } = seed;
  await testAndSaveConnection(context, getTestLogin(erpLogin));
  const request = { name: 'Main warehouse', locationIds: [STOCK_LOCATION_ID], scope: 'all' } as const;
  const { id: sessionId } = await importSession(context, await openSavedConnection(context), request);

  await context.database.runTransaction(async (transaction) => {
    const items = await listSessionItems(transaction, sessionId);
    const changes = items
      .map((item): CountChange => ({ item, newQty: getSeededCount(item, seed), method: 'manual' }))
      .filter(({ newQty }) => newQty !== null);
    await writeCounts(transaction, context, changes);
    await updateSession(transaction, { ...(await getSession(transaction, sessionId)), ...sessionFields });
  });
}

function getSeededCount(item: Item, { countedUnitsBySku }: ErpSessionSeed): Quantity | null {
  if (countedUnitsBySku) {
    const countedUnits = countedUnitsBySku[item.sku];
    return countedUnits === undefined ? null : toQuantity(countedUnits);
  }
  const featuredItem = FEATURED_ITEMS.find(({ sku }) => sku === item.sku);
  if (featuredItem) return featuredItem.countedQty ?? null;
  return item.position <= MAX_COUNTED_POSITION ? item.expectedQty : null;
}
