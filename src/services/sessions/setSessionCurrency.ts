import { getWritableSession, updateSession } from '../../database/sessions';
import type { ServiceContext } from '../context';

/** Changes the currency that the costs are read in. It does not convert them. */
export function setSessionCurrency(context: ServiceContext, sessionId: string, currencyCode: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getWritableSession(transaction, sessionId);
    await updateSession(transaction, { ...session, currencyCode, updatedAt: context.clock.getTime() });
  });
}
