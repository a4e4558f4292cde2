import type { ErrorCode } from './errors';
import type { CountSession } from './session';
import type { Timestamp } from './time';

export interface ErpAccount {
  /** An https origin, without a path. */
  url: string;
  database: string;
  login: string;
}

export interface ErpCredentials extends ErpAccount {
  apiKey: string;
}

/** An account with the results of its last successful test. */
export interface ErpConnection extends ErpAccount {
  uid: number;
  majorVersion: number;
  canApply: boolean;
  lastTestAt: Timestamp;
}

type ParsedServerUrl = { url: string } | { errorCode: 'insecure' | 'invalid' };

const HTTPS_PREFIX = 'https://';
const SCHEME_PATTERN = /^(https?:|[a-z][a-z\d+.-]*:\/\/)/i;
// The URL class that Expo installs has no IDNA support, so it leaves non-ASCII host names unconverted.
const HOSTNAME_PATTERN = /^([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])$/;

const CONNECTION_ERROR_CODES: readonly ErrorCode[] = [
  'erp_not_connected',
  'erp_database_unknown',
  'erp_key_rejected',
  'erp_login_mismatch',
  'erp_rights_missing',
];

/** Reduces a bare host or a pasted browser address to its https origin. */
export function parseServerUrl(text: string): ParsedServerUrl {
  const address = text.trim().toLowerCase();
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : HTTPS_PREFIX + address);
    if (url.protocol !== 'https:') return { errorCode: 'insecure' };
    // An email address would otherwise be read as a user name at its mail domain.
    const hasUserInfo = url.username !== '' || url.password !== '';
    return hasUserInfo || !HOSTNAME_PATTERN.test(url.hostname) ? { errorCode: 'invalid' } : { url: url.origin };
  } catch {
    return { errorCode: 'invalid' };
  }
}

export function getServerHost(url: string): string {
  return url.replace(HTTPS_PREFIX, '');
}

/** Product and location ids are valid only in the database that they were imported from. */
export function isSessionServer(session: CountSession, account: ErpAccount): boolean {
  return session.erpUrl === account.url && session.erpDatabase === account.database;
}

/** True for the errors that the user resolves on the Connection screen. */
export function isConnectionError(code: ErrorCode): boolean {
  return CONNECTION_ERROR_CODES.includes(code);
}
