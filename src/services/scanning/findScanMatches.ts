import type { SqlReader } from '../../database/database';
import { listBarcodeMatches, listProductItems, listSkuMatches } from '../../database/scanMatches';
import type { Barcode } from '../../domain/barcode';
import { listGtinForms } from '../../domain/gtin';
import { listDistinctProducts, type ScanMatch } from '../../domain/scan';

/**
 * Returns the items that `barcode` can mean, in file order.
 * A code identifies a product, so it also matches that product's items in the locations that do not store the code.
 */
export async function findScanMatches(reader: SqlReader, sessionId: string, barcode: Barcode): Promise<ScanMatch[]> {
  const directMatches = await findDirectMatches(reader, sessionId, barcode);
  const matchesByItemId = new Map(directMatches.map((match) => [match.item.id, match]));
  for (const { item: matchedItem, packQty } of listDistinctProducts(directMatches)) {
    for (const item of await listProductItems(reader, matchedItem)) {
      if (!matchesByItemId.has(item.id)) matchesByItemId.set(item.id, { item, packQty });
    }
  }
  return [...matchesByItemId.values()].sort((first, second) => first.item.position - second.item.position);
}

async function findDirectMatches(reader: SqlReader, sessionId: string, { text, gtins }: Barcode): Promise<ScanMatch[]> {
  const gtinForms = gtins.flatMap(listGtinForms);
  const lookupsByPriority = [
    () => listBarcodeMatches(reader, sessionId, [text]),
    () => listSkuMatches(reader, sessionId, [text]),
    () => listBarcodeMatches(reader, sessionId, gtinForms),
    () => listSkuMatches(reader, sessionId, gtinForms),
  ];
  for (const listMatches of lookupsByPriority) {
    const matches = await listMatches();
    if (matches.length > 0) return matches;
  }
  return [];
}
