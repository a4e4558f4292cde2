import Papa from 'papaparse';

import type { DecimalSeparator } from '../../domain/decimalText';
import { createFormatters } from '../../domain/formatters';

export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_ENDING = '\r\n';

interface CsvDialect {
  delimiter: ',' | ';';
  decimalSeparator: DecimalSeparator;
}

/** Where the decimal separator is a comma, Excel splits a CSV file at semicolons. */
export function getCsvDialect(languageTag: string): CsvDialect {
  return createFormatters(languageTag).decimalSeparator === ','
    ? { delimiter: ';', decimalSeparator: ',' }
    : { delimiter: ',', decimalSeparator: '.' };
}

/** Uses Papa Parse, because with CRLF line endings SheetJS does not quote a cell that contains a line feed. */
export function formatCsvLines(rows: string[][], { delimiter }: CsvDialect): string {
  return Papa.unparse(rows, { delimiter, newline: LINE_ENDING }) + LINE_ENDING;
}
