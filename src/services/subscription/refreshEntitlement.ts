import { saveEntitlement } from '../../database/entitlement';
import type { Entitlement } from '../../domain/entitlement';
import type { AppContext } from '../context';

/** Asks the store for the subscription status and caches it. A failure leaves the cache unchanged. */
export async function refreshEntitlement({
  billing,
  clock,
  database,
}: Pick<AppContext, 'billing' | 'clock' | 'database'>): Promise<Entitlement> {
  const entitlement: Entitlement = { ...(await billing.getEntitlement()), lastCheckedAt: clock.getTime() };
  await database.runTransaction((transaction) => saveEntitlement(transaction, entitlement));
  return entitlement;
}
