/** Each report has its own directory, so that two reports of one day can have the same file name. */
export function getReportDirectory(sessionId: string, reportId: string): string {
  return `${sessionId}/${reportId}`;
}
