import type { CountSession } from '../../domain/session';
import type { ServiceContext } from '../context';
import { addSession } from './addSession';

/** The choices that the user makes for a session that does not come from an import. */
export type SessionOptions = Pick<CountSession, 'name' | 'countMode'>;

export function createEmptySession(context: ServiceContext, options: SessionOptions): Promise<CountSession> {
  return context.database.runTransaction((transaction) => addSession(transaction, context, options));
}
