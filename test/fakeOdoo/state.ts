export type InventoryRole = 'none' | 'user' | 'manager';

export interface FakeUser {
  id: number;
  name: string;
  login: string;
  apiKey: string;
  role: InventoryRole;
  companyId: number;
  companyIds: number[];
}

export interface FakeLocation {
  id: number;
  name: string;
  /** The ids from the root to this location, such as "1/7/8/". */
  parentPath: string;
  companyId: number | null;
  isArchived?: boolean;
}

export interface FakeProduct {
  id: number;
  name: string;
  sku?: string;
  barcode?: string;
  unitId?: number;
  cost?: number;
  tracking?: 'lot' | 'serial';
  companyId?: number;
  isArchived?: boolean;
  isKit?: boolean;
  isService?: boolean;
}

export interface QuantIdentity {
  productId: number;
  locationId: number;
  lotId?: number;
  packageId?: number;
  ownerId?: number;
}

export interface FakeQuant extends QuantIdentity {
  id: number;
  quantity: number;
  draft?: { quantity: number; difference: number };
}

/** An inventory adjustment. */
export interface FakeMove extends QuantIdentity {
  id: number;
  quantityChange: number;
  reference: string;
}

export interface OdooState {
  majorVersion: number;
  database: string;
  decimalCount: number;
  hasInventoryApp: boolean;
  hasManufacturingApp: boolean;
  users: FakeUser[];
  companies: { id: number; currencyCode: string }[];
  /** `factor` is the size of the unit in its reference unit. */
  units: { id: number; name: string; factor: number }[];
  locations: FakeLocation[];
  adjustmentLocationId: number;
  products: FakeProduct[];
  packagings: { id: number; productId: number; barcode: string; unitId: number }[];
  quants: FakeQuant[];
  nextQuantId: number;
  moves: FakeMove[];
}

export const SUPPORTED_VERSIONS = [15, 16, 17, 18, 19, 20];
export const DEFAULT_UNIT_ID = 1;

export function isSameQuant(left: QuantIdentity, right: QuantIdentity) {
  const fields = ['productId', 'locationId', 'lotId', 'packageId', 'ownerId'] as const;
  return fields.every((field) => left[field] === right[field]);
}

export function insertQuant(state: OdooState, identity: QuantIdentity, quantity = 0) {
  const quant: FakeQuant = { ...identity, id: state.nextQuantId++, quantity };
  state.quants.push(quant);
  return quant;
}

export function findOrInsertQuant(state: OdooState, identity: QuantIdentity) {
  return state.quants.find((quant) => isSameQuant(quant, identity)) ?? insertQuant(state, identity);
}

/** A delivery (negative) or a receipt (positive) that another user validates. */
export function moveStock(state: OdooState, identity: QuantIdentity, quantityChange: number) {
  findOrInsertQuant(state, identity).quantity += quantityChange;
}

export function roundToPrecision(state: OdooState, quantity: number) {
  return Math.round(Number(`${quantity.toFixed(8)}e${state.decimalCount}`)) / 10 ** state.decimalCount;
}

export function isDraftOutdated(state: OdooState, { quantity, draft }: FakeQuant) {
  return draft !== undefined && roundToPrecision(state, draft.quantity - draft.difference - quantity) !== 0;
}
