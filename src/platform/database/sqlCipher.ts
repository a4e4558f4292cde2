import { AppError } from '../../domain/errors';
import type { SqlConnection } from './types';

/** The main file is last, so an interrupted deletion never leaves a journal without its database. */
export const DATABASE_FILE_SUFFIXES: readonly string[] = ['-wal', '-shm', '-journal', ''];

/** Sets the key of a new connection. Plain SQLite ignores `PRAGMA key`, so a build without SQLCipher is refused. */
export async function applyEncryptionKey(connection: SqlConnection, hexKey: string): Promise<void> {
  await connection.executeScript(`PRAGMA key = "x'${hexKey}'"`);
  const versionRows = await connection.getAll('PRAGMA cipher_version', []);
  if (versionRows.length === 0) {
    await connection.close();
    throw new AppError('encryption_unavailable', 'Cannot open the database: PRAGMA cipher_version returned no row');
  }
}
