import { getStockKey, type Quant } from '../domain/erpStock';
import { toQuantity } from '../domain/quantity';
import type { OdooClient } from './odooClient';
import { searchRecords, type DomainCondition } from './records';
import { readArray, readBoolean, readNumber, readOptionalId, readRecord, readReference } from './responseValues';

const QUANT_FIELDS = [
  'product_id',
  'location_id',
  'quantity',
  'lot_id',
  'package_id',
  'owner_id',
  'inventory_quantity',
  'inventory_quantity_set',
];

interface QuantQuery {
  locationIds: number[];
  /** Omitted, it selects every product. */
  productIds?: number[];
  onPage?: () => void;
}

export function fetchQuants(client: OdooClient, { locationIds, productIds, onPage }: QuantQuery): Promise<Quant[]> {
  const domain: DomainCondition[] = [['location_id', 'in', locationIds]];
  if (productIds) domain.push(['product_id', 'in', productIds]);
  return searchRecords(client, {
    model: 'stock.quant',
    domain,
    fields: QUANT_FIELDS,
    parseRecord: (record) => ({
      id: readNumber(record.id),
      erpProductId: readReference(record.product_id).id,
      erpLocationId: readReference(record.location_id).id,
      units: readNumber(record.quantity),
      lotId: readOptionalId(record.lot_id),
      packageId: readOptionalId(record.package_id),
      ownerId: readOptionalId(record.owner_id),
      draftQty: readBoolean(record.inventory_quantity_set) ? toQuantity(readNumber(record.inventory_quantity)) : null,
    }),
    onPage,
  });
}

/** Returns 0 if there is no stock move. Every move that is created later has a higher id. */
export async function fetchLastMoveId({ callMethod }: OdooClient): Promise<number> {
  const keywordArguments = { domain: [], fields: ['id'], order: 'id desc', limit: 1 };
  const [move] = readArray(await callMethod({ model: 'stock.move', method: 'search_read', keywordArguments }));
  return move === undefined ? 0 : readNumber(readRecord(move).id);
}

/** Returns the stock keys at both ends of each adjustment that matches `filter`. */
export async function fetchAdjustedStockKeys(
  client: OdooClient,
  productIds: number[],
  filter: { idempotencyKey: string } | { afterMoveId: number },
): Promise<Set<string>> {
  const stockKeys = await searchRecords(client, {
    model: 'stock.move',
    domain: [
      ['is_inventory', '=', true],
      ['state', '=', 'done'],
      ['product_id', 'in', productIds],
      // Versions 17 and 18 can append the user's name to the reference.
      'idempotencyKey' in filter ? ['reference', 'like', filter.idempotencyKey] : ['id', '>', filter.afterMoveId],
    ],
    fields: ['product_id', 'location_id', 'location_dest_id'],
    parseRecord: (move) =>
      [move.location_id, move.location_dest_id].map((location) =>
        getStockKey({ erpProductId: readReference(move.product_id).id, erpLocationId: readReference(location).id }),
      ),
  });
  return new Set(stockKeys.flat());
}
