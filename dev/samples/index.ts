import { MAX_QUANTITY, ONE_UNIT } from '../../src/domain/quantity';
import type { SessionSeed } from '../seedSession';
import { FEATURED_ITEMS, generateGroceryItems } from './groceryItems';

export const SAMPLE_NAMES = ['grocery', 'blind', 'review', 'archived', 'extremes', 'large'] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

const LONG_NAME = 'Stainless steel hexagon socket countersunk head screw, fully threaded, M8 × 120 mm';
const LONG_LOCATION_NAME = 'Central warehouse/Stock/Mezzanine/Rack 14/Shelf C';

function createGrocerySeed(name: string, itemCount: number, countedPercent: number): SessionSeed {
  return {
    name,
    items: [...FEATURED_ITEMS, ...generateGroceryItems(itemCount - FEATURED_ITEMS.length, countedPercent)],
  };
}

export const SAMPLE_FACTORIES: Record<SampleName, () => SessionSeed> = {
  grocery: () => createGrocerySeed('January stocktake', 1240, 68),
  blind: () => ({ ...createGrocerySeed('Audit count', 120, 40), countMode: 'blind' }),
  review: () => ({ ...createGrocerySeed('Back room', 120, 100), status: 'review' }),
  archived: () => ({ ...createGrocerySeed('December stocktake', 160, 100), status: 'archived' }),
  large: () => createGrocerySeed('Distribution centre', 50_000, 30),
  extremes: () => ({
    name: 'Annual wall-to-wall inventory of the central warehouse and all of its outbuildings',
    items: [
      { sku: 'DIN7991-A2-M8X120-FT-BULK-0001', expectedQty: ONE_UNIT, countedQty: MAX_QUANTITY - 1 },
      { sku: 'DIN7991-A2-M8X120-FT-BULK-0002', expectedQty: MAX_QUANTITY - 1, countedQty: 8_888_888_888 },
      { sku: 'DIN7991-A2-M8X120-FT-BULK-0003', expectedQty: MAX_QUANTITY - 1 },
    ].map((item) => ({ ...item, name: LONG_NAME, locationName: LONG_LOCATION_NAME, unit: 'kilograms' })),
  }),
};
