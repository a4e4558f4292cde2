import { array, constantFrom, record } from 'fast-check';

import { STANDARD_FILTERS } from '../../src/domain/filters';
import { COUNT_LIST_ORDERS } from '../../src/domain/itemList';
import { toUnitCost } from '../../src/domain/money';
import { toQuantity } from '../../src/domain/quantity';

export const ITEM_ORDERS = [...COUNT_LIST_ORDERS, 'severity', 'value'] as const;

// Few distinct values make ties in every sort key, and every severity, likely.
export const quantityArbitrary = constantFrom(...[0, 50, 90, 98, 100].map(toQuantity));

export const itemSeedsArbitrary = array(
  record({
    sku: constantFrom('A-1', 'A-10', 'A-2', 'b-1', ''),
    name: constantFrom('Crème', 'creme a-1', 'Oil 9', 'Oil 10'),
    locationName: constantFrom(null, 'Aisle 9', 'Aisle 9', 'aisle 9', 'Aisle 10'),
    expectedQty: quantityArbitrary,
    countedQty: quantityArbitrary.chain((quantity) => constantFrom(quantity, quantity, null)),
    unitCost: constantFrom(toUnitCost(1), toUnitCost(7)),
  }),
  { minLength: 10, maxLength: 30 },
);

export const listFiltersArbitrary = record({
  filter: constantFrom(...STANDARD_FILTERS, 'all', 'counted'),
  locationName: constantFrom(undefined, undefined, null, 'Aisle 9'),
  searchText: constantFrom(undefined, undefined, 'a-1', 'oil'),
});
