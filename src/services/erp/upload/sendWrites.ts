import { AppError } from '../../../domain/errors';
import type { Item } from '../../../domain/item';
import type { GroupContext } from './groupContext';
import { buildFailure, reloadQueuedItems, storeResults } from './itemResults';

/**
 * Calls `sendWrite` for one entry at a time, and returns the entries that the server accepted.
 * It skips an item that the user has changed and fails an item that the server refuses. Any other error stops the sync.
 */
export async function sendWrites<Entry extends { item: Item }>(
  context: GroupContext,
  entries: readonly Entry[],
  sendWrite: (entry: Entry) => Promise<void>,
): Promise<Entry[]> {
  const acceptedEntries: Entry[] = [];
  for (const entry of entries) {
    if ((await reloadQueuedItems(context, [entry.item])).length === 0) continue;
    try {
      await sendWrite(entry);
      acceptedEntries.push(entry);
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'erp_refused') throw error;
      const syncError = String(error.parameters.serverMessage);
      await storeResults(context, [buildFailure(entry.item, 'refused', { syncError })]);
    }
    context.onItemSent(entry.item.id);
  }
  return acceptedEntries;
}
