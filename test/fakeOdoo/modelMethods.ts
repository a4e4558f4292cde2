import { OdooException } from './exceptions';
import {
  clearDrafts,
  createQuants,
  mergeDuplicateQuants,
  writeDraftDifference,
  type CallContext,
  type CallEnvironment,
  type QuantValues,
} from './quantMethods';
import { getRecordLister, matchesDomain, pickFields, type Domain } from './records';
import type { OdooState } from './state';

/** The arguments of every supported method, under their JSON-2 names. */
export interface MethodArguments {
  ids?: number[];
  domain?: Domain;
  fields?: string[];
  order?: 'id' | 'id desc';
  limit?: number;
  allfields?: string[];
  group_ext_id?: string;
  vals_list?: QuantValues[];
  vals?: { inventory_diff_quantity: number };
  context?: CallContext;
}

export interface ModelCall extends MethodArguments {
  model: string;
  method: string;
}

export function callModelMethod(environment: CallEnvironment, call: ModelCall): unknown {
  const { state, switches, user, context } = environment;
  const { ids = [], domain = [], fields = [] } = call;
  const listRecords = getRecordLister(state, call.model);
  const hasForeignCompany = context.allowed_company_ids?.some((id) => !user.companyIds.includes(id));
  if (hasForeignCompany || switches.server === 'forbidden') {
    throw new OdooException('odoo.exceptions.AccessError', 'Access to unauthorized or invalid companies.');
  }

  switch (call.method) {
    case 'context_get':
      return { lang: 'en_US', tz: false, uid: state.majorVersion >= 16 ? user.id : undefined };
    case 'has_group':
      return hasGroup(environment, call);
    case 'fields_get':
      return getFieldDefinitions(state, call.allfields ?? []);
    case 'read':
      return listRecords(state, user)
        .filter(({ id }) => ids.includes(id))
        .map((record) => pickFields(record, fields));
    case 'search_read':
      return listRecords(state, user)
        .filter((record) => (record.active !== false || context.active_test === false) && matchesDomain(record, domain))
        .sort((left, right) => (call.order === 'id desc' ? right.id - left.id : left.id - right.id))
        .slice(0, call.limit)
        .map((record) => pickFields(record, fields));
    default:
      return callQuantMethod(environment, call);
  }
}

/** `action_apply_inventory` is deliberately absent, so a client that calls it fails its tests. */
function callQuantMethod(environment: CallEnvironment, { method, ids = [], vals, vals_list = [] }: ModelCall) {
  const { state } = environment;
  const clearMethod =
    state.majorVersion >= 17 ? 'action_clear_inventory_quantity' : 'action_set_inventory_quantity_to_zero';
  switch (method) {
    case 'create':
      return createQuants(environment, vals_list);
    case 'write':
      if (vals) writeDraftDifference(state, ids, vals.inventory_diff_quantity);
      return true;
    case clearMethod:
      return clearDrafts(state, ids);
    case 'action_view_inventory':
      mergeDuplicateQuants(state);
      return { res_model: 'stock.quant', type: 'ir.actions.act_window' };
    default:
      throw new OdooException('builtins.AttributeError', `The method '${method}' does not exist`);
  }
}

function hasGroup({ state, user }: CallEnvironment, { ids, group_ext_id }: ModelCall) {
  const requiresIds = state.majorVersion >= 18;
  if (requiresIds !== (ids !== undefined)) throw new OdooException('builtins.TypeError', 'Wrong has_group arguments');
  if (!state.hasInventoryApp) return false;
  return group_ext_id === 'stock.group_stock_manager' ? user.role === 'manager' : user.role !== 'none';
}

function getFieldDefinitions(state: OdooState, fields: string[]) {
  const definitions: Record<string, unknown> = {
    inventory_quantity: { digits: [16, state.decimalCount] },
    is_storable: state.majorVersion >= 18 ? { type: 'boolean' } : undefined,
    is_kits: state.hasManufacturingApp ? { type: 'boolean' } : undefined,
  };
  return Object.fromEntries(fields.map((field) => [field, definitions[field]]));
}
