import type { UnitCost } from './money';
import type { Quantity } from './quantity';
import { DEFAULT_ERP_FIELDS, type ErpFields } from './syncState';
import type { Timestamp } from './time';
import type { ItemQuantities } from './variance';

export const VARIANCE_REASONS = [
  'damaged',
  'expired',
  'lost_or_stolen',
  'misplaced',
  'receiving_error',
  'other',
] as const;

export type VarianceReason = (typeof VARIANCE_REASONS)[number];

/** Only a `manual` item can be edited or removed. */
export type ItemOrigin = 'import' | 'manual';

export interface Item extends ItemQuantities, ErpFields {
  id: string;
  sessionId: string;
  /** The item's index in file order, unique within its session. */
  position: number;
  origin: ItemOrigin;
  sku: string;
  name: string;
  barcode: string | null;
  unit: string;
  locationName: string | null;
  unitCost: UnitCost | null;
  countedAt: Timestamp | null;
  note: string;
  varianceReason: VarianceReason | null;
  /** Set while the item waits for a recount. */
  recountRequestedAt: Timestamp | null;
}

type GeneratedField = 'id' | 'sessionId' | 'position';
type RequiredField = 'sku' | 'name' | 'expectedQty';

/** An item before it is stored. It has no count, because counts are written only together with their events. */
export type NewItem = Pick<Item, RequiredField> & Partial<Omit<Item, GeneratedField | 'countedQty' | 'countedAt'>>;

export const DEFAULT_ITEM_FIELDS: Omit<Item, GeneratedField | RequiredField> = {
  origin: 'import',
  barcode: null,
  unit: '',
  locationName: null,
  unitCost: null,
  countedQty: null,
  countedAt: null,
  note: '',
  varianceReason: null,
  recountRequestedAt: null,
  ...DEFAULT_ERP_FIELDS,
};

/** An additional barcode of an item. One scan of it adds `packQty`. */
export interface LinkedBarcode {
  itemId: string;
  barcode: string;
  packQty: Quantity;
}

export type CountMethod = 'manual' | 'scan' | 'import';

export interface CountEvent {
  id: string;
  itemId: string;
  oldQty: Quantity | null;
  newQty: Quantity | null;
  at: Timestamp;
  method: CountMethod;
}
