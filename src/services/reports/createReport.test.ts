import { createCancellingOptions } from '../../../test/support/cancellation';
import { createTestSession, type TestSessionFields } from '../../../test/support/testSession';
import { listReports } from '../../database/reports';
import { AppError } from '../../domain/errors';
import { BACKUP_SELECTION } from '../../domain/report';
import { createReport } from './createReport';

const NOTHING_STORED = { fileCount: 0, rowCount: 0 };

async function createReportSession(fields?: TestSessionFields) {
  const { context, database, sessionId } = await createTestSession([{ sku: 'BX-100' }], fields);
  const getStoredCounts = async () => ({
    fileCount: context.fileStorage.filesByUri.size,
    rowCount: (await listReports(database, sessionId)).length,
  });
  return { context, sessionId, getStoredCounts };
}

describe('createReport', () => {
  it('keeps two reports that have the same file name', async () => {
    const { context, sessionId, getStoredCounts } = await createReportSession();

    await createReport(context, sessionId, BACKUP_SELECTION);
    await createReport(context, sessionId, BACKUP_SELECTION);

    expect(await getStoredCounts()).toEqual({ fileCount: 2, rowCount: 2 });
  });

  it('reports on an archived session', async () => {
    const { context, sessionId, getStoredCounts } = await createReportSession({ status: 'archived' });

    await createReport(context, sessionId, { filter: 'all', format: 'pdf' });

    expect(await getStoredCounts()).toEqual({ fileCount: 1, rowCount: 1 });
  });

  it('rejects a filter that matches no item', async () => {
    const { context, sessionId } = await createReportSession();

    await expect(createReport(context, sessionId, { filter: 'critical', format: 'csv' })).rejects.toMatchObject({
      code: 'report_empty',
    });
  });

  it.each([
    { filter: 'all', format: 'pdf' },
    { filter: 'critical', format: 'csv' },
  ] as const)('rejects $format with filter $filter in a blind count', async (selection) => {
    const { context, sessionId } = await createReportSession({ countMode: 'blind' });

    await expect(createReport(context, sessionId, selection)).rejects.toMatchObject({ code: 'report_hidden' });
  });

  it.each(['csv', 'pdf'] as const)('stores nothing when a %s is cancelled after its last row', async (format) => {
    const { context, sessionId, getStoredCounts } = await createReportSession();
    const progressOptions = createCancellingOptions();

    await expect(createReport(context, sessionId, { filter: 'all', format }, progressOptions)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(await getStoredCounts()).toEqual(NOTHING_STORED);
  });

  it('stores nothing when the disk fills during the file write', async () => {
    const { context, sessionId, getStoredCounts } = await createReportSession();
    const { writeFile } = context.fileStorage;
    context.fileStorage.writeFile = async (path, content) => {
      await writeFile(path, content.slice(0, 10));
      throw new AppError('storage_full', 'Cannot write a file: availableDiskSpace=0');
    };

    await expect(createReport(context, sessionId, BACKUP_SELECTION)).rejects.toMatchObject({ code: 'storage_full' });
    expect(await getStoredCounts()).toEqual(NOTHING_STORED);
  });

  it('stores nothing when the disk fills at the report row', async () => {
    const { context, sessionId, getStoredCounts } = await createReportSession();
    context.databaseFaults.failingSql = 'INSERT INTO reports';

    await expect(createReport(context, sessionId, BACKUP_SELECTION)).rejects.toMatchObject({ code: 'storage_full' });
    expect(await getStoredCounts()).toEqual(NOTHING_STORED);
  });
});
