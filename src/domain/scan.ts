import type { Item } from './item';
import type { ItemListQuery } from './itemList';
import type { Quantity } from './quantity';

/** Selects the haptic, sound and frame colour. `failure` means that the scan has not been counted and needs the user. */
export type ScanOutcome = 'success' | 'duplicate' | 'failure';

/** `undefined` selects every location, and `null` the items without one. */
export type ScanLocation = ItemListQuery['locationName'];

export interface ScanMatch {
  item: Item;
  /** The quantity that one scan adds. */
  packQty: Quantity;
}

/** A linked barcode with its item. */
export interface BarcodeLink extends ScanMatch {
  barcode: string;
}

/** The items between which the user must choose. */
export type ScanQuestion =
  | { type: 'ambiguous'; matches: ScanMatch[] }
  | { type: 'otherLocation'; matches: ScanMatch[]; locationName: string | null };

type ScanResolution = { type: 'noMatch' } | { type: 'match'; match: ScanMatch } | ScanQuestion;

/** Returns a `match` only if exactly one of `matches` is in `locationName`. */
export function resolveMatches(matches: ScanMatch[], locationName: ScanLocation): ScanResolution {
  if (matches.length === 0) return { type: 'noMatch' };
  if (locationName === undefined) return selectOnlyMatch(matches);

  const localMatches = matches.filter(({ item }) => item.locationName === locationName);
  return localMatches.length > 0 ? selectOnlyMatch(localMatches) : { type: 'otherLocation', matches, locationName };
}

function selectOnlyMatch(matches: ScanMatch[]): ScanResolution {
  const [match] = matches;
  return match && matches.length === 1 ? { type: 'match', match } : { type: 'ambiguous', matches };
}

/** ERP products can share a SKU or have none, so their product id decides. */
export function isSameProduct(first: Item, second: Item): boolean {
  if (first.erpProductId !== null && second.erpProductId !== null) return first.erpProductId === second.erpProductId;
  return first.sku.toLowerCase() === second.sku.toLowerCase();
}

/** Returns the first match of each distinct product. */
export function listDistinctProducts(matches: readonly ScanMatch[]): ScanMatch[] {
  return matches.filter((match) => match === matches.find(({ item }) => isSameProduct(item, match.item)));
}
