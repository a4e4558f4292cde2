import { AppError, type ErrorCode } from '../domain/errors';
import { readText, type OdooRecord } from './responseValues';

const MAX_MESSAGE_LENGTH = 400;

const CODES_BY_EXCEPTION_NAME = new Map<string, ErrorCode>([
  ['odoo.exceptions.AccessDenied', 'erp_key_rejected'],
  ['odoo.exceptions.AccessError', 'erp_rights_missing'],
  ['psycopg2.OperationalError', 'erp_database_unknown'],
  ['werkzeug.exceptions.NotFound', 'erp_inventory_missing'],
  ['builtins.ValueError', 'erp_version_unsupported'],
]);

const CODES_BY_STATUS = new Map<number, ErrorCode>([
  [401, 'erp_key_rejected'],
  [403, 'erp_rights_missing'],
  [429, 'erp_unavailable'],
  [502, 'erp_unavailable'],
  [503, 'erp_unavailable'],
  [504, 'erp_unavailable'],
]);

/** Classifies an exception that Odoo reported. Its `debug` traceback is never read. */
export function createExceptionError(exception: OdooRecord, status: number, apiKey: string): AppError {
  const name = readText(exception.name);
  const code = CODES_BY_EXCEPTION_NAME.get(name) ?? CODES_BY_STATUS.get(status) ?? 'erp_refused';
  const serverMessage = getExceptionMessage(exception).replaceAll(apiKey, '…').slice(0, MAX_MESSAGE_LENGTH);
  return new AppError(code, `Odoo raised name=${name} with status=${status}`, { parameters: { serverMessage } });
}

/** The `message` of a RedirectWarning also lists its action and button, so the first argument is preferred. */
function getExceptionMessage(exception: OdooRecord): string {
  const firstArgument: unknown = Array.isArray(exception.arguments) ? exception.arguments[0] : undefined;
  const message = typeof firstArgument === 'string' ? firstArgument : readText(exception.message);
  return message.replace(/\s+/g, ' ').trim();
}

/** Classifies a response that holds neither a result nor an Odoo exception, such as a proxy's page. */
export function createStatusError(status: number): AppError {
  return new AppError(getStatusErrorCode(status), `Response with status=${status} has no Odoo payload`);
}

function getStatusErrorCode(status: number): ErrorCode {
  if (status >= 500) return 'erp_unavailable';
  if (status >= 300 && status < 400) return 'erp_redirected';
  return CODES_BY_STATUS.get(status) ?? 'erp_not_odoo';
}

/** An unknown model is a UserError on /jsonrpc and NotFound on JSON-2. Use this only for calls that cannot be refused. */
export function isUnknownModelError(error: unknown): boolean {
  return error instanceof AppError && (error.code === 'erp_refused' || error.code === 'erp_inventory_missing');
}
