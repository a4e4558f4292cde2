import type { ItemContribution } from '../domain/contribution';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

const CONTRIBUTION_COLUMNS: readonly (keyof ItemContribution)[] = [
  'itemId',
  'sourceSessionId',
  'exportedAt',
  'reportedQty',
  'includedInQty',
];

/** Replaces the stored contribution with the same `itemId` and `sourceSessionId`. */
export function saveContributions(transaction: Transaction, contributions: readonly ItemContribution[]): Promise<void> {
  return insertRows(transaction, 'contributions', CONTRIBUTION_COLUMNS, contributions);
}

export function listContributions(reader: SqlReader, itemIds: readonly string[]): Promise<ItemContribution[]> {
  return reader.getAll(
    `SELECT ${CONTRIBUTION_COLUMNS.join(', ')} FROM contributions
     WHERE itemId IN (SELECT value FROM json_each(?)) ORDER BY itemId, sourceSessionId`,
    [JSON.stringify(itemIds)],
  );
}
