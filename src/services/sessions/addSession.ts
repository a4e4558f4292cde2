import type { Transaction } from '../../database/database';
import { insertSession, setActiveSessionId } from '../../database/sessions';
import type { CountSession } from '../../domain/session';
import type { ServiceContext } from '../context';

const DEFAULT_CURRENCY_CODE = 'USD';

export type NewSession = Pick<CountSession, 'name'> &
  Partial<Pick<CountSession, 'source' | 'erpLocationIds' | 'erpUrl' | 'erpDatabase' | 'countMode' | 'currencyCode'>>;

/** Stores an empty draft session and makes it the active one. */
export async function addSession(
  transaction: Transaction,
  context: ServiceContext,
  newSession: NewSession,
): Promise<CountSession> {
  const createdAt = context.clock.getTime();
  const session: CountSession = {
    id: context.random.generateId(),
    name: newSession.name,
    status: 'draft',
    source: newSession.source ?? 'spreadsheet',
    erpLocationIds: newSession.erpLocationIds ?? [],
    erpUrl: newSession.erpUrl ?? null,
    erpDatabase: newSession.erpDatabase ?? null,
    erpLastSyncAt: null,
    countMode: newSession.countMode ?? 'standard',
    currencyCode: newSession.currencyCode ?? context.locale.currencyCode ?? DEFAULT_CURRENCY_CODE,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
  };
  await insertSession(transaction, session);
  await setActiveSessionId(transaction, session.id);
  return session;
}
