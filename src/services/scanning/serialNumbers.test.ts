import { readBackup } from '../../../test/support/importServices';
import { buildSerialCode, EAN_13 } from '../../../test/support/testScanController';
import { addTestSession, createTestSession, getStoredItem } from '../../../test/support/testSession';
import { parseScannedCode } from '../../domain/barcode';
import { ONE_UNIT, toUnits } from '../../domain/quantity';
import { buildCsv } from '../backup/buildCsv';
import { restoreBackup } from '../backup/restoreBackup';
import { combineCounts } from '../combine/combineCounts';
import { saveCountedQuantity, type CountOperation } from '../counting/saveCountedQuantity';
import { setRecountMark } from '../recount/recountMarks';
import { countScan } from './countScan';

const ITEMS = [{ barcode: EAN_13 }];

/** The packs A1 and A2 are counted. The helpers use the item of the active session. */
async function createScannedItem() {
  const { context, sessionId } = await createTestSession(ITEMS);
  const getItem = () => getStoredItem(context, 'SKU-1');

  async function scanPack(serialNumber: string) {
    const barcode = parseScannedCode(buildSerialCode(serialNumber));
    return countScan(context, { barcode, match: { item: await getItem(), packQty: ONE_UNIT } });
  }

  async function scanPacks(...serialNumbers: string[]) {
    for (const serialNumber of serialNumbers) await scanPack(serialNumber);
  }

  await scanPacks('A1', 'A2');
  return {
    context,
    scanPack,
    scanPacks,
    getCountedUnits: async () => toUnits((await getItem()).countedQty ?? NaN),
    markForRecount: async () => setRecountMark(context, (await getItem()).id, true),
    saveCount: async (operation: CountOperation) =>
      saveCountedQuantity(context, { itemId: (await getItem()).id, operation, method: 'manual' }),
    exportBackup: async () => readBackup(await buildCsv(context, sessionId, 'all')),
  };
}

describe('a counted pack', () => {
  it('counts once more in a recount', async () => {
    const { getCountedUnits, markForRecount, scanPacks } = await createScannedItem();
    await markForRecount();

    await scanPacks('A1', 'A2', 'A3', 'A1');

    expect(await getCountedUnits()).toBe(3);
  });

  it('stays counted after the start of a recount is undone', async () => {
    const { getCountedUnits, markForRecount, saveCount, scanPack, scanPacks } = await createScannedItem();
    await markForRecount();
    const { savedCount } = await scanPack('A1');
    if (!savedCount) throw new Error('The first scan of the recount has no savedCount');
    await saveCount({ type: 'undo', savedCount });
    await saveCount({ type: 'replace', quantity: 2 * ONE_UNIT });

    await scanPacks('A1', 'A2');

    expect(await getCountedUnits()).toBe(2);
  });

  it('stays counted after a reset is undone', async () => {
    const { getCountedUnits, saveCount, scanPacks } = await createScannedItem();
    await saveCount({ type: 'undo', savedCount: await saveCount({ type: 'reset' }) });

    await scanPacks('A1');

    expect(await getCountedUnits()).toBe(2);
  });

  it('stays counted after a backup is restored', async () => {
    const { context, exportBackup, getCountedUnits, scanPacks } = await createScannedItem();
    await restoreBackup(context, await exportBackup());

    await scanPacks('A1');

    expect(await getCountedUnits()).toBe(2);
  });

  it('stays counted on the phone that combines its count', async () => {
    const { context, exportBackup, getCountedUnits, scanPacks } = await createScannedItem();
    const { session } = await addTestSession(context, ITEMS);
    await combineCounts(context, { sessionId: session.id, backup: await exportBackup(), choicesByItemId: new Map() });

    await scanPacks('A1');

    expect(await getCountedUnits()).toBe(2);
  });
});
