import { connectToOdoo, type OdooClient } from '../../api/odooClient';
import { deleteErpConnection, findErpConnection, saveErpConnection } from '../../database/erpConnection';
import { getSession } from '../../database/sessions';
import {
  getServerHost,
  isSessionServer,
  type ErpAccount,
  type ErpConnection,
  type ErpCredentials,
} from '../../domain/erpConnection';
import { AppError } from '../../domain/errors';
import type { CountSession } from '../../domain/session';
import type { AppContext, ServiceContext } from '../context';

export type ErpContext = ServiceContext & Pick<AppContext, 'httpClient' | 'secureStorage'>;

/** The key is stored with the URL that it was entered for, so that no other URL can obtain it. */
type StoredApiKey = Pick<ErpCredentials, 'url' | 'apiKey'>;

export interface SavedConnection extends ErpConnection {
  /** False when secure storage has lost the key, for example after a move to another phone. */
  hasApiKey: boolean;
}

async function findApiKey({ secureStorage }: ErpContext, url: string): Promise<string | null> {
  const secret = await secureStorage.getSecret('erpApiKey');
  // Only testAndSaveConnection writes this JSON.
  const storedKey = secret === null ? null : (JSON.parse(secret) as StoredApiKey);
  return storedKey?.url === url ? storedKey.apiKey : null;
}

async function getCredentials(context: ErpContext, account: ErpAccount | null): Promise<ErpCredentials> {
  const apiKey = account && (await findApiKey(context, account.url));
  if (!account || !apiKey) throw new AppError('erp_not_connected', 'Secure storage has no erpApiKey for the URL');
  return { url: account.url, database: account.database, login: account.login, apiKey };
}

export async function findSavedConnection(context: ErpContext): Promise<SavedConnection | null> {
  const connection = await findErpConnection(context.database);
  return connection && { ...connection, hasApiKey: (await findApiKey(context, connection.url)) !== null };
}

/** Saves the connection only if its test succeeds. An empty `apiKey` selects the key that is saved for the same URL. */
export async function testAndSaveConnection(
  context: ErpContext,
  input: ErpCredentials,
  signal?: AbortSignal,
): Promise<ErpConnection> {
  const credentials = input.apiKey === '' ? await getCredentials(context, input) : input;
  const client = await connectToOdoo({ httpClient: context.httpClient, credentials, signal });
  const { account, uid, majorVersion, canApply } = client;
  const connection: ErpConnection = { ...account, uid, majorVersion, canApply, lastTestAt: context.clock.getTime() };

  const storedKey: StoredApiKey = { url: credentials.url, apiKey: credentials.apiKey };
  await context.secureStorage.setSecret('erpApiKey', JSON.stringify(storedKey));
  await context.database.runTransaction((transaction) => saveErpConnection(transaction, connection));
  return connection;
}

export async function removeConnection({ database, secureStorage }: ErpContext): Promise<void> {
  await secureStorage.deleteSecret('erpApiKey');
  await database.runTransaction(deleteErpConnection);
}

export function assertSessionServer(session: CountSession, account: ErpAccount): void {
  if (isSessionServer(session, account)) return;
  throw new AppError('erp_other_server', `sessionId=${session.id} belongs to another server or database`, {
    parameters: { host: getServerHost(session.erpUrl ?? ''), database: session.erpDatabase ?? '' },
  });
}

/** Connects with the saved details. With `sessionId`, it first checks that they are those of that session's server. */
export async function openSavedConnection(
  context: ErpContext,
  { sessionId, signal }: { sessionId?: string; signal?: AbortSignal } = {},
): Promise<OdooClient> {
  const credentials = await getCredentials(context, await findErpConnection(context.database));
  if (sessionId !== undefined) assertSessionServer(await getSession(context.database, sessionId), credentials);
  return connectToOdoo({ httpClient: context.httpClient, credentials, signal });
}
