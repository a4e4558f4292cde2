import { seedSession } from '../../dev/seedSession';
import { BATCH_ROW_COUNT } from '../../src/database/bulkWrites';
import type { Database } from '../../src/database/database';
import { migrateDatabase, MIGRATIONS } from '../../src/database/migrate';
import { ONE_UNIT } from '../../src/domain/quantity';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { importAsNewSession } from '../../src/services/import/importAsNewSession';
import { buildImportItems } from '../support/importItems';
import { createServiceContext } from './nodeContext';

export const COUNTED_ITEM_COUNT = 200;

/** More than one batch, so that a partial import would be visible. */
export const IMPORTED_ITEM_COUNT = BATCH_ROW_COUNT + 500;

/** Stands in for a future migration. Between its statements the count history is missing from its table. */
const REWRITE_MIGRATION = `
  CREATE TABLE copiedEvents AS SELECT * FROM countEvents;
  DELETE FROM countEvents;
  INSERT INTO countEvents SELECT * FROM copiedEvents;
  DROP TABLE copiedEvents;
  UPDATE items SET note = note || '+';
`;

interface WorkloadHost {
  openDatabase: (fileIndex: number) => Promise<Database>;
  /** Records that one operation has resolved, which is when the app tells the user that it is saved. */
  acknowledgeOperation: () => void;
}

async function saveCounts({ openDatabase, acknowledgeOperation }: WorkloadHost) {
  const context = createServiceContext(await openDatabase(0));
  const { items } = await seedSession(context, { name: 'Stocktake', items: buildImportItems(COUNTED_ITEM_COUNT) });
  while (true) {
    for (const { id: itemId } of items) {
      await saveCountedQuantity(context, { itemId, operation: { type: 'add', quantity: ONE_UNIT }, method: 'scan' });
      acknowledgeOperation();
    }
  }
}

async function importSessions({ openDatabase, acknowledgeOperation }: WorkloadHost) {
  const context = createServiceContext(await openDatabase(0));
  const items = buildImportItems(IMPORTED_ITEM_COUNT);
  while (true) {
    await importAsNewSession(context, { name: 'Stocktake' }, items);
    acknowledgeOperation();
  }
}

async function createDatabases({ openDatabase, acknowledgeOperation }: WorkloadHost) {
  for (let fileIndex = 0; ; fileIndex++) {
    const database = await openDatabase(fileIndex);
    await database.close();
    acknowledgeOperation();
  }
}

async function migrateCounts({ openDatabase, acknowledgeOperation }: WorkloadHost) {
  const database = await openDatabase(0);
  const items = buildImportItems(COUNTED_ITEM_COUNT).map((item) => ({ ...item, countedQty: ONE_UNIT }));
  await seedSession(createServiceContext(database), { name: 'Stocktake', items });
  const migrations = [...MIGRATIONS];
  while (true) {
    migrations.push(REWRITE_MIGRATION);
    await migrateDatabase(database, migrations);
    acknowledgeOperation();
  }
}

/** Each workload repeats one operation until its process is killed. */
export const WORKLOADS = { saveCounts, importSessions, createDatabases, migrateCounts };

export interface WorkloadRequest {
  workloadName: keyof typeof WORKLOADS;
  databaseDirectory: string;
  /** Receives one byte for each acknowledged operation. */
  acknowledgementPath: string;
  /** The SQL call at which the process is killed, counting from its first acknowledgement. */
  killCallIndex: number;
}
