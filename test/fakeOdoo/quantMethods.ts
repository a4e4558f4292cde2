import { OdooException } from './exceptions';
import {
  findOrInsertQuant,
  insertQuant,
  isSameQuant,
  roundToPrecision,
  type FakeQuant,
  type FakeUser,
  type OdooState,
} from './state';
import { REFUSAL_MESSAGE, type OdooSwitches } from './switches';

export interface CallContext {
  active_test?: boolean;
  allowed_company_ids?: number[];
  inventory_mode?: boolean;
  inventory_name?: string;
}

export interface CallEnvironment {
  state: OdooState;
  switches: OdooSwitches;
  user: FakeUser;
  context: CallContext;
}

export interface QuantValues {
  product_id: number;
  location_id: number;
  lot_id?: number | false;
  package_id?: number | false;
  owner_id?: number | false;
  inventory_quantity?: number;
  inventory_quantity_auto_apply?: number;
}

function getExistingRecord<Row extends { id: number }>(rows: Row[], id: number) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new OdooException('odoo.exceptions.MissingError', 'Record does not exist or has been deleted.');
  return row;
}

/** Every row is validated first, because one invalid row rolls back the whole call. */
export function createQuants(environment: CallEnvironment, rows: QuantValues[]) {
  for (const row of rows) validateRow(environment, row);
  return rows.map((row) => createQuant(environment, row).id);
}

function validateRow({ state, switches, user }: CallEnvironment, row: QuantValues) {
  if (user.role === 'none') {
    throw new OdooException('odoo.exceptions.AccessError', "You are not allowed to create 'Quants' records.");
  }
  getExistingRecord(state.locations, row.location_id);
  if (getExistingRecord(state.products, row.product_id).isService) {
    throw new OdooException('odoo.exceptions.ValidationError', 'Quants cannot be created for consumables or services.');
  }
  if (switches.refusedProductIds.includes(row.product_id)) {
    throw new OdooException('odoo.exceptions.UserError', REFUSAL_MESSAGE);
  }
  if (row.inventory_quantity_auto_apply !== undefined && state.majorVersion <= 17 && user.role !== 'manager') {
    throw new OdooException('odoo.exceptions.UserError', 'Only a stock manager can validate an inventory adjustment.');
  }
}

function createQuant(environment: CallEnvironment, row: QuantValues) {
  const { state, switches, context } = environment;
  const identity = {
    productId: row.product_id,
    locationId: row.location_id,
    lotId: row.lot_id || undefined,
    packageId: row.package_id || undefined,
    ownerId: row.owner_id || undefined,
  };
  if (!context.inventory_mode) return insertQuant(state, identity);
  if (switches.lostWriteCount > 0) {
    switches.lostWriteCount -= 1;
    return insertQuant(state, identity);
  }

  const quant = findOrInsertQuant(state, identity);
  if (row.inventory_quantity !== undefined) setDraft(quant, roundToPrecision(state, row.inventory_quantity));
  if (row.inventory_quantity_auto_apply !== undefined) {
    applyQuantity(environment, quant, roundToPrecision(state, row.inventory_quantity_auto_apply));
  }
  return quant;
}

function setDraft(quant: FakeQuant, quantity: number) {
  quant.draft = { quantity, difference: quantity - quant.quantity };
}

function applyQuantity({ state, user, context }: CallEnvironment, quant: FakeQuant, quantity: number) {
  if (quantity === quant.quantity && state.majorVersion >= 17) return;
  const needsLot = getExistingRecord(state.products, quant.productId).tracking && !quant.lotId;
  if (needsLot && state.majorVersion <= 18) return setDraft(quant, quantity);

  const name = context.inventory_name ?? `Product Quantity ${quantity === quant.quantity ? 'Confirmed' : 'Updated'}`;
  const appendsUserName = quant.draft !== undefined && [17, 18].includes(state.majorVersion);
  adjustQuant(state, quant, quantity, appendsUserName ? `${name} (${user.name})` : name);
}

function adjustQuant(state: OdooState, quant: FakeQuant, quantity: number, reference: string) {
  state.moves.push({
    id: state.moves.length + 1,
    productId: quant.productId,
    locationId: quant.locationId,
    quantityChange: roundToPrecision(state, quantity - quant.quantity),
    reference,
  });
  quant.quantity = quantity;
  quant.draft = undefined;
}

/** A reviewer applies the drafts in Odoo's own count screen. */
export function applyDrafts(state: OdooState, quants: FakeQuant[]) {
  for (const quant of quants) {
    if (quant.draft) adjustQuant(state, quant, quant.draft.quantity, 'Product Quantity Updated');
  }
}

export function writeDraftDifference(state: OdooState, quantIds: number[], difference: number) {
  for (const quant of quantIds.map((id) => getExistingRecord(state.quants, id))) {
    if (quant.draft) quant.draft.difference = difference;
  }
}

export function clearDrafts(state: OdooState, quantIds: number[]) {
  for (const quant of quantIds.map((id) => getExistingRecord(state.quants, id))) quant.draft = undefined;
}

export function mergeDuplicateQuants(state: OdooState) {
  const mergedQuants: FakeQuant[] = [];
  for (const quant of state.quants) {
    const firstQuant = mergedQuants.find((candidate) => isSameQuant(candidate, quant));
    if (firstQuant) firstQuant.quantity += quant.quantity;
    else mergedQuants.push(quant);
  }
  state.quants = mergedQuants;
}
