import { E_CANCELED, Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { parseScannedCode, type Barcode } from '../../domain/barcode';
import type { Quantity } from '../../domain/quantity';
import type { ScanLocation } from '../../domain/scan';
import { createVisibilityTracker } from '../../domain/visibilityTracker';
import type { ServiceContext } from '../context';
import { saveCountedQuantity } from '../counting/saveCountedQuantity';
import type { SavedCount } from '../counting/writeCounts';
import type { ScanResult } from './countScan';
import { handleScan, openFullForm, showItem, type ScanCallbacks, type ScanScope } from './handleScan';
import { createInitialState, getUndoStack, listOtherUnmatched, type ScannerState } from './scannerState';

export interface ScanControllerOptions extends ScanCallbacks {
  sessionId: string;
  initialLocationName: ScanLocation;
  /** `barcode` is set when the operation that failed was a scan. */
  onError: (error: unknown, barcode?: Barcode) => void;
}

/** The methods that return a promise run one at a time, in call order, and report a failure to `onError`. */
export interface ScanController {
  store: StoreApi<ScannerState>;
  /** Handles a code from a handheld scanner or the keyboard. Every call is a scan. */
  submitCode: (code: string) => Promise<void>;
  /** Handles a code from a camera frame. It is a scan only if the code has just come into view. */
  reportCameraCode: (code: string) => Promise<void>;
  adjustCount: (itemId: string, quantity: Quantity) => Promise<void>;
  editCount: (itemId: string) => Promise<void>;
  undoCount: (savedCount: SavedCount) => Promise<void>;
  /** Later scans wait until `navigate` resolves. A second call before then, as from a double tap, is ignored. */
  enqueueNavigation: (navigate: () => Promise<void> | void) => Promise<void>;
  setCameraRunning: (isRunning: boolean) => void;
  selectLocation: (locationName: ScanLocation) => void;
  dismissUnmatched: (barcode: Barcode) => void;
  /** Discards the open question and the queued scans, and returns their number. */
  discardScans: () => number;
}

export function createScanController(context: ServiceContext, options: ScanControllerOptions): ScanController {
  const store = createStore(() => createInitialState(options.initialLocationName));
  const scope: ScanScope = { ...options, context, store };
  const mutex = new Mutex();
  const visibilityTracker = createVisibilityTracker(context.clock.getTime);
  const resultsByCameraCode = new Map<string, ScanResult>();
  let isNavigationPending = false;

  async function enqueueTask(task: () => Promise<void> | void, barcode?: Barcode): Promise<void> {
    try {
      await mutex.runExclusive(task);
    } catch (error) {
      if (error !== E_CANCELED) options.onError(error, barcode);
    }
  }

  async function enqueueNavigation(navigate: () => Promise<void> | void): Promise<void> {
    if (isNavigationPending) return;
    isNavigationPending = true;
    await enqueueTask(navigate);
    isNavigationPending = false;
  }

  async function enqueueScan(code: string, handleBarcode: (barcode: Barcode) => Promise<unknown>): Promise<void> {
    const barcode = parseScannedCode(code);
    if (barcode.text === '') return;
    store.setState((state) => ({ queuedScanCount: state.queuedScanCount + 1 }));
    await enqueueTask(async () => {
      store.setState((state) => ({ queuedScanCount: state.queuedScanCount - 1 }));
      await handleBarcode(barcode);
    }, barcode);
  }

  async function reportCameraCode(code: string): Promise<void> {
    const codesInView = visibilityTracker.listVisibleCodes();
    if (!visibilityTracker.reportCode(code)) return;
    await enqueueScan(code, async (barcode) => {
      resultsByCameraCode.delete(code);
      const resultsInView = codesInView.flatMap((codeInView) => resultsByCameraCode.get(codeInView) ?? []);
      const result = await handleScan(scope, barcode, resultsInView);
      if (result) resultsByCameraCode.set(code, result);
    });
  }

  async function adjustCount(itemId: string, quantity: Quantity): Promise<void> {
    const savedCount = await saveCountedQuantity(context, {
      itemId,
      operation: { type: 'add', quantity },
      method: 'manual',
    });
    const undoStack = [...getUndoStack(store.getState(), itemId), savedCount];
    showItem(scope, { item: savedCount.item, status: 'counted', undoStack });
  }

  async function undoCount(savedCount: SavedCount): Promise<void> {
    const { item } = await saveCountedQuantity(context, {
      itemId: savedCount.item.id,
      operation: { type: 'undo', savedCount },
      method: 'manual',
    });
    const undoStack = getUndoStack(store.getState(), item.id).filter((count) => count !== savedCount);
    showItem(scope, { item, status: 'undone', undoStack });
  }

  return {
    store,
    enqueueNavigation,
    reportCameraCode,
    submitCode: (code) => enqueueScan(code, (barcode) => handleScan(scope, barcode, [])),
    adjustCount: (itemId, quantity) => enqueueTask(() => adjustCount(itemId, quantity)),
    editCount: (itemId) => enqueueNavigation(() => openFullForm(scope, itemId)),
    undoCount: (savedCount) => enqueueTask(() => undoCount(savedCount)),
    setCameraRunning: visibilityTracker.setRunning,
    selectLocation: (locationName) => store.setState({ locationName }),
    dismissUnmatched: (barcode) =>
      store.setState((state) => ({ unmatchedBarcodes: listOtherUnmatched(state, barcode) })),
    discardScans() {
      const { question, queuedScanCount } = store.getState();
      mutex.cancel();
      store.setState({ queuedScanCount: 0 });
      question?.submitAnswer({ type: 'skip' });
      return queuedScanCount + (question ? 1 : 0);
    },
  };
}
