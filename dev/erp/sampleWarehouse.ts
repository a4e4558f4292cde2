import { UNIT_COST_SCALE } from '../../src/domain/money';
import { toUnits } from '../../src/domain/quantity';
import { insertQuant, type FakeLocation, type FakeProduct, type OdooState } from '../../test/fakeOdoo/state';
import { FEATURED_ITEMS, generateGroceryItems } from '../samples/groceryItems';
import { createEmptyState, DOZEN_UNIT_ID, STOCK_LOCATION_ID } from './exampleServer';

const INITIAL_MAJOR_VERSION = 19;
const GENERATED_PRODUCT_COUNT = 150;

const OTHER_LOCATIONS: readonly Omit<FakeLocation, 'companyId'>[] = [
  { id: 9, name: 'WH/Stock/Aisle 1', parentPath: '7/8/9/' },
  { id: 10, name: 'WH/Stock/Aisle 1/Shelf A', parentPath: '7/8/9/10/' },
  { id: 11, name: 'WH/Stock/Aisle 1/Shelf B', parentPath: '7/8/9/11/' },
  { id: 12, name: 'WH/Stock/Aisle 2', parentPath: '7/8/12/' },
  { id: 13, name: 'WH/Stock/Cold room', parentPath: '7/8/13/' },
  { id: 21, name: 'SHOP/Stock', parentPath: '20/21/' },
  { id: 22, name: 'SHOP/Stock/Back room', parentPath: '20/21/22/' },
];

/** The first products are FEATURED_ITEMS, with ids from 1. The last ones are the special cases of an import. */
export function createSampleState(): OdooState {
  const state = createEmptyState(INITIAL_MAJOR_VERSION);
  state.locations.push(...OTHER_LOCATIONS.map((location) => ({ ...location, companyId: 1 })));

  function addProduct(product: Omit<FakeProduct, 'id'>): { productId: number; locationId: number } {
    const productId = state.products.length + 1;
    state.products.push({ ...product, id: productId });
    return { productId, locationId: STOCK_LOCATION_ID };
  }

  for (const [index, item] of [...FEATURED_ITEMS, ...generateGroceryItems(GENERATED_PRODUCT_COUNT, 0)].entries()) {
    const { name, sku, barcode, unitCost, expectedQty } = item;
    const stock = addProduct({ name, sku, barcode: barcode ?? undefined, cost: (unitCost ?? 0) / UNIT_COST_SCALE });
    insertQuant(state, stock, toUnits(expectedQty));
    const otherLocation = OTHER_LOCATIONS[index % OTHER_LOCATIONS.length];
    if (otherLocation) insertQuant(state, { ...stock, locationId: otherLocation.id }, 12);
  }
  state.packagings.push({ id: 1, productId: 1, barcode: '2000000000916', unitId: DOZEN_UNIT_ID });

  const trackedStock = addProduct({ name: 'Parmesan wedge 200 g', sku: 'CH-0931', tracking: 'lot', cost: 3.9 });
  insertQuant(state, { ...trackedStock, lotId: 1 }, 6);
  insertQuant(state, { ...trackedStock, lotId: 2 }, 4);
  const packagedStock = addProduct({ name: 'Sparkling water 750 ml', sku: 'WA-0750', cost: 0.45 });
  insertQuant(state, packagedStock, 2);
  insertQuant(state, { ...packagedStock, packageId: 1 }, 12);
  insertQuant(state, addProduct({ name: 'Gift box, large' }), -3);
  return state;
}
