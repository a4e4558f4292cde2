import type { PageSize } from '../../src/domain/pageSize';

function createBlankPdf({ width, height }: PageSize) {
  const source = `%PDF-1.4
    1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
    2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
    3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents [] >> endobj
    trailer << /Root 1 0 R >>`;
  return new Uint8Array(Buffer.from(source));
}

/** Records each call and prints one blank page. */
export function createFakePrinter() {
  return {
    printHtml: jest.fn(async (_html: string, pageSize: PageSize): Promise<Uint8Array> => createBlankPdf(pageSize)),
  };
}

/** The body of each printed HTML document, without its tags. Entities stay escaped. */
export function listPrintedTexts({ printHtml }: ReturnType<typeof createFakePrinter>) {
  return printHtml.mock.calls.map(([html]) =>
    html
      .slice(html.indexOf('<body>'))
      .replace(/(<[^>]*>|\s)+/g, ' ')
      .trim(),
  );
}
