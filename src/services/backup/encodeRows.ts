import type { DecimalSeparator } from '../../domain/decimalText';
import { toUnits } from '../../domain/quantity';
import { getVariance, type Severity } from '../../domain/variance';
import type { BackupItem, BackupSession } from './backup';
import { formatDecimal } from './cellCodecs';
import {
  DECIMAL_SAMPLE,
  DECIMAL_SAMPLE_HEADER,
  FORMAT_VERSION,
  FORMAT_VERSION_HEADER,
  ITEM_CSV_COLUMNS,
  listFields,
  REPEATED_SESSION_FIELDS,
  SESSION_CSV_COLUMNS,
  type CsvColumns,
} from './csvColumns';

const STATUS_LABELS: Record<Severity | 'pending' | 'counted', string> = {
  pending: 'Pending',
  counted: 'Counted',
  green: 'Matching',
  yellow: 'Small variance',
  orange: 'Large variance',
  red: 'Critical',
};

// The column groups, in file order. People read the first three, and the rest exist for restoring.
const COUNT_FIELDS: (keyof BackupItem)[] = ['sku', 'name', 'locationName', 'unit', 'expectedQty', 'countedQty'];
const VARIANCE_HEADERS: string[] = ['Difference', 'Variance %', 'Status'];
const DETAIL_FIELDS: (keyof BackupItem)[] = ['varianceReason', 'note', 'countedAt', 'barcode', 'unitCost'];
const SESSION_FIELDS: (keyof BackupSession)[] = listFields(SESSION_CSV_COLUMNS);
const TECHNICAL_FIELDS: (keyof BackupItem)[] = listFields(ITEM_CSV_COLUMNS).filter(
  (field) => !COUNT_FIELDS.includes(field) && !DETAIL_FIELDS.includes(field),
);

export const CSV_HEADERS: string[] = [
  ...listHeaders(ITEM_CSV_COLUMNS, COUNT_FIELDS),
  ...VARIANCE_HEADERS,
  ...listHeaders(ITEM_CSV_COLUMNS, DETAIL_FIELDS),
  ...listHeaders(SESSION_CSV_COLUMNS, SESSION_FIELDS),
  ...listHeaders(ITEM_CSV_COLUMNS, TECHNICAL_FIELDS),
  DECIMAL_SAMPLE_HEADER,
  FORMAT_VERSION_HEADER,
];

interface RowOptions {
  decimalSeparator: DecimalSeparator;
  isVarianceHidden: boolean;
}

/** Returns a function that gives the cells of an item, in the order of `CSV_HEADERS`. */
export function createRowEncoder(
  session: BackupSession,
  options: RowOptions,
): (item: BackupItem, rowIndex: number) => string[] {
  const { decimalSeparator } = options;
  const allSessionCells = encodeFields(SESSION_CSV_COLUMNS, SESSION_FIELDS, session, decimalSeparator);
  const repeatedSessionCells = SESSION_FIELDS.map((field, index) =>
    REPEATED_SESSION_FIELDS.includes(field) ? (allSessionCells[index] ?? '') : '',
  );
  const formatCells = [formatDecimal(DECIMAL_SAMPLE, decimalSeparator), String(FORMAT_VERSION)];

  return (item, rowIndex) => [
    ...encodeFields(ITEM_CSV_COLUMNS, COUNT_FIELDS, item, decimalSeparator),
    ...encodeVariance(item, options),
    ...encodeFields(ITEM_CSV_COLUMNS, DETAIL_FIELDS, item, decimalSeparator),
    ...(rowIndex === 0 ? allSessionCells : repeatedSessionCells),
    ...encodeFields(ITEM_CSV_COLUMNS, TECHNICAL_FIELDS, item, decimalSeparator),
    ...formatCells,
  ];
}

function listHeaders<Fields>(columns: CsvColumns<Fields>, fields: (keyof Fields)[]): string[] {
  return fields.map((field) => columns[field].header);
}

function encodeFields<Fields>(
  columns: CsvColumns<Fields>,
  fields: (keyof Fields)[],
  values: Fields,
  decimalSeparator: DecimalSeparator,
): string[] {
  return fields.map((field) => columns[field].codec.encode(values[field], decimalSeparator));
}

function encodeVariance({ expectedQty, countedQty }: BackupItem, options: RowOptions): string[] {
  if (countedQty === null) return ['', '', STATUS_LABELS.pending];
  if (options.isVarianceHidden) return ['', '', STATUS_LABELS.counted];
  const { differenceQty, displayPercent, severity } = getVariance(expectedQty, countedQty);
  return [
    formatDecimal(toUnits(differenceQty), options.decimalSeparator),
    formatDecimal(displayPercent, options.decimalSeparator),
    STATUS_LABELS[severity],
  ];
}
