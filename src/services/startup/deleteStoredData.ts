import { AppError } from '../../domain/errors';
import type { AppDependencies } from '../../platform/dependencies';
import { SECRET_NAMES } from '../../platform/secureStorage/types';

/**
 * Deletes the report files, the database and the secrets. The database must be closed.
 * The key is deleted after the database, so an interruption never leaves a database that cannot be opened.
 */
export async function deleteStoredData({
  databaseOpener,
  fileStorage,
  secureStorage,
}: Pick<AppDependencies, 'databaseOpener' | 'fileStorage' | 'secureStorage'>): Promise<void> {
  try {
    await fileStorage.deleteDirectory('');
    await databaseOpener.deleteDatabaseFiles();
    for (const name of SECRET_NAMES) await secureStorage.deleteSecret(name);
  } catch (error) {
    throw new AppError('deletion_incomplete', 'deleteStoredData failed, and stored data may remain', { cause: error });
  }
}
