import { hasEventSerial, insertEventSerials, isSerialCounted, releaseSerials } from '../../database/countedSerials';
import type { Transaction } from '../../database/database';
import { getItem } from '../../database/items';
import { listSerialKeys, type Barcode } from '../../domain/barcode';
import type { Item } from '../../domain/item';
import type { Quantity } from '../../domain/quantity';
import type { ScanMatch } from '../../domain/scan';
import type { ServiceContext } from '../context';
import { applyCountRequest } from '../counting/saveCountedQuantity';
import type { SavedCount } from '../counting/writeCounts';

export interface ScanResult {
  /** `unchanged` means that the scan identified `item` without counting it. */
  status: 'counted' | 'duplicate' | 'unchanged';
  item: Item;
  /** Set when `status` is `counted`. */
  savedCount?: SavedCount;
}

interface ScanRequest {
  barcode: Barcode;
  match: ScanMatch;
  /** The results of the item's other codes that are in the camera's view. Those codes are on the same pack. */
  resultsInView?: readonly ScanResult[];
}

/** Checks the serial number, adds the pack and stores the serial number in one transaction. */
export function countScan(
  context: ServiceContext,
  { barcode, match, resultsInView = [] }: ScanRequest,
): Promise<ScanResult> {
  return context.database.runTransaction(async (transaction) => {
    const item = await getItem(transaction, match.item.id);
    const serialKeys = listSerialKeys(barcode);
    const packCount = await findCountWithoutSerial(transaction, item, resultsInView);

    if (await isSerialCounted(transaction, item, serialKeys)) {
      const revertedCount = packCount && (await revertCount(transaction, context, packCount));
      return { status: 'duplicate', item: revertedCount?.item ?? item };
    }
    if (barcode.serialKey === null && resultsInView.length > 0) return { status: 'unchanged', item };

    const savedCount = packCount ?? (await addPack(transaction, context, item, match.packQty));
    if (barcode.serialKey !== null) {
      await insertEventSerials(transaction, item.sessionId, [{ event: savedCount.event, serialKeys }]);
    }
    return packCount ? { status: 'unchanged', item } : { status: 'counted', item: savedCount.item, savedCount };
  });
}

/** A serialized pack often has a plain barcode too. If the camera read that one first, it has counted this pack. */
async function findCountWithoutSerial(
  transaction: Transaction,
  item: Item,
  resultsInView: readonly ScanResult[],
): Promise<SavedCount | null> {
  const latestCount = resultsInView.find(({ savedCount }) => savedCount?.event.newQty === item.countedQty)?.savedCount;
  return latestCount && !(await hasEventSerial(transaction, latestCount.event)) ? latestCount : null;
}

/** The first scan of a recount replaces the earlier count and its packs, which would otherwise be counted twice. */
async function addPack(
  transaction: Transaction,
  context: ServiceContext,
  item: Item,
  packQty: Quantity,
): Promise<SavedCount> {
  const isRecount = item.recountRequestedAt !== null;
  const savedCount = await applyCountRequest(transaction, context, {
    itemId: item.id,
    operation: { type: isRecount ? 'replace' : 'add', quantity: packQty },
    method: 'scan',
  });
  if (isRecount) await releaseSerials(transaction, savedCount.event);
  return savedCount;
}

function revertCount(transaction: Transaction, context: ServiceContext, savedCount: SavedCount): Promise<SavedCount> {
  return applyCountRequest(transaction, context, {
    itemId: savedCount.item.id,
    operation: { type: 'undo', savedCount },
    method: 'manual',
  });
}
