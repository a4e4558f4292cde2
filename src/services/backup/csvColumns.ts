import { isCurrencyCode } from '../../domain/currency';
import { STANDARD_FILTERS } from '../../domain/filters';
import { VARIANCE_REASONS, type VarianceReason } from '../../domain/item';
import { MAX_UNIT_COST, UNIT_COST_SCALE } from '../../domain/money';
import { MAX_QUANTITY, QUANTITY_SCALE } from '../../domain/quantity';
import { SYNC_FAILURE_REASONS, SYNC_MODES, SYNC_STATES, UPLOAD_RESTRICTIONS } from '../../domain/syncState';
import { isBackupBarcode, isContribution, isInteger, isString, type BackupItem, type BackupSession } from './backup';
import {
  createEnumCodec,
  createListCodec,
  createNullableCodec,
  createNumberCodec,
  textCodec,
  timestampCodec,
  type CellCodec,
} from './cellCodecs';

// Headers and labels belong to the file format (docs/csv-format.md), so they are never translated.

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_HEADER = 'formatVersion';

/** A spreadsheet program rewrites this number together with all others, so it shows the file's decimal separator. */
export const DECIMAL_SAMPLE = 0.5;
export const DECIMAL_SAMPLE_HEADER = 'decimalSample';

export interface CsvColumn<Value> {
  header: string;
  codec: CellCodec<Value>;
}

/** Requires one column per field, so a new field cannot be left out of the backup. */
export type CsvColumns<Fields> = { [Field in keyof Fields]: CsvColumn<Fields[Field]> };

const REASON_LABELS: Record<VarianceReason, string> = {
  damaged: 'Damaged',
  expired: 'Expired',
  lost_or_stolen: 'Lost or stolen',
  misplaced: 'Misplaced',
  receiving_error: 'Receiving error',
  other: 'Other',
};

const quantityCodec = createNumberCodec(QUANTITY_SCALE, 0, MAX_QUANTITY);
const erpQuantityCodec = createNumberCodec(QUANTITY_SCALE, Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
const nullableErpQuantityCodec = createNullableCodec(erpQuantityCodec);
const nullableIdCodec = createNullableCodec(createNumberCodec(1, 0, Number.MAX_SAFE_INTEGER));
const nullableTextCodec = createNullableCodec(textCodec);
const nullableTimestampCodec = createNullableCodec(timestampCodec);
const currencyCodec: CellCodec<string> = {
  encode: (currencyCode) => currencyCode,
  decode: (cell) => (isCurrencyCode(String(cell)) ? String(cell) : undefined),
};

export const ITEM_CSV_COLUMNS: CsvColumns<BackupItem> = {
  sku: { header: 'SKU', codec: textCodec },
  name: { header: 'Name', codec: textCodec },
  locationName: { header: 'Location', codec: nullableTextCodec },
  unit: { header: 'Unit', codec: textCodec },
  expectedQty: { header: 'Expected', codec: quantityCodec },
  countedQty: { header: 'Counted', codec: createNullableCodec(quantityCodec) },
  varianceReason: { header: 'Reason', codec: createNullableCodec(createEnumCodec(VARIANCE_REASONS, REASON_LABELS)) },
  note: { header: 'Note', codec: textCodec },
  unitCost: { header: 'Unit cost', codec: createNullableCodec(createNumberCodec(UNIT_COST_SCALE, 0, MAX_UNIT_COST)) },
  countedAt: { header: 'Counted at', codec: nullableTimestampCodec },
  barcode: { header: 'Barcode', codec: nullableTextCodec },
  recountRequestedAt: { header: 'recountRequestedAt', codec: nullableTimestampCodec },
  origin: { header: 'origin', codec: createEnumCodec(['import', 'manual']) },
  linkedBarcodes: { header: 'linkedBarcodes', codec: createListCodec(isBackupBarcode) },
  contributions: { header: 'contributions', codec: createListCodec(isContribution) },
  countedSerials: { header: 'countedSerials', codec: createListCodec(isString) },
  erpProductId: { header: 'erpProductId', codec: nullableIdCodec },
  erpLocationId: { header: 'erpLocationId', codec: nullableIdCodec },
  baselineQty: { header: 'baselineQty', codec: nullableErpQuantityCodec },
  movementOffsetQty: { header: 'movementOffsetQty', codec: erpQuantityCodec },
  uploadRestriction: { header: 'uploadRestriction', codec: createNullableCodec(createEnumCodec(UPLOAD_RESTRICTIONS)) },
  syncState: { header: 'syncState', codec: createEnumCodec(SYNC_STATES) },
  syncMode: { header: 'syncMode', codec: createNullableCodec(createEnumCodec(SYNC_MODES)) },
  syncFailureReason: { header: 'syncFailureReason', codec: createNullableCodec(createEnumCodec(SYNC_FAILURE_REASONS)) },
  syncError: { header: 'syncError', codec: nullableTextCodec },
  conflictQty: { header: 'conflictQty', codec: nullableErpQuantityCodec },
  draftQty: { header: 'draftQty', codec: nullableErpQuantityCodec },
  lastMoveId: { header: 'lastMoveId', codec: nullableIdCodec },
  unconfirmedQty: { header: 'unconfirmedQty', codec: nullableErpQuantityCodec },
  idempotencyKey: { header: 'idempotencyKey', codec: nullableTextCodec },
};

export const SESSION_CSV_COLUMNS: CsvColumns<BackupSession> = {
  currencyCode: { header: 'Currency', codec: currencyCodec },
  name: { header: 'sessionName', codec: textCodec },
  status: { header: 'sessionStatus', codec: createEnumCodec(['draft', 'counting', 'review', 'archived']) },
  source: { header: 'sessionSource', codec: createEnumCodec(['spreadsheet', 'erp']) },
  countMode: { header: 'countMode', codec: createEnumCodec(['standard', 'blind']) },
  createdAt: { header: 'createdAt', codec: timestampCodec },
  completedAt: { header: 'completedAt', codec: nullableTimestampCodec },
  erpUrl: { header: 'erpUrl', codec: nullableTextCodec },
  erpDatabase: { header: 'erpDatabase', codec: nullableTextCodec },
  erpLocationIds: { header: 'erpLocationIds', codec: createListCodec(isInteger) },
  erpLastSyncAt: { header: 'erpLastSyncAt', codec: nullableTimestampCodec },
  filter: { header: 'filter', codec: createEnumCodec(STANDARD_FILTERS) },
  sourceSessionId: { header: 'sourceSessionId', codec: textCodec },
  exportedAt: { header: 'exportedAt', codec: timestampCodec },
};

/** The session fields that every row holds. The others are in the first row only, which keeps the file small. */
export const REPEATED_SESSION_FIELDS: readonly (keyof BackupSession)[] = [
  'currencyCode',
  'sourceSessionId',
  'exportedAt',
];

export function listFields<Fields>(columns: CsvColumns<Fields>): (keyof Fields)[] {
  // Object.keys is typed as string[], and CsvColumns has exactly the keys of Fields.
  return Object.keys(columns) as (keyof Fields)[];
}
