import type { OdooClient } from '../../../api/odooClient';
import { insertLinkedBarcodes } from '../../../database/linkedBarcodes';
import { throwIfCancelled } from '../../../domain/cancellation';
import { AppError } from '../../../domain/errors';
import type { ProgressOptions } from '../../../domain/progress';
import type { CountSession } from '../../../domain/session';
import type { ServiceContext } from '../../context';
import { appendItems } from '../../items/appendItems';
import { addSession } from '../../sessions/addSession';
import { buildErpItems, buildPackBarcodes, type ProductScope } from './buildErpItems';
import { fetchSnapshot } from './fetchSnapshot';
import { splitImportProgress } from './importProgress';

interface ErpImportRequest {
  name: string;
  locationIds: readonly number[];
  scope: ProductScope;
}

/** Creates a session from the ERP's stock. It reads everything first, then stores it in one transaction. */
export async function importSession(
  context: ServiceContext,
  client: OdooClient,
  { name, locationIds, scope }: ErpImportRequest,
  progressOptions: ProgressOptions = {},
): Promise<CountSession> {
  const { onPage, storeOptions } = splitImportProgress(progressOptions);
  const snapshot = await fetchSnapshot(client, locationIds, onPage);
  const newItems = buildErpItems(snapshot, scope);
  if (newItems.length === 0)
    throw new AppError('erp_no_products', `The locations have no products with scope=${scope}`);

  return context.database.runTransaction(async (transaction) => {
    const session = await addSession(transaction, context, {
      name,
      source: 'erp',
      erpUrl: client.account.url,
      erpDatabase: client.account.database,
      erpLocationIds: snapshot.stocks.map(({ location }) => location.id),
      currencyCode: snapshot.currencyCode ?? undefined,
    });
    const items = await appendItems(transaction, context, session.id, newItems, storeOptions);
    await insertLinkedBarcodes(transaction, session.id, buildPackBarcodes(snapshot, items));
    throwIfCancelled(progressOptions.signal);
    return session;
  });
}
