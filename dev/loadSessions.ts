import { findActiveSessionId } from '../src/database/sessions';
import type { AppDependencies } from '../src/platform/dependencies';
import { openDatabase } from '../src/services/startup/openDatabase';
import { SAMPLE_FACTORIES, type SampleName } from './samples';
import { seedSession, type SessionSeed } from './seedSession';

export interface LoadRequest {
  sessions: readonly (SampleName | SessionSeed)[];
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
    for (const session of sessions) {
      await seedSession(
        { ...dependencies, database },
        typeof session === 'string' ? SAMPLE_FACTORIES[session]() : session,
      );
    }
  } finally {
    await database.close();
  }
}
