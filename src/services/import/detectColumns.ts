import type { ColumnMapping } from '../../domain/importMapping';
import { getHeaderRank, type HeaderRole } from './headerSynonyms';
import { hasProductLabels } from './productLabel';
import { selectQuantityColumns } from './quantityColumns';
import { listSampleCells, type Table } from './table';

const ANNOTATION_PATTERN = / ?[([][^()[\]]*[)\]]$/;
// From this synonym on, a SKU header can also be a database key or a product name.
const FIRST_UNCERTAIN_SKU_HEADER = 'item id';

export function detectColumns(table: Table): ColumnMapping {
  return {
    ...detectProductColumns(table),
    expectedQty: selectQuantityColumns(table.headers),
    barcode: findPopulatedHeader(table, 'barcode'),
    unit: findPopulatedHeader(table, 'unit'),
    location: findPopulatedHeader(table, 'location'),
    unitCost: findPopulatedHeader(table, 'unitCost'),
  };
}

/** Returns the headers that are synonyms of `role`, best first. An annotation, as in "Cost (EUR)", is ignored. */
export function listMatchingHeaders(headers: readonly string[], role: HeaderRole): string[] {
  return headers
    .map((header) => ({ header, rank: getRank(role, header) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank)
    .map(({ header }) => header);
}

function getRank(role: HeaderRole, header: string): number {
  return getHeaderRank(role, header) ?? getHeaderRank(role, header.replace(ANNOTATION_PATTERN, '')) ?? Infinity;
}

/** Prefers a column that has values, so that an empty "Barcode" does not hide a filled "EAN". */
function findPopulatedHeader(table: Table, role: HeaderRole, excludedHeader?: string): string | null {
  const headers = listMatchingHeaders(table.headers, role).filter((header) => header !== excludedHeader);
  return headers.find((header) => listSampleCells(table, header, 1).length > 0) ?? headers[0] ?? null;
}

function detectProductColumns(table: Table): Pick<ColumnMapping, 'sku' | 'name'> {
  const [sku] = listMatchingHeaders(table.headers, 'sku');
  if (sku === undefined || getRank('sku', sku) >= getRank('sku', FIRST_UNCERTAIN_SKU_HEADER)) {
    const labelHeader = listMatchingHeaders(table.headers, 'name').find((header) => hasProductLabels(table, header));
    if (labelHeader !== undefined) return { sku: labelHeader, name: labelHeader };
  }
  return { sku: sku ?? null, name: findPopulatedHeader(table, 'name', sku) };
}
