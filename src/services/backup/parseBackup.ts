import { AppError } from '../../domain/errors';
import type { Table } from '../import/table';
import { isBlankCell, isTruncatedIdentifier, type Row } from '../spreadsheet/worksheet';
import type { Backup } from './backup';
import {
  DECIMAL_SAMPLE_HEADER,
  FORMAT_VERSION,
  FORMAT_VERSION_HEADER,
  ITEM_CSV_COLUMNS,
  listFields,
  SESSION_CSV_COLUMNS,
  type CsvColumns,
} from './csvColumns';

// Every format version has these headers, and no other system's export has them all.
const IDENTIFYING_HEADERS: readonly string[] = [
  SESSION_CSV_COLUMNS.sourceSessionId.header,
  SESSION_CSV_COLUMNS.exportedAt.header,
  FORMAT_VERSION_HEADER,
];

export function hasBackupHeaders(headers: readonly string[]): boolean {
  return IDENTIFYING_HEADERS.every((header) => headers.includes(header));
}

/** Recognizes a backup before it is parsed. Its headers are ASCII. */
export function startsWithBackupHeaders(firstBytes: Uint8Array): boolean {
  const text = String.fromCharCode(...firstBytes);
  return IDENTIFYING_HEADERS.every((header) => text.includes(header));
}

/** Reads every row or none: an invalid cell throws an error that names its row and column. */
export function parseBackup(table: Table): Backup {
  assertSupportedVersion(table);
  // Sorting in a spreadsheet program can move the row that holds the session fields.
  const statusIndex = getColumnIndex(table, SESSION_CSV_COLUMNS.status.header);
  const sessionRows = table.rows.filter(({ cells }) => !isBlankCell(cells[statusIndex]));
  const [sessionRow] = sessionRows;
  if (!sessionRow) throw new AppError('backup_session_missing', 'No row has a sessionStatus');
  if (sessionRows.length > 1) {
    throw new AppError('backup_several_sessions', `rowCount=${sessionRows.length} rows have a sessionStatus`);
  }

  return {
    session: createRowDecoder(table, SESSION_CSV_COLUMNS)(sessionRow),
    items: table.rows.map(createRowDecoder(table, ITEM_CSV_COLUMNS)),
  };
}

function assertSupportedVersion(table: Table): void {
  const formatVersion = Number(table.rows[0]?.cells[getColumnIndex(table, FORMAT_VERSION_HEADER)]);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('backup_too_new', `formatVersion=${formatVersion} exceeds supported=${FORMAT_VERSION}`);
  }
}

function getColumnIndex({ headers }: Table, header: string): number {
  const columnIndex = headers.indexOf(header);
  if (columnIndex === -1) {
    throw new AppError('backup_column_missing', `No column has header=${header}`, { parameters: { header } });
  }
  return columnIndex;
}

function createRowDecoder<Fields>(table: Table, columns: CsvColumns<Fields>): (row: Row) => Fields {
  const sampleIndex = getColumnIndex(table, DECIMAL_SAMPLE_HEADER);
  const indexedColumns = listFields(columns).map((field) => ({
    field,
    header: columns[field].header,
    codec: columns[field].codec,
    columnIndex: getColumnIndex(table, columns[field].header),
  }));

  return ({ rowNumber, cells }) => {
    const decimalSeparator = String(cells[sampleIndex]).includes(',') ? ',' : '.';
    const values: Partial<Fields> = {};
    for (const { field, header, codec, columnIndex } of indexedColumns) {
      const cell = cells[columnIndex] ?? '';
      const value = codec.decode(cell, decimalSeparator);
      if (value === undefined) {
        const code = isTruncatedIdentifier(cell) ? 'backup_value_truncated' : 'backup_value_invalid';
        throw new AppError(code, `Cannot decode header=${header} at rowNumber=${rowNumber}`, {
          parameters: { rowNumber, header, cellText: String(cell) },
        });
      }
      values[field] = value;
    }
    // The loop has set every field.
    return values as Fields;
  };
}
