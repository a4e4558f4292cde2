import type { PageSize } from '../../domain/pageSize';

export interface Printer {
  /** Lays out `html` on pages of `pageSize` without margins, and resolves to the bytes of the PDF. */
  printHtml: (html: string, pageSize: PageSize) => Promise<Uint8Array>;
}
