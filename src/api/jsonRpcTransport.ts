import { AppError } from '../domain/errors';
import { isRecord } from '../domain/isRecord';
import { createExceptionError, createStatusError } from './odooErrors';
import { readNumber, readRecord } from './responseValues';
import type { Transport, TransportOptions } from './transport';

interface ServiceCall {
  service: 'common' | 'object';
  method: string;
  args: unknown[];
}

/** An exception arrives with status 200. A method without a return value gives no `result` key. */
export async function callService(options: TransportOptions, params: ServiceCall): Promise<unknown> {
  const { httpClient, credentials, signal } = options;
  const { status, body } = await httpClient.sendRequest({
    method: 'POST',
    url: `${credentials.url}/jsonrpc`,
    body: { jsonrpc: '2.0', method: 'call', id: 1, params },
    signal,
  });
  if (status !== 200 || !isRecord(body) || body.jsonrpc !== '2.0') throw createStatusError(status);
  if (body.error) throw createExceptionError(readRecord(readRecord(body.error).data), status, credentials.apiKey);
  return body.result;
}

/** The transport of Odoo 15 to 18. */
export function createJsonRpcTransport(options: TransportOptions): Transport {
  const { database, login, apiKey } = options.credentials;
  let uid: number | null = null;

  async function authenticateUser(): Promise<number> {
    const args = [database, login, apiKey, {}];
    const result = await callService(options, { service: 'common', method: 'authenticate', args });
    if (result === false) throw new AppError('erp_key_rejected', 'authenticate returned result=false');
    return readNumber(result);
  }

  async function fetchUserId(): Promise<number> {
    uid ??= await authenticateUser();
    return uid;
  }

  return {
    fetchUserId,
    async callMethod({ model, method, positionalArguments = {}, keywordArguments = {} }) {
      const authentication = [database, await fetchUserId(), apiKey];
      const args = [...authentication, model, method, Object.values(positionalArguments), keywordArguments];
      return callService(options, { service: 'object', method: 'execute_kw', args });
    },
  };
}
