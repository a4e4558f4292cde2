import { insertCountEvents } from '../../database/countEvents';
import type { Transaction } from '../../database/database';
import { ERP_COLUMNS } from '../../database/itemColumns';
import { updateItems } from '../../database/items';
import { getWritableSession, updateSession } from '../../database/sessions';
import { ANNOTATION_FIELDS, type ItemAnnotation } from '../../domain/annotation';
import { AppError } from '../../domain/errors';
import { getBatchRowId } from '../../domain/ids';
import type { CountEvent, CountMethod, Item } from '../../domain/item';
import { isQuantityInRange, type Quantity } from '../../domain/quantity';
import { getErpChangesAfterCount, type ErpFields } from '../../domain/syncState';
import type { Timestamp } from '../../domain/time';
import type { ServiceContext } from '../context';

export type CountOverrides = Partial<ItemAnnotation & ErpFields & Pick<Item, 'countedAt' | 'recountRequestedAt'>>;

export interface CountChange {
  /** The item as read in the current transaction. */
  item: Item;
  /** `null` resets the item to pending. */
  newQty: Quantity | null;
  method: CountMethod;
  /** The time of a count that was made earlier, such as one from a backup. */
  countedAt?: Timestamp;
  /** The item's new `movementOffsetQty`. Omitted, the offset is kept unless the item is reset. */
  newOffsetQty?: Quantity;
  /** Stored with the count, in place of the values that a new count otherwise gives these fields. */
  overrides?: CountOverrides;
}

export interface SavedCount {
  item: Item;
  previousItem: Item;
  event: CountEvent;
}

const COUNT_FIELDS: readonly (keyof Item)[] = [
  'countedQty',
  'countedAt',
  'recountRequestedAt',
  ...ANNOTATION_FIELDS,
  ...ERP_COLUMNS,
];

/** Writes one count inside the caller's transaction. */
export async function writeCount(
  transaction: Transaction,
  context: ServiceContext,
  change: CountChange,
): Promise<SavedCount> {
  const currentTime = context.clock.getTime();
  const savedCount = buildSavedCount(change, context.random.generateId(), currentTime);
  await storeCounts(transaction, change.item.sessionId, [savedCount], currentTime);
  return savedCount;
}

/** Writes the counts of distinct items of one session inside the caller's transaction. */
export async function writeCounts(
  transaction: Transaction,
  context: ServiceContext,
  changes: readonly CountChange[],
): Promise<SavedCount[]> {
  const sessionId = changes[0]?.item.sessionId;
  if (sessionId === undefined) return [];

  const currentTime = context.clock.getTime();
  const batchId = context.random.generateId();
  const savedCounts = changes.map((change, index) =>
    buildSavedCount(change, getBatchRowId(batchId, index), currentTime),
  );
  await storeCounts(transaction, sessionId, savedCounts, currentTime);
  return savedCounts;
}

function buildSavedCount(change: CountChange, eventId: string, currentTime: Timestamp): SavedCount {
  const { item, newQty, method, countedAt = currentTime } = change;
  if (newQty !== null && !isQuantityInRange(newQty)) {
    throw new AppError('quantity_out_of_range', `Cannot save countedQty=${newQty} for itemId=${item.id}`);
  }
  return {
    item: {
      ...item,
      ...getErpChangesAfterCount(item, newQty, change.newOffsetQty),
      countedQty: newQty,
      countedAt: newQty === null ? null : countedAt,
      recountRequestedAt: null,
      ...change.overrides,
    },
    previousItem: item,
    event: { id: eventId, itemId: item.id, oldQty: item.countedQty, newQty, at: countedAt, method },
  };
}

/** The only writer of `countedQty`. */
async function storeCounts(
  transaction: Transaction,
  sessionId: string,
  savedCounts: readonly SavedCount[],
  updatedAt: Timestamp,
): Promise<void> {
  const session = await getWritableSession(transaction, sessionId);
  const items = savedCounts.map(({ item }) => item);
  const events = savedCounts.map(({ event }) => event);
  const status = session.status === 'draft' ? 'counting' : session.status;

  await updateItems(transaction, items, COUNT_FIELDS);
  await insertCountEvents(transaction, events);
  await updateSession(transaction, { ...session, status, updatedAt });
}
