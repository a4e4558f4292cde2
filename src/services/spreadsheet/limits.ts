import { AppError } from '../../domain/errors';

export const MEGABYTE = 1024 * 1024;

export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 2000;
export const MAX_FILE_BYTE_COUNT = 20 * MEGABYTE;

/** A backup has more columns than the file that its session came from, and merging can add rows. */
export const MAX_BACKUP_BYTE_COUNT = 100 * MEGABYTE;

export const MAX_UNCOMPRESSED_BYTE_COUNT = 160 * MEGABYTE;

/** Parsing stops at this row. It leaves room for title rows and for a blank row after every data row. */
export const MAX_ROW_NUMBER = 2 * MAX_ROW_COUNT + 100;

export function createRowLimitError(message: string): AppError {
  return new AppError('file_too_many_rows', message, { parameters: { maxRowCount: MAX_ROW_COUNT } });
}
