import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { AppError } from '../../src/domain/errors';
import { listFieldHeaders } from '../../src/domain/importMapping';
import { toUnits, type Quantity } from '../../src/domain/quantity';
import { getErrorMessage } from '../../src/locales/errorMessage';
import { createI18n } from '../../src/locales/i18n';
import type { Backup } from '../../src/services/backup/backup';
import { ITEM_CSV_COLUMNS } from '../../src/services/backup/csvColumns';
import type { ImportItem } from '../../src/services/import/importItem';
import { buildImportPreview, DEFAULT_CHOICES } from '../../src/services/import/importPreview';
import { getQuestionText } from '../../src/services/import/questionText';
import { readImportFile } from '../../src/services/import/readImportFile';
import type { Table } from '../../src/services/import/table';
import { toPickedFile } from '../blobFile';

// Prints, as JSON, what the app imports from a file with its default choices. A refused file exits with status 1.

const { t } = createI18n('en-US');

function formatItem(item: ImportItem, countedQty: Quantity | null): object {
  const { sku, name, barcode, unit, locationName, expectedQty } = item;
  const countedUnits = countedQty === null ? null : toUnits(countedQty);
  return { sku, name, barcode, unit, locationName, expectedQty: toUnits(expectedQty), countedQty: countedUnits };
}

function inspectBackup({ items }: Backup): object {
  const { sku, name, expectedQty, barcode, unit, locationName } = ITEM_CSV_COLUMNS;
  const columns = Object.entries({ sku, name, expectedQty, barcode, unit, location: locationName });
  return {
    columns: Object.fromEntries(columns.map(([field, { header }]) => [field, header])),
    items: items.map((item) => formatItem(item, item.countedQty)),
    errors: [],
  };
}

function inspectProductList(table: Table): object {
  const { mapping, question, items, issues } = buildImportPreview(table, DEFAULT_CHOICES, t);
  if (question) {
    const { title, message } = getQuestionText(t, question);
    throw new Error(`${title}\n${message}`);
  }
  const { sku, name, barcode, unit, location } = mapping;
  const expectedQty = listFieldHeaders(mapping, 'expectedQty').join(', ');
  return {
    columns: { sku, name, expectedQty, barcode, unit, location },
    items: items.map((item) => formatItem(item, null)),
    // The output has no cost field.
    errors: issues.filter(({ code }) => code !== 'invalid_cost').map(({ rowNumber, code }) => ({ rowNumber, code })),
  };
}

async function inspectFile(filePath: string | undefined): Promise<object> {
  if (filePath === undefined) throw new Error('Usage: npm run -s inspect:import -- FILE');
  const file = await readImportFile(toPickedFile(path.basename(filePath), await openAsBlob(filePath)));
  return file.type === 'backup' ? inspectBackup(file.backup) : inspectProductList(file.defaultTable);
}

inspectFile(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error instanceof AppError ? getErrorMessage(t, error) : error.message);
    process.exitCode = 1;
  },
);
