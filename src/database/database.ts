import { Mutex } from 'async-mutex';

import { AppError } from '../domain/errors';
import type { SqlConnection, SqlValue } from '../platform/database/types';

/** Accepted by read queries, so that they run inside or outside a transaction. */
export interface SqlReader {
  getAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  getFirst: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | null>;
}

/** Required by every query that writes. */
export interface Transaction extends SqlReader {
  /** Resolves to the number of changed rows. */
  run: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  executeScript: (sql: string) => Promise<void>;
}

export interface Database extends SqlReader {
  /** `operation` must use only `transaction`: a call on the Database would wait for this transaction to end. */
  runTransaction: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

// The message of SQLITE_FULL. expo-sqlite exposes no result code.
const DISK_FULL_MESSAGE = 'database or disk is full';

/**
 * Serializes all use of one connection. expo-sqlite's transaction helpers are unsafe here: the exclusive one
 * opens a second connection without the key, and the other admits unrelated queries into the transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const transaction = createTransaction(connection);
  let closePromise: Promise<void> | null = null;

  return {
    getAll: (sql, parameters) => mutex.runExclusive(() => transaction.getAll(sql, parameters)),
    getFirst: (sql, parameters) => mutex.runExclusive(() => transaction.getFirst(sql, parameters)),
    runTransaction: (operation) => mutex.runExclusive(() => commitOrRollBack(transaction, operation)),
    close: () => (closePromise ??= mutex.runExclusive(connection.close)),
  };
}

function createTransaction(connection: SqlConnection): Transaction {
  return {
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await connection.getAll<Row>(sql, parameters);
      return rows[0] ?? null;
    },
    run: (sql, parameters = []) => connection.run(sql, parameters),
    executeScript: (sql) => connection.executeScript(sql),
  };
}

async function commitOrRollBack<Result>(
  transaction: Transaction,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    await transaction.executeScript('BEGIN IMMEDIATE');
    const result = await operation(transaction);
    await transaction.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, SQLITE_FULL included, SQLite has already rolled back and ROLLBACK fails.
    await transaction.executeScript('ROLLBACK').catch(() => undefined);
    if (String(error).includes(DISK_FULL_MESSAGE)) {
      throw new AppError('storage_full', 'Transaction rolled back: SQLITE_FULL', { cause: error });
    }
    throw error;
  }
}
