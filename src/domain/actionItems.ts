import type { Item } from './item';

/** The groups of the Dashboard's action list, in display order. Each is named after the filter that lists it whole. */
export const ACTION_GROUPS = ['critical', 'pending', 'oversized'] as const;

export type ActionGroup = (typeof ACTION_GROUPS)[number];

export const MAX_ITEMS_PER_ACTION_GROUP = 3;

/** The first items of each group. */
export type ActionItems = Record<ActionGroup, Item[]>;
