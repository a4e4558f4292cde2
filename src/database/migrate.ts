import { AppError } from '../domain/errors';
import type { Database, SqlReader } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initial';

/** Append only. A database with `user_version` N has had the first N scripts applied. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function getSchemaVersion(reader: SqlReader): Promise<number> {
  const row = await reader.getFirst<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrateDatabase(database: Database, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new AppError('database_too_new', `user_version=${storedVersion} exceeds supported=${migrations.length}`);
  }

  for (const [offset, script] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
