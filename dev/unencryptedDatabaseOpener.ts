import { deleteDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from '../src/platform/database/expoDatabaseOpener';
import type { DatabaseOpener } from '../src/platform/database/types';

const DATABASE_NAME = 'shelftally-unencrypted.db';

/** For Expo Go and the browser, which have no SQLCipher. */
export const unencryptedDatabaseOpener: DatabaseOpener = {
  // The app asks only to avoid replacing a missing key, and this database needs no key.
  hasDatabaseFile: async () => false,
  openConnection: () => openExpoConnection(DATABASE_NAME),
  deleteDatabaseFiles: () => deleteDatabaseAsync(DATABASE_NAME),
};
