import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { applyEncryptionKey, DATABASE_FILE_SUFFIXES } from './sqlCipher';
import type { DatabaseOpener, SqlConnection } from './types';

const DATABASE_NAME = 'shelftally.db';

export async function openExpoConnection(databaseName: string): Promise<SqlConnection> {
  // A cached connection would keep the key of an earlier, failed attempt.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

function getDatabaseFile(suffix: string): File {
  // defaultDatabaseDirectory is a path, and File requires a URI.
  return new File(`file://${String(defaultDatabaseDirectory)}`, DATABASE_NAME + suffix);
}

export const expoDatabaseOpener: DatabaseOpener = {
  hasDatabaseFile: async () => getDatabaseFile('').exists,

  async openConnection(hexKey) {
    const connection = await openExpoConnection(DATABASE_NAME);
    await applyEncryptionKey(connection, hexKey);
    return connection;
  },

  // expo-sqlite's deleteDatabaseAsync does not delete the journal files.
  async deleteDatabaseFiles() {
    for (const file of DATABASE_FILE_SUFFIXES.map(getDatabaseFile)) {
      if (file.exists) file.delete();
    }
  },
};
