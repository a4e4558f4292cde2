import { AppError } from '../domain/errors';
import { isRecord } from '../domain/isRecord';
import { createExceptionError, createStatusError } from './odooErrors';
import { readNumber, readRecord } from './responseValues';
import type { MethodCall, Transport, TransportOptions } from './transport';

/** The transport of Odoo 19 and later. */
export function createJson2Transport({ httpClient, credentials, signal }: TransportOptions): Transport {
  const { url, database, apiKey } = credentials;

  async function callMethod({ model, method, positionalArguments, keywordArguments }: MethodCall): Promise<unknown> {
    const { status, body } = await httpClient.sendRequest({
      method: 'POST',
      url: `${url}/json/2/${model}/${method}`,
      headers: { Authorization: `bearer ${apiKey}`, 'X-Odoo-Database': database },
      body: { ...positionalArguments, ...keywordArguments },
      signal,
    });
    // No method that the app calls returns a string, so a string is a body that is not JSON.
    if (status === 200 && typeof body !== 'string') return body;
    if (isRecord(body) && typeof body.name === 'string') throw createExceptionError(body, status, apiKey);
    if (status === 404) throw new AppError('erp_database_unknown', 'JSON-2 returned status=404 without an exception');
    throw createStatusError(status);
  }

  return {
    callMethod,
    async fetchUserId() {
      return readNumber(readRecord(await callMethod({ model: 'res.users', method: 'context_get' })).uid);
    },
  };
}
