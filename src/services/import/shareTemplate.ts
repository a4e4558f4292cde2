import { BYTE_ORDER_MARK, formatCsvLines, getCsvDialect } from '../backup/csvText';
import type { AppContext } from '../context';

const TEMPLATE_PATH = 'ShelfTally-template.csv';
const TEMPLATE_HEADERS = ['sku', 'name', 'expected_qty', 'barcode', 'unit', 'location', 'unit_cost'];

/** Opens the share sheet with a product list that has only its header row. */
export async function shareTemplate({
  fileStorage,
  locale,
  shareSheet,
}: Pick<AppContext, 'fileStorage' | 'locale' | 'shareSheet'>): Promise<void> {
  const text = BYTE_ORDER_MARK + formatCsvLines([TEMPLATE_HEADERS], getCsvDialect(locale.languageTag));
  await fileStorage.writeFile(TEMPLATE_PATH, text);
  await shareSheet.shareFile(fileStorage.getFileUri(TEMPLATE_PATH), 'csv');
}
