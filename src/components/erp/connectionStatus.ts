import { isConnectionError, isSessionServer } from '../../domain/erpConnection';
import { getErrorCode } from '../../domain/errors';
import type { SyncSectionProps } from './syncSectionProps';

export type ConnectionStatus = 'connected' | 'syncing' | 'offline' | 'disconnected';

/** True when the saved connection has an API key for the server that `session` was imported from. */
export function hasSessionConnection({ session, connection }: SyncSectionProps): boolean {
  return connection !== null && connection.hasApiKey && isSessionServer(session, connection);
}

export function getConnectionStatus(sectionProps: SyncSectionProps): ConnectionStatus {
  const { sync } = sectionProps;
  if (sync.runningSync) return 'syncing';
  if (!hasSessionConnection(sectionProps)) return 'disconnected';
  if (!sync.error) return 'connected';
  return isConnectionError(getErrorCode(sync.error)) ? 'disconnected' : 'offline';
}
