import type { StoreApi } from 'zustand';

import type { Barcode } from '../../domain/barcode';
import type { Item } from '../../domain/item';
import { resolveMatches, type ScanMatch, type ScanOutcome, type ScanQuestion } from '../../domain/scan';
import { hasMovementOffset } from '../../domain/syncState';
import type { ServiceContext } from '../context';
import { addToLocation } from './addToLocation';
import { countScan, type ScanResult } from './countScan';
import { findScanMatches } from './findScanMatches';
import { getUndoStack, listOtherUnmatched, type ScanAnswer, type ScannedItem, type ScannerState } from './scannerState';

export interface ScanCallbacks {
  isRapidMode: () => boolean;
  /** Resolves when the user has returned from the full form. */
  openItem: (itemId: string) => Promise<void>;
  onOutcome: (outcome: ScanOutcome) => void;
  onItemSaved: (item: Item) => void;
  onItemAdded: () => void;
}

export interface ScanScope extends ScanCallbacks {
  context: ServiceContext;
  sessionId: string;
  store: StoreApi<ScannerState>;
}

/**
 * Handles one scan from any source, including the user's answer to a question about it.
 * `resultsInView` holds the results of the other codes in the camera's view. Returns `null` if no item was selected.
 */
export async function handleScan(
  scope: ScanScope,
  barcode: Barcode,
  resultsInView: readonly ScanResult[],
): Promise<ScanResult | null> {
  const match = await selectMatch(scope, barcode, resultsInView);
  if (!match) return null;
  const itemResultsInView = resultsInView.filter(({ item }) => item.id === match.item.id);

  // With a movement offset, only the full form can ask whether the change is a correction or a recount.
  if (!scope.isRapidMode() || hasMovementOffset(match.item)) {
    if (itemResultsInView.length === 0) {
      scope.onOutcome(scope.isRapidMode() ? 'failure' : 'success');
      await openFullForm(scope, match.item.id);
    }
    return { status: 'unchanged', item: match.item };
  }

  const result = await countScan(scope.context, { barcode, match, resultsInView: itemResultsInView });
  const { status, item, savedCount } = result;
  if (status !== 'unchanged') {
    const undoStack = savedCount ? [...getUndoStack(scope.store.getState(), item.id), savedCount] : [];
    showItem(scope, { item, status, undoStack });
    scope.onOutcome(status === 'counted' ? 'success' : 'duplicate');
  }
  return result;
}

export function showItem({ store, onItemSaved }: ScanScope, scannedItem: ScannedItem): void {
  onItemSaved(scannedItem.item);
  store.setState({ scannedItem });
}

/** Closes the compact form, whose quantity and undo stack the full form would make outdated. */
export function openFullForm({ store, openItem }: ScanScope, itemId: string): Promise<void> {
  store.setState({ scannedItem: null });
  return openItem(itemId);
}

async function selectMatch(
  scope: ScanScope,
  barcode: Barcode,
  resultsInView: readonly ScanResult[],
): Promise<ScanMatch | null> {
  const { context, sessionId, store } = scope;
  const matches = await findScanMatches(context.database, sessionId, barcode);
  const resolution = resolveMatches(matches, store.getState().locationName);
  if (resolution.type === 'match') return resolution.match;
  if (resolution.type === 'noMatch') {
    store.setState((state) => ({ unmatchedBarcodes: [barcode, ...listOtherUnmatched(state, barcode)] }));
    scope.onOutcome('failure');
    return null;
  }

  // The user has already answered for a pack whose other code is still in view.
  const answeredMatch = matches.find((match) => resultsInView.some(({ item }) => item.id === match.item.id));
  return answeredMatch ?? askQuestion(scope, barcode, resolution);
}

async function askQuestion(scope: ScanScope, barcode: Barcode, question: ScanQuestion): Promise<ScanMatch | null> {
  scope.onOutcome('failure');
  const answer = await new Promise<ScanAnswer>((submitAnswer) =>
    scope.store.setState({ question: { ...question, code: barcode.productCode, submitAnswer } }),
  );
  scope.store.setState({ question: null });

  switch (answer.type) {
    case 'skip':
      return null;
    case 'select':
      return answer.match;
    case 'addToLocation': {
      const item = await addToLocation(scope.context, answer.match.item, answer.locationName);
      scope.onItemAdded();
      return { ...answer.match, item };
    }
  }
}
