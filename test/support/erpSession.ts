import { getItemPage } from '../../src/database/itemPages';
import { getSession, updateSession } from '../../src/database/sessions';
import { getSyncSummary } from '../../src/database/syncSummary';
import type { ConflictResolution } from '../../src/domain/erpItem';
import type { ProgressOptions } from '../../src/domain/progress';
import { toQuantity } from '../../src/domain/quantity';
import type { CountSession } from '../../src/domain/session';
import type { CountEditKind, SyncMode } from '../../src/domain/syncState';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { writeCounts } from '../../src/services/counting/writeCounts';
import { openSavedConnection, testAndSaveConnection } from '../../src/services/erp/connection';
import type { ProductScope } from '../../src/services/erp/import/buildErpItems';
import { importSession } from '../../src/services/erp/import/importSession';
import { refreshSession } from '../../src/services/erp/import/refreshSession';
import type { SyncRequest } from '../../src/services/erp/queueItems';
import { syncSession } from '../../src/services/erp/syncSession';
import { startOdooServer, type OdooServerOptions } from './odooServer';
import { createTestContext, getStoredItem } from './testSession';

const MAX_LISTED_ITEM_COUNT = 5000;

export interface ErpSessionOptions extends OdooServerOptions {
  /** The counted units of the first items. Without `products`, there is one default product for each. */
  counts?: number[];
  session?: Partial<CountSession>;
}

/** A premium device that can reach the fake ERP, but has no saved connection. */
export async function createErpDevice(options?: OdooServerOptions) {
  const server = await startOdooServer(options);
  const context = { ...(await createTestContext({ subscription: 'active' })), httpClient: server.httpClient };

  async function importAllLocations(scope: ProductScope = 'all', progressOptions?: ProgressOptions) {
    await testAndSaveConnection(context, server.credentials);
    const client = await openSavedConnection(context, progressOptions);
    const locationIds = server.odoo.state.locations.map(({ id }) => id);
    return importSession(context, client, { name: 'Warehouse', locationIds, scope }, progressOptions);
  }
  return { ...server, context, importAllLocations };
}

/** A connected device with an imported session. The helpers address an item by the id of its default product. */
export async function createErpSession({ counts = [], session: sessionFields, ...options }: ErpSessionOptions = {}) {
  const device = await createErpDevice({ products: counts.length > 0 ? counts.map(() => ({})) : [{}], ...options });
  const { context } = device;
  const { database } = context;
  const { id: sessionId } = await device.importAllLocations();
  const listItems = async () =>
    (await getItemPage(database, { sessionId, filter: 'all', order: 'file' }, null, MAX_LISTED_ITEM_COUNT)).items;

  const changes = (await listItems())
    .slice(0, counts.length)
    .map((item, index) => ({ item, newQty: toQuantity(counts[index] ?? 0), method: 'manual' as const }));
  await database.runTransaction(async (transaction) => {
    await writeCounts(transaction, context, changes);
    await updateSession(transaction, { ...(await getSession(transaction, sessionId)), ...sessionFields });
  });

  const getItem = (productId: number) => getStoredItem(context, `SKU-${productId}`);
  const runSync = (request: SyncRequest = { type: 'sync' }, progressOptions?: ProgressOptions) =>
    syncSession(context, sessionId, request, progressOptions);
  return {
    ...device,
    sessionId,
    listItems,
    getItem,
    runSync,
    listSyncStates: async () => (await listItems()).map(({ syncState }) => syncState),
    getSummary: () => getSyncSummary(database, sessionId),
    uploadCounts: (mode: SyncMode) => runSync({ type: 'upload', mode }),
    resolveConflict: async (productId: number, resolution: ConflictResolution) =>
      runSync({ type: 'resolve', itemId: (await getItem(productId)).id, resolution }),
    importAgain: async (scope: ProductScope = 'all') =>
      refreshSession(context, await openSavedConnection(context), { sessionId, scope }),
    /** `null` resets the item. */
    saveCount: async (productId: number, units: number | null, editKind?: CountEditKind) =>
      saveCountedQuantity(context, {
        itemId: (await getItem(productId)).id,
        operation: units === null ? { type: 'reset' } : { type: 'replace', quantity: toQuantity(units) },
        method: 'manual',
        editKind,
      }),
  };
}

export type ErpTestSession = Awaited<ReturnType<typeof createErpSession>>;

/** Import 10, count 9, ship 4 and apply, which leaves product 1 in conflict. */
export async function createConflict(options?: ErpSessionOptions) {
  const erp = await createErpSession({ counts: [9], ...options });
  erp.shipStock(1, 4);
  await erp.uploadCounts('apply');
  return erp;
}
