import { initializeDatabase } from '../../database/connection';
import type { Database } from '../../database/database';
import { AppError } from '../../domain/errors';
import type { AppDependencies } from '../../platform/dependencies';

const KEY_BYTE_COUNT = 32;

type StorageDependencies = Pick<AppDependencies, 'databaseOpener' | 'secureStorage' | 'random'>;

/** Opens the encrypted database, creating it on first use. It never replaces a database that fails to open. */
export async function openDatabase(dependencies: StorageDependencies): Promise<Database> {
  const storedKey = await dependencies.secureStorage.getSecret('databaseKey');
  const hexKey = storedKey ?? (await createDatabaseKey(dependencies));
  return initializeDatabase(await dependencies.databaseOpener.openConnection(hexKey));
}

async function createDatabaseKey({ databaseOpener, secureStorage, random }: StorageDependencies): Promise<string> {
  // The key may be only temporarily unreadable, and a new key would overwrite it.
  if (await databaseOpener.hasDatabaseFile()) {
    throw new AppError('database_key_missing', 'The database file exists, but secure storage has no databaseKey');
  }
  const keyBytes = await random.generateBytes(KEY_BYTE_COUNT);
  const hexKey = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setSecret('databaseKey', hexKey);
  return hexKey;
}
