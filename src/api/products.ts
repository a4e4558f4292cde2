import { isCurrencyCode } from '../domain/currency';
import { MAX_UNIT_COST, toUnitCost, type UnitCost } from '../domain/money';
import type { OdooClient } from './odooClient';
import { fetchFieldDefinition, fetchRecords, searchRecords } from './records';
import {
  readBoolean,
  readNumber,
  readOptionalId,
  readOptionalText,
  readRecord,
  readReference,
  readText,
  type OdooRecord,
  type OdooReference,
} from './responseValues';

export interface ErpProduct {
  id: number;
  name: string;
  /** Empty for a product without an internal reference. */
  sku: string;
  barcode: string | null;
  unit: OdooReference;
  /** In the currency of the company that the product was read for. */
  unitCost: UnitCost | null;
  companyId: number | null;
  isTracked: boolean;
  isArchived: boolean;
  isKit: boolean;
}

const PRODUCT_MODEL = 'product.product';
const PRODUCT_FIELDS = [
  'display_name',
  'default_code',
  'barcode',
  'uom_id',
  'tracking',
  'active',
  'company_id',
  'standard_price',
];

/** Returns the products that `companyId` can stock, archived ones included. `standard_price` depends on the company. */
export async function fetchProducts(client: OdooClient, companyId: number, onPage?: () => void): Promise<ErpProduct[]> {
  // is_kits exists only with the Manufacturing app, and is not searchable before version 17.
  const hasKitField = (await fetchFieldDefinition(client, PRODUCT_MODEL, 'is_kits', ['type'])) !== undefined;
  const products = await searchRecords(client, {
    model: PRODUCT_MODEL,
    domain: [client.majorVersion >= 18 ? ['is_storable', '=', true] : ['type', '=', 'product']],
    fields: hasKitField ? [...PRODUCT_FIELDS, 'is_kits'] : PRODUCT_FIELDS,
    context: { active_test: false, display_default_code: false, allowed_company_ids: [companyId] },
    parseRecord: parseProduct,
    onPage,
  });
  return products.filter((product) => !product.isKit && (product.companyId ?? companyId) === companyId);
}

function parseProduct(record: OdooRecord): ErpProduct {
  const unitCost = toUnitCost(readNumber(record.standard_price));
  return {
    id: readNumber(record.id),
    name: readText(record.display_name),
    sku: readOptionalText(record.default_code) ?? '',
    barcode: readOptionalText(record.barcode),
    unit: readReference(record.uom_id),
    // Odoo stores 0 for a cost that was never entered.
    unitCost: unitCost > 0 && unitCost <= MAX_UNIT_COST ? unitCost : null,
    companyId: readOptionalId(record.company_id),
    isTracked: isTrackedProduct(record),
    isArchived: !readBoolean(record.active),
    isKit: record.is_kits === true,
  };
}

/** An untracked product has "none" until version 19, and `false` from version 20. */
function isTrackedProduct(record: OdooRecord): boolean {
  return (readOptionalText(record.tracking) ?? 'none') !== 'none';
}

/** Maps each product id to whether it is tracked by lot or serial number. Deleted products are absent. */
export async function fetchTracking(client: OdooClient, productIds: number[]): Promise<Map<number, boolean>> {
  const entries = await searchRecords(client, {
    model: PRODUCT_MODEL,
    domain: [['id', 'in', productIds]],
    fields: ['tracking'],
    context: { active_test: false },
    parseRecord: (record): [number, boolean] => [readNumber(record.id), isTrackedProduct(record)],
  });
  return new Map(entries);
}

/** Returns `null` if the name of the company's currency is not an ISO 4217 code. */
export async function fetchCurrencyCode(client: OdooClient, companyId: number): Promise<string | null> {
  const companies = await fetchRecords(client, 'res.company', [companyId], ['currency_id']);
  const { label } = readReference(readRecord(companies[0]).currency_id);
  return isCurrencyCode(label) ? label : null;
}
