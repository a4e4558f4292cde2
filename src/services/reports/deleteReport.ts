import { deleteReportRow } from '../../database/reports';
import type { Report } from '../../domain/report';
import type { AppContext } from '../context';
import { getReportDirectory } from './reportDirectory';

/** The file is deleted first, because on a full disk the transaction needs the space that this releases. */
export async function deleteReport(
  { database, fileStorage }: Pick<AppContext, 'database' | 'fileStorage'>,
  report: Report,
): Promise<void> {
  await fileStorage.deleteDirectory(getReportDirectory(report.sessionId, report.id));
  await database.runTransaction((transaction) => deleteReportRow(transaction, report.id));
}
