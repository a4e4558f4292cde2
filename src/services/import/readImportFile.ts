import { AppError } from '../../domain/errors';
import type { PickedFile } from '../../platform/filePicker/types';
import type { Backup } from '../backup/backup';
import { hasBackupHeaders, parseBackup, startsWithBackupHeaders } from '../backup/parseBackup';
import {
  createRowLimitError,
  MAX_BACKUP_BYTE_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MEGABYTE,
} from '../spreadsheet/limits';
import { detectColumns } from './detectColumns';
import { findTable, type Table } from './table';

const HEADER_LINE_BYTE_COUNT = 2048;

export interface ProductListFile {
  type: 'productList';
  name: string;
  /** One per worksheet. */
  tables: Table[];
  /** The first table that has a SKU and a quantity column. */
  defaultTable: Table;
}

export interface BackupFile {
  type: 'backup';
  name: string;
  backup: Backup;
}

export type ImportFile = ProductListFile | BackupFile;

/** Parses a picked file, and deletes its temporary copy whatever the outcome. */
export async function readImportFile(file: PickedFile): Promise<ImportFile> {
  try {
    const isBackup = startsWithBackupHeaders(await file.readFirstBytes(HEADER_LINE_BYTE_COUNT));
    assertByteCount(file.byteCount, isBackup ? MAX_BACKUP_BYTE_COUNT : MAX_FILE_BYTE_COUNT);
    const bytes = await file.readBytes();
    const { readWorksheets } = await import('../spreadsheet/readWorksheets');
    const tables = readWorksheets(bytes, { hasRowLimit: !isBackup }).map(findTable);
    return toImportFile(
      file.name,
      tables.filter((table) => table !== null),
    );
  } finally {
    // A copy that cannot be deleted is in the cache directory, which the system clears.
    await file.deleteCopy().catch(() => undefined);
  }
}

export function assertRowCount({ rows }: Table): void {
  if (rows.length <= MAX_ROW_COUNT) return;
  throw createRowLimitError(`rowCount=${rows.length} exceeds ${MAX_ROW_COUNT}`);
}

function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new AppError('file_too_large', `byteCount=${byteCount} exceeds ${maxByteCount}`, {
    parameters: { maxMegabytes: maxByteCount / MEGABYTE },
  });
}

function toImportFile(name: string, tables: Table[]): ImportFile {
  const defaultTable = tables.length > 1 ? selectDefaultTable(tables) : tables[0];
  if (!defaultTable) throw new AppError('file_empty', 'No worksheet has a row below its header row');
  if (hasBackupHeaders(defaultTable.headers)) {
    return { type: 'backup', name, backup: parseBackup(defaultTable) };
  }
  assertRowCount(defaultTable);
  return { type: 'productList', name, tables, defaultTable };
}

function selectDefaultTable(tables: readonly Table[]): Table | undefined {
  const requiredColumnCounts = tables
    .map(detectColumns)
    .map(({ sku, expectedQty }) => Number(sku !== null) + Number(expectedQty.length > 0));
  return tables[requiredColumnCounts.indexOf(Math.max(...requiredColumnCounts))];
}
