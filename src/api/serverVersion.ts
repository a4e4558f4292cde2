import { isConnectionError } from '../domain/erpConnection';
import { AppError, getErrorCode } from '../domain/errors';
import { isRecord } from '../domain/isRecord';
import { callService } from './jsonRpcTransport';
import { createShapeError, readArray, readRecord } from './responseValues';
import type { TransportOptions } from './transport';

const MIN_MAJOR_VERSION = 15;

/** These requests carry no credentials, so a host that is not Odoo never receives the API key. */
export async function fetchMajorVersion(options: TransportOptions): Promise<number> {
  // Odoo Online reports its major version as text, such as "saas~19".
  const digits = /\d+/.exec(String(readArray(await fetchVersionInfo(options))[0]));
  if (!digits) throw createShapeError('version number');
  const majorVersion = Number(digits[0]);
  if (majorVersion < MIN_MAJOR_VERSION) {
    throw new AppError('erp_version_unsupported', `majorVersion=${majorVersion} is below ${MIN_MAJOR_VERSION}`);
  }
  return majorVersion;
}

async function fetchVersionInfo(options: TransportOptions): Promise<unknown> {
  const { httpClient, credentials, signal } = options;
  const { status, body } = await httpClient.sendRequest({
    method: 'GET',
    url: `${credentials.url}/web/version`,
    signal,
  });
  if (status === 200 && isRecord(body)) return body.version_info;

  try {
    const version = await callService(options, { service: 'common', method: 'version', args: [] });
    return readRecord(version).server_version_info;
  } catch (error) {
    // Odoo needs no login for this call, so a 401 or 403 comes from something in front of it.
    throw isConnectionError(getErrorCode(error)) ? createShapeError('version') : error;
  }
}
