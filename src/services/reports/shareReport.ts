import { AppError } from '../../domain/errors';
import type { Report } from '../../domain/report';
import type { AppContext } from '../context';

/** Resolves when the share sheet closes. */
export async function shareReport(
  { fileStorage, shareSheet }: Pick<AppContext, 'fileStorage' | 'shareSheet'>,
  report: Report,
): Promise<void> {
  if (!(await fileStorage.hasFile(report.filePath))) {
    throw new AppError('report_file_missing', `Cannot share reportId=${report.id}: its file does not exist`);
  }
  await shareSheet.shareFile(fileStorage.getFileUri(report.filePath), report.format);
}
