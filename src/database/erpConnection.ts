import type { ErpConnection } from '../domain/erpConnection';
import type { SqlReader, Transaction } from './database';

type ConnectionRow = Omit<ErpConnection, 'canApply'> & { canApply: number };

const COLUMN_LIST = 'url, database, login, uid, majorVersion, canApply, lastTestAt';

export async function findErpConnection(reader: SqlReader): Promise<ErpConnection | null> {
  const row = await reader.getFirst<ConnectionRow>(`SELECT ${COLUMN_LIST} FROM erpConnection`);
  return row && { ...row, canApply: row.canApply === 1 };
}

export async function saveErpConnection(transaction: Transaction, connection: ErpConnection): Promise<void> {
  const { url, database, login, uid, majorVersion, canApply, lastTestAt } = connection;
  const values = [url, database, login, uid, majorVersion, Number(canApply), lastTestAt];
  await transaction.run(`REPLACE INTO erpConnection (id, ${COLUMN_LIST}) VALUES (1, ?, ?, ?, ?, ?, ?, ?)`, values);
}

export async function deleteErpConnection(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM erpConnection');
}
