import type { Barcode } from '../../domain/barcode';
import type { Item } from '../../domain/item';
import type { ScanLocation, ScanMatch, ScanQuestion } from '../../domain/scan';
import type { SavedCount } from '../counting/writeCounts';

export type ScanAnswer =
  | { type: 'select'; match: ScanMatch }
  | { type: 'addToLocation'; match: ScanMatch; locationName: string | null }
  | { type: 'skip' };

export type OpenQuestion = ScanQuestion & { code: string; submitAnswer: (answer: ScanAnswer) => void };

/** The item in the compact form, with the last thing that happened to it. */
export interface ScannedItem {
  item: Item;
  status: 'counted' | 'duplicate' | 'undone';
  /** The item's consecutive counts, oldest first. Undo reverts the last one. */
  undoStack: SavedCount[];
}

export interface ScannerState {
  locationName: ScanLocation;
  /** The scans whose handling has not started. */
  queuedScanCount: number;
  question: OpenQuestion | null;
  /** Newest first. A code stays here until the user adds, links or dismisses it. */
  unmatchedBarcodes: Barcode[];
  scannedItem: ScannedItem | null;
}

export function createInitialState(locationName: ScanLocation): ScannerState {
  return { locationName, queuedScanCount: 0, question: null, unmatchedBarcodes: [], scannedItem: null };
}

export function getUndoStack({ scannedItem }: ScannerState, itemId: string): SavedCount[] {
  return scannedItem?.item.id === itemId ? scannedItem.undoStack : [];
}

export function listOtherUnmatched({ unmatchedBarcodes }: ScannerState, { productCode }: Barcode): Barcode[] {
  return unmatchedBarcodes.filter((barcode) => barcode.productCode !== productCode);
}
