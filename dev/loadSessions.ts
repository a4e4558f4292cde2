import { findActiveSessionId } from '../src/database/sessions';
import type { AppDependencies } from '../src/platform/dependencies';
import { openDatabase } from '../src/services/startup/openDatabase';
import { seedErpSession, type ErpSessionSeed } from './erp/seedErpSession';
import { SAMPLE_FACTORIES, type SampleName } from './samples';
import { seedSession, type SessionSeed } from './seedSession';

export type SessionSample = SampleName | SessionSeed | ErpSessionSeed;

export interface LoadRequest {
  sessions: readonly SessionSample[];
  onlyIfEmpty: boolean;
}

/** Opens its own connection, so `<App>` must be unmounted. */
export async function loadSessions(
  dependencies: AppDependencies,
  { sessions, onlyIfEmpty }: LoadRequest,
): Promise<void> {
  const database = await openDatabase(dependencies);
  try {
    if (onlyIfEmpty && (await findActiveSessionId(database)) !== null) return;
    const context = { ...dependencies, database };
    for (const session of sessions) {
      const seed = typeof session === 'string' ? SAMPLE_FACTORIES[session]() : session;
      if ('erpLogin' in seed) await seedErpSession(context, seed);
      else await seedSession(context, seed);
    }
  } finally {
    await database.close();
  }
}
