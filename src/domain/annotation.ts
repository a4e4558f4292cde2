import { matchesFilter } from './filters';
import type { Item } from './item';
import type { ItemQuantities } from './variance';

export const ANNOTATION_FIELDS = ['note', 'varianceReason'] as const;

/** What the counter says about an item, apart from its quantity. */
export type ItemAnnotation = Pick<Item, (typeof ANNOTATION_FIELDS)[number]>;

/** A reason explains a variance, so a matching or pending item has none. */
export function getAnnotation(item: ItemAnnotation & ItemQuantities): ItemAnnotation {
  return { note: item.note, varianceReason: matchesFilter(item, 'variance') ? item.varianceReason : null };
}

export function isSameAnnotation(first: ItemAnnotation, second: ItemAnnotation): boolean {
  return ANNOTATION_FIELDS.every((field) => first[field] === second[field]);
}
