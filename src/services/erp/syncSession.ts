import type { ProgressOptions } from '../../domain/progress';
import { openSavedConnection, type ErpContext } from './connection';
import { queueItems, type SyncRequest } from './queueItems';
import { uploadQueue, type UploadListeners, type UploadTotals } from './upload/uploadQueue';

type SyncOptions = ProgressOptions & UploadListeners;

/** Queues the items of `request` and sends them. If the server cannot be used, it rejects and they stay queued. */
export async function syncSession(
  context: ErpContext,
  sessionId: string,
  request: SyncRequest,
  { signal, ...listeners }: SyncOptions = {},
): Promise<UploadTotals> {
  const itemIds = await queueItems(context, sessionId, request);
  const client = await openSavedConnection(context, { sessionId, signal });
  return uploadQueue(context, client, { sessionId, itemIds, ...listeners });
}
