// The package has no declarations.
declare module 'gs1-barcode-parser-mod' {
  export interface ParsedElement {
    /** The GS1 application identifier, such as "01". */
    ai: string;
    raw: string;
  }

  /** Throws a string when `barcode` is not a valid element string. */
  export function parseBarcode(barcode: string): { parsedCodeItems: ParsedElement[] };
}
