import { splitIntoBatches } from '../../database/bulkWrites';
import { saveContributions } from '../../database/contributions';
import type { Transaction } from '../../database/database';
import { getAnnotation } from '../../domain/annotation';
import { getCombinedContributions, getCombinedQty, type CombineChoice } from '../../domain/combining';
import type { NewItem } from '../../domain/item';
import { createBatchProgress, type ProgressOptions } from '../../domain/progress';
import { getErpChangesAfterCombine } from '../../domain/syncState';
import type { Backup, BackupItem } from '../backup/backup';
import { writeBackupCounts, type BackupCountChange } from '../backup/writeBackupCounts';
import type { ServiceContext } from '../context';
import { toImportItem } from '../import/importItem';
import { appendItems } from '../items/appendItems';
import { planCombination, type CombineEntry } from './planCombination';

interface CombineRequest {
  sessionId: string;
  backup: Backup;
  /** A review item without a choice is left unchanged, and is listed again when the file is next combined. */
  choicesByItemId: ReadonlyMap<string, CombineChoice>;
}

interface Resolution {
  entry: CombineEntry;
  choice: CombineChoice;
}

/** Plans again inside the transaction, so it never writes from an outdated preview. */
export function combineCounts(
  context: ServiceContext,
  request: CombineRequest,
  progressOptions: ProgressOptions = {},
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const plan = await planCombination(transaction, request.sessionId, request.backup);
    const newEntries = await addMissingItems(transaction, context, request, plan.newItems);
    const resolutions = [...plan.entries, ...newEntries].flatMap((entry): Resolution[] => {
      const choice = entry.action === 'ask' ? request.choicesByItemId.get(entry.item.id) : entry.action;
      return choice ? [{ entry, choice }] : [];
    });

    const completeBatch = createBatchProgress(resolutions.length, progressOptions);
    for (const batch of splitIntoBatches(resolutions)) {
      await storeResolutions(transaction, context, request.sessionId, batch);
      completeBatch(batch.length);
    }
  });
}

async function addMissingItems(
  transaction: Transaction,
  context: ServiceContext,
  { sessionId, backup }: CombineRequest,
  incomingItems: readonly BackupItem[],
): Promise<CombineEntry[]> {
  const { sourceSessionId, exportedAt } = backup.session;
  const newItems = incomingItems.map(toNewItem);
  const items = await appendItems(transaction, context, sessionId, newItems);
  return incomingItems.flatMap((incomingItem, index): CombineEntry[] => {
    const item = items[index];
    return item ? [{ item, incomingItem, contributions: [], sourceSessionId, exportedAt, action: 'theirs' }] : [];
  });
}

function toNewItem(item: BackupItem): NewItem {
  const { origin, erpProductId, erpLocationId } = item;
  return { ...toImportItem(item), origin, erpProductId, erpLocationId };
}

async function storeResolutions(
  transaction: Transaction,
  context: ServiceContext,
  sessionId: string,
  resolutions: readonly Resolution[],
): Promise<void> {
  const countChanges = resolutions.filter(({ choice }) => choice !== 'mine').map(toCountChange);
  await writeBackupCounts(transaction, context, sessionId, countChanges);
  await saveContributions(
    transaction,
    resolutions.flatMap(({ entry, choice }) =>
      getCombinedContributions(entry, choice).map((contribution) => ({ ...contribution, itemId: entry.item.id })),
    ),
  );
}

function toCountChange({ entry, choice }: Resolution): BackupCountChange {
  const { item, incomingItem } = entry;
  const newQty = getCombinedQty(entry, choice);
  const annotation = getAnnotation({
    expectedQty: item.expectedQty,
    countedQty: newQty,
    note: joinNotes(item.note, incomingItem.note),
    varianceReason: item.varianceReason ?? incomingItem.varianceReason,
  });
  const isSameErpItem = item.erpProductId !== null && item.erpProductId === incomingItem.erpProductId;
  const isIncomingCount = newQty !== null && newQty === incomingItem.countedQty;
  const erpChanges = isSameErpItem && isIncomingCount ? getErpChangesAfterCombine(item, incomingItem) : {};
  return { item, backupItem: incomingItem, newQty, overrides: { ...annotation, ...erpChanges } };
}

function joinNotes(note: string, incomingNote: string): string {
  if (note.includes(incomingNote)) return note;
  return incomingNote.includes(note) ? incomingNote : `${note}\n${incomingNote}`;
}
