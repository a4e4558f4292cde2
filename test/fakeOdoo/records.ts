import { OdooException } from './exceptions';
import { DEFAULT_UNIT_ID, isDraftOutdated, type FakeProduct, type FakeUser, type OdooState } from './state';

type FakeRecord = Record<string, unknown> & { id: number };

export type Domain = [field: string, operator: string, value: unknown][];

function toReference(id: number | null | undefined, label = `Record ${id}`) {
  return id ? [id, label] : false;
}

function getUnit(state: OdooState, unitId = DEFAULT_UNIT_ID) {
  const unit = state.units.find(({ id }) => id === unitId);
  if (!unit) throw new Error(`The fake has no unit with unitId=${unitId}`);
  return unit;
}

function toProductRecord(state: OdooState, product: FakeProduct): FakeRecord {
  const unit = getUnit(state, product.unitId);
  const goodsType = state.majorVersion >= 18 ? 'consu' : 'product';
  return {
    id: product.id,
    display_name: product.name,
    default_code: product.sku ?? false,
    barcode: product.barcode ?? false,
    uom_id: toReference(unit.id, unit.name),
    tracking: product.tracking ?? (state.majorVersion >= 20 ? false : 'none'),
    active: !product.isArchived,
    company_id: toReference(product.companyId),
    standard_price: product.cost ?? 0,
    type: product.isService ? 'service' : goodsType,
    is_storable: state.majorVersion >= 18 ? !product.isService : undefined,
    is_kits: state.hasManufacturingApp ? product.isKit === true : undefined,
  };
}

function listPackagingRecords(state: OdooState): FakeRecord[] {
  return state.packagings.map(({ id, productId, barcode, unitId }) => {
    const productUnit = getUnit(state, state.products.find((product) => product.id === productId)?.unitId);
    const size =
      state.majorVersion >= 19
        ? { uom_id: toReference(unitId) }
        : { qty: getUnit(state, unitId).factor / productUnit.factor };
    return { id, product_id: toReference(productId), barcode, ...size };
  });
}

const RECORD_LISTERS: Record<string, (state: OdooState, user: FakeUser) => FakeRecord[]> = {
  'res.users': (state) =>
    state.users.map(({ id, login, companyId, companyIds }) => ({
      id,
      login,
      company_id: toReference(companyId),
      company_ids: companyIds,
    })),
  'res.company': (state) => state.companies.map(({ id, currencyCode }) => ({ id, currency_id: [id, currencyCode] })),
  'uom.uom': (state) => state.units,
  'product.product': (state) => state.products.map((product) => toProductRecord(state, product)),
  'product.packaging': listPackagingRecords,
  'product.uom': listPackagingRecords,
  'stock.location': (state, user) =>
    state.locations
      .filter(({ companyId }) => companyId === null || user.companyIds.includes(companyId))
      .map((location) => ({
        id: location.id,
        complete_name: location.name,
        parent_path: location.parentPath,
        company_id: toReference(location.companyId),
        usage: 'internal',
        active: !location.isArchived,
      })),
  'stock.quant': (state) =>
    state.quants.map((quant) => ({
      id: quant.id,
      product_id: toReference(quant.productId),
      location_id: toReference(quant.locationId),
      quantity: quant.quantity,
      lot_id: toReference(quant.lotId),
      package_id: toReference(quant.packageId),
      owner_id: toReference(quant.ownerId),
      inventory_quantity: quant.draft?.quantity ?? 0,
      inventory_quantity_set: quant.draft !== undefined,
      is_outdated: isDraftOutdated(state, quant),
    })),
  'stock.move': ({ moves, adjustmentLocationId }) =>
    moves.map(({ id, productId, locationId, quantityChange, reference }) => ({
      id,
      product_id: toReference(productId),
      location_id: toReference(quantityChange > 0 ? adjustmentLocationId : locationId),
      location_dest_id: toReference(quantityChange > 0 ? locationId : adjustmentLocationId),
      product_uom_qty: Math.abs(quantityChange),
      reference,
      is_inventory: true,
      state: 'done',
    })),
};

export function getRecordLister(state: OdooState, model: string) {
  const absentPackagingModel = state.majorVersion >= 19 ? 'product.packaging' : 'product.uom';
  const isAbsent = model === absentPackagingModel || (model.startsWith('stock.') && !state.hasInventoryApp);
  const listRecords = RECORD_LISTERS[model];
  if (listRecords && !isAbsent) return listRecords;
  throw state.majorVersion >= 19
    ? new OdooException('werkzeug.exceptions.NotFound', `the model '${model}' does not exist`)
    : new OdooException('odoo.exceptions.UserError', `Object ${model} doesn't exist`);
}

function getField(record: FakeRecord, field: string) {
  if (record[field] === undefined) throw new OdooException('builtins.ValueError', `Invalid field '${field}'`);
  return record[field];
}

export function pickFields(record: FakeRecord, fields: string[]) {
  return Object.fromEntries(['id', ...fields].map((field) => [field, getField(record, field)]));
}

export function matchesDomain(record: FakeRecord, domain: Domain) {
  return domain.every(([field, operator, operand]) => {
    const fieldValue = getField(record, field);
    const value: unknown = Array.isArray(fieldValue) ? fieldValue[0] : fieldValue;
    switch (operator) {
      case '=':
        return value === operand;
      case '!=':
        return value !== operand;
      case '>':
        return Number(value) > Number(operand);
      case 'in':
        return Array.isArray(operand) && operand.includes(value);
      case 'like':
        return String(value).includes(String(operand));
      default:
        throw new OdooException('builtins.ValueError', `Invalid operator '${operator}'`);
    }
  });
}
