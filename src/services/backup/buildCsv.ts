import { listContributions } from '../../database/contributions';
import { listCountedSerials } from '../../database/countedSerials';
import type { SqlReader } from '../../database/database';
import { listLinkedBarcodes } from '../../database/linkedBarcodes';
import { getSession } from '../../database/sessions';
import type { StandardFilter } from '../../domain/filters';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';
import type { ProgressOptions } from '../../domain/progress';
import { isExpectedHidden } from '../../domain/session';
import type { ServiceContext } from '../context';
import { visitItemBatches } from '../items/visitItemBatches';
import type { BackupItem } from './backup';
import { BYTE_ORDER_MARK, formatCsvLines, getCsvDialect } from './csvText';
import { createRowEncoder, CSV_HEADERS } from './encodeRows';

/** Resolves to the CSV text, byte order mark included. It reads in one transaction, so the file is a snapshot. */
export function buildCsv(
  context: ServiceContext,
  sessionId: string,
  filter: StandardFilter,
  progressOptions: ProgressOptions = {},
): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getSession(transaction, sessionId);
    const dialect = getCsvDialect(context.locale.languageTag);
    const encodeRow = createRowEncoder(
      { ...session, sourceSessionId: sessionId, exportedAt: context.clock.getTime(), filter },
      { decimalSeparator: dialect.decimalSeparator, isVarianceHidden: isExpectedHidden(session) },
    );

    const chunks = [BYTE_ORDER_MARK, formatCsvLines([CSV_HEADERS], dialect)];
    let rowCount = 0;
    await visitItemBatches(transaction, { sessionId, filter }, progressOptions, async (items) => {
      const backupItems = await loadBackupItems(transaction, items);
      const rows = backupItems.map((item, index) => encodeRow(item, rowCount + index));
      chunks.push(formatCsvLines(rows, dialect));
      rowCount += rows.length;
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
