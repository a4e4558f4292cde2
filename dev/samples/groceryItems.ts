import { toUnitCost } from '../../src/domain/money';
import { toQuantity } from '../../src/domain/quantity';
import { splitWords } from '../../src/domain/text';
import type { ItemSeed } from '../seedSession';
import { createSeededRandom, type SeededRandom } from './random';

const BRANDS = splitWords('Alba Bellamy Corsa Delmar Estrella Fiorino Granero Harlow Ibiza Juniper Kestrel Lombardi');
const STYLES = splitWords('organic smoked roasted classic wholegrain spicy sweet salted dried pickled');
const PRODUCTS = splitWords(`
  almonds anchovies artichokes capers chickpeas crackers espresso figs gnocchi honey
  lentils mustard olives paprika peppers pesto polenta sardines tagliatelle walnuts`);
const PACK_SIZES = ['100 g', '190 g', '250 g', '400 g', '500 g', '1 kg'];
const AISLE_COUNT = 12;

type FeaturedRow = [
  sku: string,
  name: string,
  barcode: string,
  aisle: number,
  expected: number,
  counted: number | null,
  cost: number,
];

const FEATURED_ROWS: readonly FeaturedRow[] = [
  ['OL-1002', 'Olive oil, extra virgin 1 L', '2000000000015', 3, 50, 38, 8.4],
  ['PA-0417', 'Penne rigate 500 g', '2000000000022', 3, 144, 144, 0.79],
  ['TO-2210', 'Chopped tomatoes 400 g', '2000000000039', 3, 240, 236, 0.55],
  ['RI-0088', 'Arborio rice 1 kg', '2000000000046', 3, 30, 33, 2.6],
  ['VI-0301', 'Balsamic vinegar 250 ml', '2000000000053', 4, 18, null, 4.15],
  ['SA-0012', 'Sea salt flakes 250 g', '2000000000060', 4, 42, null, 1.9],
  ['SF-0001', 'Saffron threads 1 g', '2000000000077', 4, 0, 3, 6.5],
];

export const FEATURED_ITEMS: readonly ItemSeed[] = FEATURED_ROWS.map(
  ([sku, name, barcode, aisle, expected, counted, cost]) => ({
    sku,
    name,
    barcode,
    locationName: `Aisle ${aisle}`,
    expectedQty: toQuantity(expected),
    countedQty: counted === null ? null : toQuantity(counted),
    unitCost: toUnitCost(cost),
  }),
);

/** About seven of eight counts match, and small variances are more frequent than large ones. */
function generateCountedUnits(random: SeededRandom, expectedUnits: number): number {
  if (random.getInteger(1, 8) > 1) return expectedUnits;
  const variancePercent = random.pickElement([-30, -15, -8, -4, -3, -2, -1, 2, 3, 10]);
  return Math.round(expectedUnits * (1 + variancePercent / 100));
}

export function generateGroceryItems(itemCount: number, countedPercent: number, seed = 1): ItemSeed[] {
  const random = createSeededRandom(seed);
  return Array.from({ length: itemCount }, (_element, index): ItemSeed => {
    const product = random.pickElement(PRODUCTS);
    const expectedUnits = random.getInteger(12, 240);
    const isCounted = random.getInteger(1, 100) <= countedPercent;
    return {
      sku: `${product.slice(0, 2).toUpperCase()}-${10_000 + index}`,
      name: `${random.pickElement(BRANDS)} ${random.pickElement(STYLES)} ${product} ${random.pickElement(PACK_SIZES)}`,
      barcode: String(2_100_000_000 + index),
      unit: random.pickElement(['packs', 'jars', 'tins']),
      locationName: `Aisle ${1 + Math.floor((index * AISLE_COUNT) / itemCount)}`,
      expectedQty: toQuantity(expectedUnits),
      countedQty: isCounted ? toQuantity(generateCountedUnits(random, expectedUnits)) : null,
      unitCost: toUnitCost(random.getInteger(40, 1200) / 100),
    };
  });
}
