import { listContributions } from '../../database/contributions';
import { listCountedSerials } from '../../database/countedSerials';
import type { SqlReader } from '../../database/database';
import { forEachItemBatch } from '../../database/itemPages';
import { listLinkedBarcodes } from '../../database/linkedBarcodes';
import { getSession } from '../../database/sessions';
import { getSessionTotals } from '../../database/totals';
import { throwIfCancelled } from '../../domain/errors';
import type { StandardFilter } from '../../domain/filters';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';
import type { ProgressOptions } from '../../domain/progress';
import { isExpectedHidden } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import type { ServiceContext } from '../context';
import type { BackupItem } from './backup';
import { BYTE_ORDER_MARK, formatCsvLines, getCsvDialect } from './csvText';
import { createRowEncoder, CSV_HEADERS } from './encodeRows';

/** Resolves to the CSV text, byte order mark included. It reads in one transaction, so the file is a snapshot. */
export function buildCsv(
  context: ServiceContext,
  sessionId: string,
  filter: StandardFilter,
  { signal, onProgress }: ProgressOptions = {},
): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getSession(transaction, sessionId);
    const itemCount = getItemCount(await getSessionTotals(transaction, sessionId), filter);
    const dialect = getCsvDialect(context.locale.languageTag);
    const encodeRow = createRowEncoder(
      { ...session, sourceSessionId: sessionId, exportedAt: context.clock.getTime(), filter },
      { decimalSeparator: dialect.decimalSeparator, isVarianceHidden: isExpectedHidden(session) },
    );

    const chunks = [BYTE_ORDER_MARK, formatCsvLines([CSV_HEADERS], dialect)];
    let rowCount = 0;
    await forEachItemBatch(transaction, { sessionId, filter, order: 'file' }, async (items) => {
      const backupItems = await loadBackupItems(transaction, items);
      const rows = backupItems.map((item, index) => encodeRow(item, rowCount + index));
      chunks.push(formatCsvLines(rows, dialect));
      rowCount += rows.length;
      onProgress?.(rowCount / itemCount);
      throwIfCancelled(signal);
    });
    return chunks.join('');
  });
}

async function loadBackupItems(reader: SqlReader, items: readonly Item[]): Promise<BackupItem[]> {
  const itemIds = items.map((item) => item.id);
  const barcodesByItemId = groupBy(await listLinkedBarcodes(reader, itemIds), ({ itemId }) => itemId);
  const contributionsByItemId = groupBy(await listContributions(reader, itemIds), ({ itemId }) => itemId);
  const serialsByItemId = groupBy(await listCountedSerials(reader, itemIds), ({ itemId }) => itemId);
  return items.map((item) => ({
    ...item,
    linkedBarcodes: barcodesByItemId.get(item.id)?.map(({ barcode, packQty }) => ({ barcode, packQty })) ?? [],
    contributions: contributionsByItemId.get(item.id)?.map(({ itemId, ...contribution }) => contribution) ?? [],
    countedSerials: serialsByItemId.get(item.id)?.map(({ serialKey }) => serialKey) ?? [],
  }));
}
