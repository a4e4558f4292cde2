import { insertEventSerials } from '../../database/countedSerials';
import type { Transaction } from '../../database/database';
import type { ServiceContext } from '../context';
import { writeCounts, type CountChange } from '../counting/writeCounts';
import type { BackupItem } from './backup';

export interface BackupCountChange extends Pick<CountChange, 'item' | 'newQty' | 'overrides'> {
  /** The row of the file that `newQty` includes. */
  backupItem: BackupItem;
}

/** Writes counts from a backup with their times and serial numbers, so that no pack can be scanned into them again. */
export async function writeBackupCounts(
  transaction: Transaction,
  context: ServiceContext,
  sessionId: string,
  changes: readonly BackupCountChange[],
): Promise<void> {
  const countChanges = changes.map(({ backupItem, ...change }): CountChange => ({
    ...change,
    method: 'import',
    countedAt: backupItem.countedAt ?? undefined,
  }));
  const savedCounts = await writeCounts(transaction, context, countChanges);

  const eventSerials = savedCounts.map(({ event }, index) => ({
    event,
    serialKeys: changes[index]?.backupItem.countedSerials ?? [],
  }));
  await insertEventSerials(transaction, sessionId, eventSerials);
}
