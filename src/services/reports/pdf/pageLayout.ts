import type { PageSize } from '../../../domain/pageSize';

// All lengths are in points.
export const PAGE_MARGIN = 36;
export const FOOTER_HEIGHT = 14;
/** Holds the running header, whose 60 CSS pixels are 48 points on iOS and 45 on Android. */
export const HEADER_HEIGHT = 48;

/** The area between the margins and above the footer. */
export function getSummarySize(paperSize: PageSize): PageSize {
  return { width: paperSize.width - 2 * PAGE_MARGIN, height: paperSize.height - 2 * PAGE_MARGIN - FOOTER_HEIGHT };
}

/** The area for the rows of a table, below the running header. */
export function getTableSize(paperSize: PageSize): PageSize {
  const { width, height } = getSummarySize(paperSize);
  return { width, height: height - HEADER_HEIGHT };
}
