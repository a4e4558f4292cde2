import { readFileSync } from 'node:fs';
import path from 'node:path';

import { utils, write, type BookType, type WorkSheet } from 'xlsx';

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/import', fileName));
}

/** A worksheet is given as its rows, or as a SheetJS object. */
export function buildWorkbook(sheetsByName: Record<string, unknown[][] | WorkSheet>, bookType: BookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheetsByName)) {
    utils.book_append_sheet(workbook, Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet, name);
  }
  // SheetJS types the result as any, whatever `type` selects.
  return write(workbook, { type: 'buffer', bookType, bookSST: true }) as Buffer;
}
