import type { Contribution } from './contribution';
import type { Item } from './item';
import { MAX_QUANTITY, type Quantity } from './quantity';
import type { Timestamp } from './time';

export const COMBINE_CHOICES = ['mine', 'theirs', 'both'] as const;

export type CombineChoice = (typeof COMBINE_CHOICES)[number];

type Count = Pick<Item, 'countedQty' | 'countedAt'>;

/** One item as this phone and another phone's file have it. */
export interface CountPair {
  item: Count;
  incomingItem: Count;
  /** The item's stored contributions from all sources. */
  contributions: readonly Contribution[];
  sourceSessionId: string;
  exportedAt: Timestamp;
}

/** `skip` stores nothing, and `ask` puts the item on the review list. */
export type CombineAction = CombineChoice | 'skip' | 'ask';

export function getCombineAction(pair: CountPair): CombineAction {
  const { item, incomingItem } = pair;
  const previous = findPreviousContribution(pair);
  const isPreviousIncluded = item.countedQty !== null && previous?.includedInQty === item.countedQty;

  if (incomingItem.countedQty === null) return isPreviousIncluded ? 'both' : 'skip';
  if (previous?.reportedQty === incomingItem.countedQty) {
    return item.countedQty === null && pair.exportedAt > previous.exportedAt ? 'theirs' : 'skip';
  }
  if (item.countedQty === null) return 'theirs';
  if (isPreviousIncluded) return 'both';
  // The same quantity at the same instant is one count that reached both phones through a backup.
  const isSameCount = item.countedQty === incomingItem.countedQty && item.countedAt === incomingItem.countedAt;
  return isSameCount ? 'mine' : 'ask';
}

/** The part of the item's count that came from an earlier file of the same source. */
export function getPreviouslyIncludedQty(pair: CountPair): Quantity {
  const previous = findPreviousContribution(pair);
  if (!previous || previous.includedInQty === null) return 0;
  return Math.min(previous.reportedQty ?? 0, pair.item.countedQty ?? 0);
}

export function getCombinedQty(pair: CountPair, choice: CombineChoice): Quantity | null {
  const { item, incomingItem } = pair;
  if (choice === 'mine') return item.countedQty;
  if (choice === 'theirs') return incomingItem.countedQty;

  const otherQty = (item.countedQty ?? 0) - getPreviouslyIncludedQty(pair);
  if (incomingItem.countedQty === null) return otherQty === 0 ? null : otherQty;
  return otherQty + incomingItem.countedQty;
}

/** A sum above the largest count cannot be chosen. */
export function isChoiceAvailable(pair: CountPair, choice: CombineChoice): boolean {
  return (getCombinedQty(pair, choice) ?? 0) <= MAX_QUANTITY;
}

/** Returns the item's contributions from all sources after `choice`. */
export function getCombinedContributions(pair: CountPair, choice: CombineChoice): Contribution[] {
  const { item, incomingItem, sourceSessionId, exportedAt } = pair;
  const combinedQty = getCombinedQty(pair, choice);
  const otherContributions = pair.contributions
    .filter((contribution) => contribution.sourceSessionId !== sourceSessionId)
    .map((contribution) => {
      if (choice === 'theirs') return { ...contribution, includedInQty: null };
      const isIncluded = contribution.includedInQty === item.countedQty;
      return isIncluded ? { ...contribution, includedInQty: combinedQty } : contribution;
    });
  const includedInQty = choice === 'mine' ? null : combinedQty;
  return [...otherContributions, { sourceSessionId, exportedAt, reportedQty: incomingItem.countedQty, includedInQty }];
}

function findPreviousContribution({ contributions, sourceSessionId }: CountPair): Contribution | undefined {
  return contributions.find((contribution) => contribution.sourceSessionId === sourceSessionId);
}
