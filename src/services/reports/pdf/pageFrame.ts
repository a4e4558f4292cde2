import {
  beginText,
  drawObject,
  endText,
  moveText,
  PDFContentStream,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
  translate,
  type PDFEmbeddedPage,
  type PDFFont,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

import type { PageSize } from '../../../domain/pageSize';
import { FOOTER_HEIGHT, PAGE_MARGIN } from './pageLayout';

const FOOTER_FONT_SIZE = 7.5;
const FOOTER_BASELINE_OFFSET = -22;
const FOOTER_GRAY_LEVEL = 0.4;

/** What surrounds the printed content of a page. */
interface PageFrame {
  paperSize: PageSize;
  runningHeader: PDFEmbeddedPage | null;
  footerFont: PDFFont;
  footerText: string;
  pageLabel: string;
}

/** Enlarges a printed page to the paper size, and draws the header above its content and the footer below. */
export function drawPageFrame(page: PDFPage, frame: PageFrame): void {
  const frameOperators = [...getFooterOperators(page, frame), ...getHeaderOperators(page, frame)];
  page.node.normalize();
  page.node.wrapContentStreams(
    registerContentStream(page, [translate(PAGE_MARGIN, PAGE_MARGIN + FOOTER_HEIGHT)]),
    registerContentStream(page, frameOperators),
  );
  page.setSize(frame.paperSize.width, frame.paperSize.height);
}

function getFooterOperators(page: PDFPage, { footerFont, footerText, pageLabel }: PageFrame): PDFOperator[] {
  return [
    beginText(),
    setFillingGrayscaleColor(FOOTER_GRAY_LEVEL),
    setFontAndSize(page.node.newFontDictionary('Footer', footerFont.ref), FOOTER_FONT_SIZE),
    moveText(0, FOOTER_BASELINE_OFFSET),
    showText(footerFont.encodeText(footerText)),
    moveText(page.getWidth() - footerFont.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE), 0),
    showText(footerFont.encodeText(pageLabel)),
    endText(),
  ];
}

function getHeaderOperators(page: PDFPage, { runningHeader }: PageFrame): PDFOperator[] {
  if (!runningHeader) return [];
  return [translate(0, page.getHeight()), drawObject(page.node.newXObject('Header', runningHeader.ref))];
}

// The drawing methods of PDFPage compress even the smallest stream, which is too slow for thousands of pages.
function registerContentStream({ doc: { context } }: PDFPage, operators: PDFOperator[]): PDFRef {
  const isCompressed = false;
  return context.register(PDFContentStream.of(context.obj({}), operators, isCompressed));
}
