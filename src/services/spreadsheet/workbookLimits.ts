import { unzipSync } from 'fflate';
import { utils, type WorkSheet } from 'xlsx';

import { AppError } from '../../domain/errors';
import { createRowLimitError, MAX_COLUMN_COUNT, MAX_ROW_NUMBER, MAX_UNCOMPRESSED_BYTE_COUNT } from './limits';

/** Adds up the sizes in the ZIP directory. The filter selects no entry, so nothing is inflated. */
export function assertUncompressedSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNCOMPRESSED_BYTE_COUNT) {
    throw new AppError('workbook_too_large', `The workbook expands to byteCount=${byteCount}`);
  }
}

export function assertWithinRowLimit(sheet: WorkSheet): void {
  // When `sheetRows` truncates a worksheet, `!fullref` holds its declared range.
  const range: unknown = sheet['!fullref'] ?? sheet['!ref'];
  const rangeRowCount = typeof range === 'string' ? utils.decode_range(range).e.r + 1 : 0;
  // A hyperlink can add a row outside the range.
  const rowCount = Math.max(rangeRowCount, sheet['!data']?.length ?? 0);
  if (rowCount >= MAX_ROW_NUMBER) {
    throw createRowLimitError(`The worksheet has rowCount=${rowCount}`);
  }
}

/** A row is a sparse array, so one cell with a large column index makes every pass over that row slow. */
export function assertWithinColumnLimit(sheet: WorkSheet): void {
  if (sheet['!data']?.some((cells) => cells.length > MAX_COLUMN_COUNT)) {
    throw new AppError('file_too_many_columns', `A row exceeds maxColumnCount=${MAX_COLUMN_COUNT}`, {
      parameters: { maxColumnCount: MAX_COLUMN_COUNT },
    });
  }
}
