import type { Item } from '../domain/item';
import { getSortKey, normalizeText } from '../domain/text';
import { getCountStatus, getSeverityRank, getVariancePercent } from '../domain/variance';
import { getValueColumns, type ValueColumns } from './valueColumns';

export const ERP_COLUMNS = [
  'erpProductId',
  'erpLocationId',
  'baselineQty',
  'movementOffsetQty',
  'uploadRestriction',
  'syncState',
  'syncMode',
  'syncFailureReason',
  'syncError',
  'conflictQty',
  'draftQty',
  'lastMoveId',
  'unconfirmedQty',
  'idempotencyKey',
] as const;

export const ITEM_COLUMNS: readonly (keyof Item)[] = [
  'id',
  'sessionId',
  'position',
  'origin',
  'sku',
  'name',
  'barcode',
  'unit',
  'locationName',
  'unitCost',
  'expectedQty',
  'countedQty',
  'countedAt',
  'note',
  'varianceReason',
  'recountRequestedAt',
  ...ERP_COLUMNS,
];

/** The SELECT list whose rows are `Item` objects. */
export const ITEM_SELECT_LIST: string = ITEM_COLUMNS.map((column) => `items.${column}`).join(', ');

export const TEXT_KEY_SOURCES: readonly (keyof Item)[] = ['sku', 'name', 'barcode', 'locationName'];
export const TEXT_KEY_COLUMNS = ['searchText', 'skuKey', 'nameKey', 'locationKey'] as const;

export const VARIANCE_KEY_SOURCES: readonly (keyof Item)[] = ['expectedQty', 'countedQty'];
export const VARIANCE_KEY_COLUMNS = ['severityRank', 'percentKey', 'differenceKey'] as const;

// An integer key passes through JSON unchanged. At this scale the largest possible percentage is a safe integer.
const PERCENT_KEY_SCALE = 1000;

type TextKeys = Record<(typeof TEXT_KEY_COLUMNS)[number], string>;
type VarianceKeys = Record<(typeof VARIANCE_KEY_COLUMNS)[number], number>;

/** An item with the derived columns that queries filter and sort by. */
export type ItemRow = QuantityRow & TextKeys;

/** An item with only the derived columns that depend on its quantities. */
export type QuantityRow = Item & VarianceKeys & ValueColumns;

export function toItemRow(item: Item): ItemRow {
  return Object.assign(toQuantityRow(item), getTextKeys(item));
}

export function toQuantityRow(item: Item): QuantityRow {
  return { ...item, ...getVarianceKeys(item), ...getValueColumns(item) };
}

function getTextKeys({ sku, name, barcode, locationName }: Item): TextKeys {
  return {
    searchText: normalizeText(`${name} ${sku} ${barcode ?? ''}`),
    skuKey: getSortKey(sku),
    nameKey: getSortKey(name),
    locationKey: getSortKey(locationName ?? ''),
  };
}

/** The keys are negated, so that descending variance is ascending index order and suits keyset pagination. */
function getVarianceKeys(item: Item): VarianceKeys {
  const severityRank = getSeverityRank(getCountStatus(item));
  if (item.countedQty === null) return { severityRank, percentKey: 0, differenceKey: 0 };
  return {
    severityRank,
    percentKey: -Math.round(getVariancePercent(item.expectedQty, item.countedQty) * PERCENT_KEY_SCALE),
    differenceKey: -Math.abs(item.countedQty - item.expectedQty),
  };
}
