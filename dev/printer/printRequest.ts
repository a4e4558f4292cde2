import type { PageSize } from '../../src/domain/pageSize';

/** The dev server answers a POST of a `PrintRequest` to this path with the bytes of the PDF. */
export const PRINT_PATH = '/dev/print';

export interface PrintRequest {
  html: string;
  pageSize: PageSize;
}
