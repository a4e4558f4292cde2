import { ParseSpeeds, PDFDocument, StandardFonts, type PDFEmbeddedPage, type PDFPage } from 'pdf-lib';

import type { PageSize } from '../../../domain/pageSize';
import { drawPageFrame } from './pageFrame';
import { HEADER_HEIGHT } from './pageLayout';
import type { ReportData } from './reportData';

// pdf-lib yields to the event loop after this many objects, and on a phone each yield takes a frame.
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

interface PdfAssembler {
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
  const footerFont = await pdf.embedFont(StandardFonts.Helvetica);
  const footerText = t('reports.pdf.footer');
  const appendedPages: { page: PDFPage; runningHeader: PDFEmbeddedPage | null }[] = [];
  let currentHeader: PDFEmbeddedPage | null = null;

  return {
    async setRunningHeader(headerBytes) {
      const page = (await loadPart(headerBytes)).getPage(0);
      const { width, height } = page.getSize();
      currentHeader = await pdf.embedPage(page, { left: 0, right: width, bottom: height - HEADER_HEIGHT, top: height });
    },

    async appendPages(partBytes) {
      const part = await loadPart(partBytes);
      for (const page of await pdf.copyPages(part, part.getPageIndices())) {
        appendedPages.push({ page: pdf.addPage(page), runningHeader: currentHeader });
      }
    },

    finishDocument() {
      for (const [index, { page, runningHeader }] of appendedPages.entries()) {
        const pageLabel = t('reports.pdf.pageNumber', { pageNumber: index + 1, pageCount: appendedPages.length });
        drawPageFrame(page, { paperSize, runningHeader, footerFont, footerText, pageLabel });
      }
      return pdf.save({ objectsPerTick: OBJECTS_PER_TICK, useObjectStreams: false });
    },
  };
}

function loadPart(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false });
}
