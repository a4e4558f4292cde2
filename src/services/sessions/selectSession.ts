import { setActiveSessionId } from '../../database/sessions';
import type { ServiceContext } from '../context';

/** Makes a session the active one, also after a restart. */
export function selectSession({ database }: ServiceContext, sessionId: string): Promise<void> {
  return database.runTransaction((transaction) => setActiveSessionId(transaction, sessionId));
}
