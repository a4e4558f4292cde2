import { existsSync, rmSync } from 'node:fs';

import { Database } from '@signalapp/sqlcipher';

import { applyEncryptionKey, DATABASE_FILE_SUFFIXES } from '../../src/platform/database/sqlCipher';
import type { DatabaseOpener, SqlConnection, SqlValue } from '../../src/platform/database/types';

/** Opens `filePath` without a key. Like expo-sqlite, it prepares a statement for each call. */
export function openNodeConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);

  function executeStatement<Result>(sql: string, execute: (statement: ReturnType<Database['prepare']>) => Result) {
    const statement = database.prepare(sql);
    try {
      return execute(statement);
    } finally {
      statement.close();
    }
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    run: async (sql, parameters) => executeStatement(sql, (statement) => statement.run(parameters).changes),
    // As in expo-sqlite, the caller declares the row type of its query.
    getAll: async <Row>(sql: string, parameters: SqlValue[]) =>
      executeStatement(sql, (statement) => statement.all(parameters)) as Row[],
    close: async () => database.close(),
  };
}

/** Real SQLCipher on Node. */
export function createNodeDatabaseOpener(filePath: string): DatabaseOpener {
  return {
    hasDatabaseFile: async () => existsSync(filePath),
    async openConnection(hexKey) {
      const connection = openNodeConnection(filePath);
      await applyEncryptionKey(connection, hexKey);
      return connection;
    },
    async deleteDatabaseFiles() {
      for (const suffix of DATABASE_FILE_SUFFIXES) rmSync(filePath + suffix, { force: true });
    },
  };
}
