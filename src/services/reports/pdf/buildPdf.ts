import { splitIntoBatches } from '../../../database/bulkWrites';
import type { SqlReader } from '../../../database/database';
import { forEachItemBatch } from '../../../database/itemPages';
import { runUntilCancelled } from '../../../domain/cancellation';
import type { StandardFilter } from '../../../domain/filters';
import { getPaperSize, type PageSize } from '../../../domain/pageSize';
import type { ProgressOptions } from '../../../domain/progress';
import type { ReportSection } from '../../../domain/report';
import type { AppContext, ServiceContext } from '../../context';
import { buildHtmlDocument } from './htmlDocument';
import { renderItemColumnLabels, renderItemRow } from './itemTable';
import { MAX_SUMMARY_LOCATION_COUNT, renderLocationColumnLabels, renderLocationRow } from './locationTable';
import { markup, type Markup } from './markup';
import { getSummarySize, getTableSize } from './pageLayout';
import { loadReportData, type ReportData } from './reportData';
import { renderRunningHeader } from './runningHeader';
import { renderSummaryPage } from './summaryPage';

/** The web view's memory use grows with the size of its document, so a table is printed in parts. */
export const PART_ROW_COUNT = 1000;

interface TablePrinter {
  startTable: (title: string, columnLabels: Markup) => Promise<void>;
  printRows: (rows: Markup[]) => Promise<void>;
}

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
    const totalRowCount = getTotalRowCount(data);
    let printedRowCount = 0;

    const tablePrinter: TablePrinter = {
      async startTable(title, columnLabels) {
        const header = renderRunningHeader(data, title, columnLabels);
        await assembler.setRunningHeader(await printPart(header, getTableSize(paperSize)));
      },
      async printRows(rows) {
        await assembler.appendPages(await printPart(markup`${rows}`, getTableSize(paperSize)));
        printedRowCount += rows.length;
        onProgress?.(printedRowCount / totalRowCount);
      },
    };

    await assembler.appendPages(await printPart(renderSummaryPage(data), getSummarySize(paperSize)));
    for (const section of data.sections) await printItemTable(tablePrinter, transaction, data, section);
    if (hasLocationTable(data)) await printLocationTable(tablePrinter, data);
    return assembler.finishDocument();
  });
}

async function printItemTable(
  { startTable, printRows }: TablePrinter,
  reader: SqlReader,
  data: ReportData,
  { filter, order, itemCount }: ReportSection,
): Promise<void> {
  await startTable(data.t(`reports.sections.${filter}`, { itemCount }), renderItemColumnLabels(data));
  await forEachItemBatch(
    reader,
    { sessionId: data.session.id, filter, order },
    (items) => printRows(items.map((item) => renderItemRow(data, item))),
    PART_ROW_COUNT,
  );
}

async function printLocationTable({ startTable, printRows }: TablePrinter, data: ReportData): Promise<void> {
  await startTable(data.t('reports.pdf.locationsTitle'), renderLocationColumnLabels(data));
  for (const locations of splitIntoBatches(data.locations, PART_ROW_COUNT)) {
    await printRows(locations.map((location) => renderLocationRow(data, location)));
  }
}

function hasLocationTable({ locations }: ReportData): boolean {
  return locations.length > MAX_SUMMARY_LOCATION_COUNT;
}

function getTotalRowCount(data: ReportData): number {
  const locationRowCount = hasLocationTable(data) ? data.locations.length : 0;
  return data.sections.reduce((rowCount, { itemCount }) => rowCount + itemCount, locationRowCount);
}
