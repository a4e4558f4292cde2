import type { CountEvent } from '../domain/item';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

const EVENT_COLUMNS: readonly (keyof CountEvent)[] = ['id', 'itemId', 'oldQty', 'newQty', 'at', 'method'];

export function insertCountEvents(transaction: Transaction, events: readonly CountEvent[]): Promise<void> {
  return insertRows(transaction, 'countEvents', EVENT_COLUMNS, events);
}

/** Returns the newest event first. */
export function listCountEvents(reader: SqlReader, itemId: string): Promise<CountEvent[]> {
  return reader.getAll(`SELECT ${EVENT_COLUMNS.join(', ')} FROM countEvents WHERE itemId = ? ORDER BY sequence DESC`, [
    itemId,
  ]);
}
