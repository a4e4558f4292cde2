/** The fields that come from at most one column. The expected quantity can come from one column per location. */
export const SINGLE_COLUMN_FIELDS = ['sku', 'name', 'barcode', 'unit', 'location', 'unitCost'] as const;

export type SingleColumnField = (typeof SINGLE_COLUMN_FIELDS)[number];

export type ImportField = SingleColumnField | 'expectedQty';

/** In display order. */
export const IMPORT_FIELDS: readonly ImportField[] = [
  'sku',
  'name',
  'expectedQty',
  'barcode',
  'unit',
  'location',
  'unitCost',
];

export interface QuantityColumn {
  header: string;
  /** The location whose stock the column holds. */
  locationName: string | null;
}

/** The header of the column that supplies each field. */
export interface ColumnMapping extends Record<SingleColumnField, string | null> {
  expectedQty: QuantityColumn[];
}

export interface ImportMapping {
  id: string;
  name: string;
  columns: ColumnMapping;
}

export function listFieldHeaders(mapping: ColumnMapping, field: ImportField): string[] {
  if (field === 'expectedQty') return mapping.expectedQty.map(({ header }) => header);
  const header = mapping[field];
  return header === null ? [] : [header];
}

export function matchesHeaders(mapping: ColumnMapping, headers: readonly string[]): boolean {
  return IMPORT_FIELDS.flatMap((field) => listFieldHeaders(mapping, field)).every((header) => headers.includes(header));
}
