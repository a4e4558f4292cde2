import type { Report } from '../domain/report';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

const REPORT_COLUMNS: readonly (keyof Report)[] = ['id', 'sessionId', 'filter', 'format', 'createdAt', 'filePath'];

/** Returns the newest report first. */
export function listReports(reader: SqlReader, sessionId: string): Promise<Report[]> {
  return reader.getAll(
    `SELECT ${REPORT_COLUMNS.join(', ')} FROM reports WHERE sessionId = ? ORDER BY createdAt DESC, rowid DESC`,
    [sessionId],
  );
}

export function insertReport(transaction: Transaction, report: Report): Promise<void> {
  return insertRows(transaction, 'reports', REPORT_COLUMNS, [report]);
}

export async function deleteReportRow(transaction: Transaction, reportId: string): Promise<void> {
  await transaction.run('DELETE FROM reports WHERE id = ?', [reportId]);
}
