import { splitIntoBatches } from '../../../database/bulkWrites';
import { forEachItemBatch } from '../../../database/itemPages';
import { runUntilCancelled } from '../../../domain/cancellation';
import type { StandardFilter } from '../../../domain/filters';
import { getPaperSize, type PageSize } from '../../../domain/pageSize';
import type { ProgressOptions } from '../../../domain/progress';
import type { AppContext, ServiceContext } from '../../context';
import { buildHtmlDocument } from './htmlDocument';
import { renderItemTable } from './itemTable';
import { hasLocationAppendix, renderLocationTable } from './locationTable';
import { markup, type Markup } from './markup';
import { getSummarySize, getTableSize } from './pageLayout';
import { loadReportData } from './reportData';
import { renderRunningHeader, type ReportTable } from './reportTable';
import { renderSummaryPage } from './summaryPage';

/** The web view's memory use grows with the size of its document, so a table is printed in parts. */
export const PART_ROW_COUNT = 1000;

/** Reads in one transaction, so the summary and the tables describe the same state of the session. */
export async function buildPdf(
  context: ServiceContext & Pick<AppContext, 'printer'>,
  sessionId: string,
  filter: StandardFilter,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Uint8Array> {
  // pdf-lib is large, so it is loaded for the first PDF and not at app start.
  const { createPdfAssembler } = await import('./pdfAssembler');
  const paperSize = getPaperSize(context.locale.regionCode);

  function printPart(body: Markup, pageSize: PageSize): Promise<Uint8Array> {
    return runUntilCancelled(() => context.printer.printHtml(buildHtmlDocument(body), pageSize), signal);
  }

  return context.database.runTransaction(async (transaction) => {
    const data = await loadReportData(transaction, context, sessionId, filter);
    const assembler = await createPdfAssembler(data, paperSize);
    const appendixLocations = hasLocationAppendix(data) ? data.locations : [];
    const totalRowCount = data.sections.reduce((sum, { itemCount }) => sum + itemCount, appendixLocations.length);
    let printedRowCount = 0;
    let printedHeaderHtml = '';

    async function printTablePart(title: string, { columnLabels, rows }: ReportTable): Promise<void> {
      const header = renderRunningHeader(data, title, columnLabels);
      if (header.html !== printedHeaderHtml) {
        await assembler.setRunningHeader(await printPart(header, getTableSize(paperSize)));
        printedHeaderHtml = header.html;
      }
      await assembler.appendPages(await printPart(markup`${rows}`, getTableSize(paperSize)));
      printedRowCount += rows.length;
      onProgress?.(printedRowCount / totalRowCount);
    }

    await assembler.appendPages(await printPart(renderSummaryPage(data), getSummarySize(paperSize)));
    for (const { itemCount, ...listQuery } of data.sections) {
      const title = data.t(`reports.sections.${listQuery.filter}`, { itemCount });
      await forEachItemBatch(
        transaction,
        { sessionId, ...listQuery },
        (items) => printTablePart(title, renderItemTable(data, items)),
        PART_ROW_COUNT,
      );
    }
    for (const locations of splitIntoBatches(appendixLocations, PART_ROW_COUNT)) {
      await printTablePart(data.t('reports.pdf.locationsTitle'), renderLocationTable(data, locations));
    }
    return assembler.finishDocument();
  });
}
