import { seedSession, type ItemSeed, type SessionSeed } from '../../dev/seedSession';
import { listItemsBySku } from '../../src/database/items';
import { findActiveSessionId } from '../../src/database/sessions';
import { toQuantity } from '../../src/domain/quantity';
import type { ServiceContext } from '../../src/services/context';
import { openDatabase } from '../../src/services/startup/openDatabase';
import { registerCleanup } from './cleanup';
import { createTestDependencies, type TestDeviceOptions } from './testDependencies';

export type TestSessionFields = Partial<Omit<SessionSeed, 'items'>>;

/** Test dependencies with an open, empty database. */
export async function createTestContext(options?: TestDeviceOptions) {
  const dependencies = createTestDependencies(options);
  const database = await openDatabase(dependencies);
  registerCleanup(database.close);
  return { ...dependencies, database };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Item N defaults to sku "SKU-N", name "Product N" and an expected quantity of 10, counting from 1. */
export function addTestSession(context: ServiceContext, items: Partial<ItemSeed>[], fields: TestSessionFields = {}) {
  return seedSession(context, {
    name: 'January stocktake',
    ...fields,
    items: items.map((item, index) => ({
      sku: `SKU-${index + 1}`,
      name: `Product ${index + 1}`,
      expectedQty: toQuantity(10),
      ...item,
    })),
  });
}

export async function createTestSession(items: Partial<ItemSeed>[], fields?: TestSessionFields) {
  const context = await createTestContext();
  const seeded = await addTestSession(context, items, fields);
  return { ...seeded, context, database: context.database, sessionId: seeded.session.id };
}

/** Reads the first item with `sku` from the active session. */
export async function getStoredItem({ database }: Pick<ServiceContext, 'database'>, sku: string) {
  const [item] = await listItemsBySku(database, (await findActiveSessionId(database)) ?? '', sku);
  if (!item) throw new Error(`The active session has no item with sku=${sku}`);
  return item;
}
