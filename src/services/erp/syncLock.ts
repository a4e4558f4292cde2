import { Mutex } from 'async-mutex';

import type { Database } from '../../database/database';

const mutexesByDatabase = new WeakMap<Database, Mutex>();

/** Runs one upload or repeated import at a time, because each decides on quantities that the other changes. */
export function runWithSyncLock<Result>(database: Database, operation: () => Promise<Result>): Promise<Result> {
  const mutex = mutexesByDatabase.get(database) ?? new Mutex();
  mutexesByDatabase.set(database, mutex);
  return mutex.runExclusive(operation);
}

export function isSyncRunning(database: Database): boolean {
  return mutexesByDatabase.get(database)?.isLocked() ?? false;
}
