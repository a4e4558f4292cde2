import { OdooException } from './exceptions';
import { callModelMethod, type MethodArguments, type ModelCall } from './modelMethods';
import type { FakeUser, OdooState } from './state';
import type { OdooSwitches } from './switches';

export interface FakeRequest {
  path: string;
  /** The names are in lower case. */
  headers: Record<string, unknown>;
  body: string;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface OdooServer {
  state: OdooState;
  switches: OdooSwitches;
  /** Every authenticated model call, in order. */
  calls: ModelCall[];
}

type ExecuteArguments = [
  database: string,
  uid: number,
  apiKey: string,
  model: string,
  method: string,
  positionalValues: unknown[],
  keywordArguments: MethodArguments,
];

// Request bodies are cast without validation, because only the app and the recordings send them.
type RpcCall =
  | { method: 'version' }
  | { method: 'authenticate'; args: [database: string, login: string, apiKey: string] }
  | { method: 'execute_kw'; args: ExecuteArguments };

const POSITIONAL_NAMES: Record<string, string[]> = { create: ['vals_list'], write: ['ids', 'vals'] };

export function createHtmlResponse(status: number): FakeResponse {
  return { status, headers: { 'content-type': 'text/html' }, body: `<html><body>Status ${status}</body></html>` };
}

export function createJsonResponse(status: number, body: unknown): FakeResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body ?? null) };
}

export function routeRequest(server: OdooServer, request: FakeRequest): FakeResponse {
  const { majorVersion } = server.state;
  if (request.path === '/jsonrpc') return handleJsonRpcRequest(server, request);
  if (majorVersion >= 19 && request.path.startsWith('/json/2/')) return handleJson2Request(server, request);
  if (majorVersion >= 19 && request.path === '/web/version') {
    return createJsonResponse(200, { version: `${majorVersion}.0`, version_info: getVersionInfo(majorVersion) });
  }
  return createHtmlResponse(404);
}

function getVersionInfo(majorVersion: number) {
  return [majorVersion, 0, 0, 'final', 0, ''];
}

function findUser({ state, switches }: OdooServer, apiKey: string) {
  return switches.server === 'unauthorized' ? undefined : state.users.find((user) => user.apiKey === apiKey);
}

function executeCall({ state, switches, calls }: OdooServer, user: FakeUser, call: ModelCall) {
  calls.push(call);
  return callModelMethod({ state, switches, user, context: call.context ?? {} }, call);
}

function handleJson2Request(server: OdooServer, { path, headers, body }: FakeRequest) {
  const { database } = server.state;
  if ((headers['x-odoo-database'] ?? database) !== database) return createHtmlResponse(404);
  try {
    const user = findUser(server, String(headers.authorization).replace('bearer ', ''));
    if (!user) throw new OdooException('werkzeug.exceptions.Unauthorized', 'Invalid apikey');
    const [model = '', method = ''] = path.split('/').slice(3);
    const call = { model, method, ...(JSON.parse(body) as MethodArguments) };
    return createJsonResponse(200, executeCall(server, user, call));
  } catch (error) {
    if (!(error instanceof OdooException)) throw error;
    return createJsonResponse(error.json2Status, error.getPayload());
  }
}

function handleJsonRpcRequest(server: OdooServer, request: FakeRequest) {
  const { majorVersion } = server.state;
  const { id, params } = JSON.parse(request.body) as { id: number; params: RpcCall };
  try {
    const emptyResult = majorVersion >= 20 ? null : undefined;
    return createJsonResponse(200, { jsonrpc: '2.0', id, result: executeRpcCall(server, params) ?? emptyResult });
  } catch (error) {
    if (!(error instanceof OdooException)) throw error;
    const rpcError = { code: majorVersion >= 19 ? 0 : 200, message: 'Odoo Server Error', data: error.getPayload() };
    return createJsonResponse(200, { jsonrpc: '2.0', id, error: rpcError });
  }
}

function executeRpcCall(server: OdooServer, call: RpcCall) {
  if (call.method === 'version') return { server_version_info: getVersionInfo(server.state.majorVersion) };

  const [database, loginOrUid, apiKey] = call.args;
  if (database !== server.state.database) {
    throw new OdooException('psycopg2.OperationalError', `FATAL: database "${database}" does not exist`);
  }
  const user = findUser(server, apiKey);
  if (call.method === 'authenticate') return user?.login === loginOrUid ? user.id : false;
  if (user?.id !== loginOrUid) throw new OdooException('odoo.exceptions.AccessDenied', 'Access Denied');

  const [, , , model, method, positionalValues, keywordArguments] = call.args;
  const names = POSITIONAL_NAMES[method] ?? ['ids'];
  const positionalArguments = Object.fromEntries(names.map((name, index) => [name, positionalValues[index]]));
  return executeCall(server, user, { model, method, ...positionalArguments, ...keywordArguments });
}
