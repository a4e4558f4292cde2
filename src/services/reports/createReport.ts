import { insertReport } from '../../database/reports';
import { getSession } from '../../database/sessions';
import { getSessionTotals } from '../../database/totals';
import { throwIfCancelled } from '../../domain/cancellation';
import { AppError } from '../../domain/errors';
import type { ProgressOptions } from '../../domain/progress';
import { isReportAvailable, type Report, type ReportSelection } from '../../domain/report';
import { getReportFileName } from '../../domain/reportFileName';
import { getItemCount } from '../../domain/summary';
import { buildCsv } from '../backup/buildCsv';
import type { AppContext, ServiceContext } from '../context';
import { buildPdf } from './pdf/buildPdf';
import { getReportDirectory } from './reportDirectory';

type ReportContext = ServiceContext & Pick<AppContext, 'fileStorage' | 'printer'>;

/** Builds the report and adds it to the session's recent reports. A failure or a cancellation stores nothing. */
export async function createReport(
  context: ReportContext,
  sessionId: string,
  selection: ReportSelection,
  progressOptions: ProgressOptions = {},
): Promise<Report> {
  const { filter, format } = selection;
  const session = await getSession(context.database, sessionId);
  if (!isReportAvailable(session, selection)) {
    throw new AppError('report_hidden', `Cannot create format=${format} filter=${filter}: countMode=blind`);
  }
  if (getItemCount(await getSessionTotals(context.database, sessionId), filter) === 0) {
    throw new AppError('report_empty', `No item of sessionId=${sessionId} matches filter=${filter}`);
  }

  const id = context.random.generateId();
  const createdAt = context.clock.getTime();
  const filePath = `${getReportDirectory(sessionId, id)}/${getReportFileName(session.name, selection, createdAt)}`;
  const report: Report = { id, sessionId, filter, format, createdAt, filePath };

  const buildContent = format === 'pdf' ? buildPdf : buildCsv;
  const content = await buildContent(context, sessionId, filter, progressOptions);
  throwIfCancelled(progressOptions.signal);
  await storeReport(context, report, content);
  return report;
}

/** The file is written first, so a report row never refers to an incomplete file. */
async function storeReport(
  { database, fileStorage }: ReportContext,
  report: Report,
  content: string | Uint8Array,
): Promise<void> {
  try {
    await fileStorage.writeFile(report.filePath, content);
    await database.runTransaction((transaction) => insertReport(transaction, report));
  } catch (error) {
    await fileStorage.deleteDirectory(getReportDirectory(report.sessionId, report.id));
    throw error;
  }
}
