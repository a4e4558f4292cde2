import { AppError } from '../domain/errors';
import type { SqlConnection } from '../platform/database/types';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

// synchronous=FULL makes an acknowledged count survive a power loss.
// A negative cache_size is in KiB. It holds a session of 50,000 items, so a bulk write encrypts each page once.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -65536;
  PRAGMA journal_size_limit = 8388608;
`;

/** Checks, configures and migrates a keyed connection. It closes the connection if a step fails. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await assertReadable(connection);
    await connection.executeScript(CONNECTION_PRAGMAS);
    const database = createDatabase(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** SQLCipher detects a wrong key only at the first read. */
async function assertReadable(connection: SqlConnection): Promise<void> {
  try {
    await connection.getAll('SELECT count(*) FROM sqlite_schema', []);
  } catch (error) {
    throw new AppError('database_unreadable', 'Cannot read sqlite_schema: wrong key or corrupt file', { cause: error });
  }
}
