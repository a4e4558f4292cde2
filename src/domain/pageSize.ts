/** In points, 72 to an inch. */
export interface PageSize {
  width: number;
  height: number;
}

const A4: PageSize = { width: 595, height: 842 };
const LETTER: PageSize = { width: 612, height: 792 };

// The regions whose paper size is US-Letter in Unicode CLDR.
const LETTER_REGION_CODES: readonly string[] = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
