import type { ErpAccount } from '../domain/erpConnection';
import { AppError } from '../domain/errors';
import { createJson2Transport } from './json2Transport';
import { createJsonRpcTransport } from './jsonRpcTransport';
import { isUnknownModelError } from './odooErrors';
import { fetchFieldDefinition, fetchRecords, type MethodCaller } from './records';
import { readArray, readBoolean, readNumber, readRecord, readReference, readText } from './responseValues';
import { fetchMajorVersion } from './serverVersion';
import type { TransportOptions } from './transport';

const DRAFT_GROUP = 'stock.group_stock_user';
const MANAGER_GROUP = 'stock.group_stock_manager';

/** An authenticated connection. The API key stays inside `callMethod`. */
export interface OdooClient extends MethodCaller {
  account: ErpAccount;
  majorVersion: number;
  uid: number;
  defaultCompanyId: number;
  canApply: boolean;
  /** The number of decimals that the server stores for a quantity. */
  decimalCount: number;
}

type GroupMember = Pick<OdooClient, 'callMethod' | 'majorVersion' | 'uid'>;

/** Detects the version, authenticates, and checks the Inventory app and the user's rights. */
export async function connectToOdoo(options: TransportOptions): Promise<OdooClient> {
  const { url, database, login } = options.credentials;
  if (!url.startsWith('https://')) throw new Error('credentials.url must use the https scheme');

  const majorVersion = await fetchMajorVersion(options);
  const { fetchUserId, callMethod } =
    majorVersion >= 19 ? createJson2Transport(options) : createJsonRpcTransport(options);
  const member: GroupMember = { callMethod, majorVersion, uid: await fetchUserId() };

  // JSON-2 does not transmit the login, so another user's key would otherwise be accepted.
  const users = await fetchRecords(member, 'res.users', [member.uid], ['login', 'company_id']);
  const user = readRecord(users[0]);
  if (readText(user.login).toLowerCase() !== login.toLowerCase()) {
    throw new AppError('erp_login_mismatch', `The login of uid=${member.uid} differs from credentials.login`);
  }

  const canDraft = await hasGroup(member, DRAFT_GROUP);
  const canApply = majorVersion >= 18 ? canDraft : await hasGroup(member, MANAGER_GROUP);
  // Without the Inventory app no user has its groups, so that cause is checked before the rights.
  const quantityField = await fetchQuantityField(member);
  if (!canDraft) throw new AppError('erp_rights_missing', `uid=${member.uid} is not in group=${DRAFT_GROUP}`);

  return {
    ...member,
    account: { url, database, login },
    defaultCompanyId: readReference(user.company_id).id,
    canApply,
    decimalCount: readNumber(readArray(readRecord(quantityField).digits)[1]),
  };
}

async function hasGroup({ callMethod, majorVersion, uid }: GroupMember, group: string): Promise<boolean> {
  const result = await callMethod({
    model: 'res.users',
    method: 'has_group',
    positionalArguments: majorVersion >= 18 ? { ids: [uid] } : {},
    keywordArguments: { group_ext_id: group },
  });
  return readBoolean(result);
}

async function fetchQuantityField(caller: MethodCaller): Promise<unknown> {
  try {
    return await fetchFieldDefinition(caller, 'stock.quant', 'inventory_quantity', ['digits']);
  } catch (error) {
    if (isUnknownModelError(error)) throw new AppError('erp_inventory_missing', 'The server has no model=stock.quant');
    throw error;
  }
}
