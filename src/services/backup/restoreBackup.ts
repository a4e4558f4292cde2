import { splitIntoBatches } from '../../database/bulkWrites';
import { saveContributions } from '../../database/contributions';
import type { Transaction } from '../../database/database';
import { insertLinkedBarcodes } from '../../database/linkedBarcodes';
import { getSession, insertSession, setActiveSessionId, updateSession } from '../../database/sessions';
import { createBatchProgress, type ProgressOptions } from '../../domain/progress';
import { getErpFields } from '../../domain/syncState';
import type { ServiceContext } from '../context';
import { appendItems } from '../items/appendItems';
import type { Backup, BackupItem } from './backup';
import { writeBackupCounts, type BackupCountChange } from './writeBackupCounts';

/**
 * Stores `backup` as a new active session. The session gets a new id,
 * because phones that restore one file must remain distinct sources when their counts are combined.
 */
export function restoreBackup(
  context: ServiceContext,
  { session, items }: Backup,
  progressOptions: ProgressOptions = {},
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const sessionId = context.random.generateId();
    await insertSession(transaction, {
      ...session,
      id: sessionId,
      status: 'draft',
      updatedAt: context.clock.getTime(),
    });
    await setActiveSessionId(transaction, sessionId);

    const completeBatch = createBatchProgress(items.length, progressOptions);
    for (const batch of splitIntoBatches(items)) {
      await restoreItems(transaction, context, sessionId, batch);
      completeBatch(batch.length);
    }

    // The status is written last, because an archived session accepts no items.
    const storedSession = await getSession(transaction, sessionId);
    const status = session.status === 'draft' ? storedSession.status : session.status;
    await updateSession(transaction, { ...storedSession, status });
  });
}

async function restoreItems(
  transaction: Transaction,
  context: ServiceContext,
  sessionId: string,
  backupItems: readonly BackupItem[],
): Promise<void> {
  const newItems = backupItems.map(
    ({ countedQty, countedAt, linkedBarcodes, contributions, countedSerials, ...newItem }) => newItem,
  );
  const items = await appendItems(transaction, context, sessionId, newItems);
  const pairs = backupItems.flatMap((backupItem, index) => (items[index] ? { backupItem, item: items[index] } : []));

  const countChanges = pairs
    .filter(({ backupItem }) => backupItem.countedQty !== null)
    .map(({ item, backupItem }): BackupCountChange => ({
      item,
      backupItem,
      newQty: backupItem.countedQty,
      // A new count would reset the recount mark and the upload state.
      overrides: { recountRequestedAt: backupItem.recountRequestedAt, ...getErpFields(backupItem) },
    }));
  await writeBackupCounts(transaction, context, sessionId, countChanges);

  await insertLinkedBarcodes(
    transaction,
    sessionId,
    pairs.flatMap(({ item, backupItem }) => backupItem.linkedBarcodes.map((link) => ({ ...link, itemId: item.id }))),
  );
  await saveContributions(
    transaction,
    pairs.flatMap(({ item, backupItem }) =>
      backupItem.contributions.map((contribution) => ({ ...contribution, itemId: item.id })),
    ),
  );
}
