import type { Database } from '../../src/database/database';
import { listReports } from '../../src/database/reports';
import { listSessionSummaries } from '../../src/database/sessionSummaries';
import { getErrorCode } from '../../src/domain/errors';
import { ONE_UNIT, toQuantity } from '../../src/domain/quantity';
import { BACKUP_SELECTION } from '../../src/domain/report';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { importAsNewSession } from '../../src/services/import/importAsNewSession';
import { mergeItems } from '../../src/services/import/mergeItems';
import { listSessionItems } from '../../src/services/items/listSessionItems';
import { createReport } from '../../src/services/reports/createReport';
import { removeSession } from '../../src/services/sessions/removeSession';
import { buildImportItems } from '../support/importItems';
import { createTestSession, getStoredItem } from '../support/testSession';
import { expectConsistentDatabase, selectNumber } from './databaseChecks';

const MAX_ATTEMPT_COUNT = 500;
const IMPORT_ITEMS = buildImportItems(3000);

/** A write that needs more than `freePageCount` new pages then fails with a real SQLITE_FULL. */
async function limitDatabaseGrowth(database: Database, freePageCount: number) {
  const pageCount = await selectNumber(database, 'PRAGMA page_count');
  await database.getAll(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
}

async function createFullDevice(freePageCount = 0) {
  const device = await createTestSession([{ countedQty: 0 }, { countedQty: toQuantity(7) }]);
  const { id: itemId } = await getStoredItem(device, 'SKU-1');
  await limitDatabaseGrowth(device.database, freePageCount);
  const addOneUnit = () =>
    saveCountedQuantity(device.context, { itemId, operation: { type: 'add', quantity: ONE_UNIT }, method: 'scan' });
  return { ...device, addOneUnit };
}

/** Small writes succeed until the pages that the database already has are full. */
async function repeatUntilRejected(operation: () => Promise<unknown>) {
  for (let successCount = 0; successCount < MAX_ATTEMPT_COUNT; successCount++) {
    try {
      await operation();
    } catch (error) {
      return { successCount, errorCode: getErrorCode(error) };
    }
  }
  throw new Error(`The operation did not reject within attemptCount=${MAX_ATTEMPT_COUNT}`);
}

describe('SQLITE_FULL during a save', () => {
  it('is reported as storage_full', async () => {
    const { addOneUnit } = await createFullDevice();

    expect(await repeatUntilRejected(addOneUnit)).toMatchObject({ errorCode: 'storage_full' });
  });

  it('keeps exactly the acknowledged counts', async () => {
    const { addOneUnit, database } = await createFullDevice();

    const { successCount } = await repeatUntilRejected(addOneUnit);

    expect((await getStoredItem({ database }, 'SKU-1')).countedQty).toBe(toQuantity(successCount));
    await expectConsistentDatabase(database);
  });

  it('lets the save succeed once there is space', async () => {
    const { addOneUnit, database } = await createFullDevice();
    const { successCount } = await repeatUntilRejected(addOneUnit);

    await limitDatabaseGrowth(database, 100);

    expect((await addOneUnit()).item.countedQty).toBe(toQuantity(successCount + 1));
  });

  it('still lets a session be deleted', async () => {
    const { addOneUnit, context, database, sessionId } = await createFullDevice();
    await repeatUntilRejected(addOneUnit);

    await removeSession(context, sessionId);

    expect(await listSessionSummaries(database)).toEqual([]);
  });
});

// The first batch of the import fits in 550 pages, and the second does not.
describe.each([0, 550])('SQLITE_FULL after %i pages of an import', (freePageCount) => {
  it('adds no session', async () => {
    const { context, database } = await createFullDevice(freePageCount);
    const summariesBefore = await listSessionSummaries(database);

    const result = importAsNewSession(context, { name: 'Second count' }, IMPORT_ITEMS);

    await expect(result).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listSessionSummaries(database)).toEqual(summariesBefore);
    await expectConsistentDatabase(database);
  });

  it('leaves the target of a merge unchanged', async () => {
    const { context, database, items, sessionId } = await createFullDevice(freePageCount);

    const result = mergeItems(context, sessionId, IMPORT_ITEMS);

    await expect(result).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listSessionItems(database, sessionId)).toEqual(items);
    await expectConsistentDatabase(database);
  });
});

describe('SQLITE_FULL during a report', () => {
  it('keeps the earlier reports and no file of the failed one', async () => {
    const { context, database, sessionId } = await createFullDevice();

    const { successCount, errorCode } = await repeatUntilRejected(() =>
      createReport(context, sessionId, BACKUP_SELECTION),
    );

    expect(errorCode).toBe('storage_full');
    expect(await listReports(database, sessionId)).toHaveLength(successCount);
    expect(context.fileStorage.filesByUri.size).toBe(successCount);
  });
});
