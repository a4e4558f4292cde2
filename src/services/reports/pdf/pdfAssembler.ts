import { grayscale, ParseSpeeds, PDFDocument, StandardFonts, type PDFEmbeddedPage, type PDFPage } from 'pdf-lib';

import type { PageSize } from '../../../domain/pageSize';
import { HEADER_HEIGHT, PAGE_MARGIN, FOOTER_HEIGHT } from './pageLayout';
import type { ReportData } from './reportData';

const FOOTER_FONT_SIZE = 7.5;
const FOOTER_BASELINE_OFFSET = -22;
const FOOTER_COLOR = grayscale(0.4);
// pdf-lib yields to the event loop after this many objects, and on a phone each yield takes a frame.
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

export interface PdfAssembler {
  /** The top of the first page of `headerBytes` is drawn above every page that is appended afterwards. */
  setRunningHeader: (headerBytes: Uint8Array) => Promise<void>;
  appendPages: (partBytes: Uint8Array) => Promise<void>;
  /** Adds the margins and the page numbers, and returns the bytes of the PDF. */
  finishDocument: () => Promise<Uint8Array>;
}

/**
 * Merges printed parts into one document. iOS WebKit neither repeats `<thead>` nor applies `@page` margins,
 * so the web view prints only the content area, and this adds the header, margins and footer around it.
 */
export async function createPdfAssembler(
  { t, session, createdAt }: ReportData,
  paperSize: PageSize,
): Promise<PdfAssembler> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(session.name);
  pdf.setCreator(t('common.appName'));
  pdf.setCreationDate(new Date(createdAt));
  // A standard font has only Latin characters, so the footer contains no user text.
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  let runningHeader: PDFEmbeddedPage | null = null;

  function drawFooter(page: PDFPage, pageLabel: string): void {
    const options = { font, size: FOOTER_FONT_SIZE, color: FOOTER_COLOR, y: FOOTER_BASELINE_OFFSET };
    page.drawText(t('reports.pdf.footer'), { ...options, x: 0 });
    page.drawText(pageLabel, { ...options, x: page.getWidth() - font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE) });
  }

  return {
    async setRunningHeader(headerBytes) {
      const page = (await loadPart(headerBytes)).getPage(0);
      const { width, height } = page.getSize();
      runningHeader = await pdf.embedPage(page, { left: 0, right: width, bottom: height - HEADER_HEIGHT, top: height });
    },

    async appendPages(partBytes) {
      const part = await loadPart(partBytes);
      for (const page of await pdf.copyPages(part, part.getPageIndices())) {
        pdf.addPage(page);
        if (runningHeader) page.drawPage(runningHeader, { x: 0, y: page.getHeight() });
      }
    },

    finishDocument() {
      const pages = pdf.getPages();
      for (const [index, page] of pages.entries()) {
        drawFooter(page, t('reports.pdf.pageNumber', { pageNumber: index + 1, pageCount: pages.length }));
        page.setSize(paperSize.width, paperSize.height);
        page.translateContent(PAGE_MARGIN, PAGE_MARGIN + FOOTER_HEIGHT);
      }
      return pdf.save({ objectsPerTick: OBJECTS_PER_TICK });
    },
  };
}

function loadPart(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false });
}
