import { SSF, utils, type CellObject, type Range, type WorkSheet } from 'xlsx';

import { isBlankCell, type Cell, type Row } from './worksheet';

const ZERO_PADDED_FORMAT_PATTERN = /^00[0\\\- ]*$/;

// SheetJS declares SSF as any.
const numberFormats = SSF as { is_date: (format: string) => boolean };

/** Converts a dense SheetJS worksheet, without its blank rows. */
export function toRows(sheet: WorkSheet): Row[] {
  const sheetRows = sheet['!data'] ?? [];
  for (const range of sheet['!merges'] ?? []) fillMergedText(sheetRows, range);

  const rows: Row[] = [];
  sheetRows.forEach((sheetCells, rowIndex) => {
    const cells = sheetCells.map(toCell);
    if (!cells.every(isBlankCell)) rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return rows;
}

/** Text that is merged across rows applies to each of them. A number is not repeated, which would multiply it. */
function fillMergedText(sheetRows: CellObject[][], { s: start, e: end }: Range): void {
  const cell = sheetRows[start.r]?.[start.c];
  if (typeof cell?.v !== 'string' || !Number.isNaN(Number(cell.v))) return;
  sheetRows.slice(start.r + 1, end.r + 1).forEach((sheetCells) => {
    sheetCells[start.c] = cell;
  });
}

function toCell(cell: CellObject): Cell {
  if (typeof cell.v === 'string') return cell.v;
  if (cell.t === 'n' && typeof cell.v === 'number' && !isTextFormat(cell.z)) return cell.v;
  return utils.format_cell(cell);
}

/** Under these formats the stored number is not what the user sees: 123 for "00123", or 46031 for a date. */
function isTextFormat(format: CellObject['z']): boolean {
  if (typeof format !== 'string' || format === 'General') return false;
  return ZERO_PADDED_FORMAT_PATTERN.test(format) || numberFormats.is_date(format);
}
