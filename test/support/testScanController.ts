import type { ItemSeed } from '../../dev/seedSession';
import { getItemPage } from '../../src/database/itemPages';
import { toUnits } from '../../src/domain/quantity';
import { createScanController, type ScanControllerOptions } from '../../src/services/scanning/scanController';
import type { OpenQuestion } from '../../src/services/scanning/scannerState';
import { createTestSession } from './testSession';

export const EAN_13 = '9506000134352';

/** The GS1 DataMatrix content of one pack of the product `EAN_13`. */
export function buildSerialCode(serialNumber: string) {
  return `010${EAN_13}21${serialNumber}`;
}

/** A controller in rapid mode with a running camera. */
export async function createTestScanController(
  items: Partial<ItemSeed>[],
  options: Partial<ScanControllerOptions> = {},
) {
  const testSession = await createTestSession(items);
  const { context, database, sessionId } = testSession;
  const callbacks = {
    onOutcome: jest.fn(),
    onError: jest.fn(),
    onItemSaved: jest.fn(),
    onItemAdded: jest.fn(),
    openItem: jest.fn(),
  };
  const controller = createScanController(context, {
    sessionId,
    initialLocationName: undefined,
    isRapidMode: () => true,
    ...callbacks,
    ...options,
  });
  controller.setCameraRunning(true);

  async function listCountedUnits() {
    const page = await getItemPage(database, { sessionId, filter: 'all', order: 'file' });
    return page.items.map(({ countedQty }) => (countedQty === null ? null : toUnits(countedQty)));
  }

  function waitForQuestion() {
    return new Promise<OpenQuestion>((resolve) =>
      controller.store.subscribe(({ question }) => question && resolve(question)),
    );
  }

  async function undoLastCount() {
    const savedCount = controller.store.getState().scannedItem?.undoStack.at(-1);
    if (!savedCount) throw new Error('Cannot undo: undoStack is empty');
    await controller.undoCount(savedCount);
  }

  return { ...testSession, ...callbacks, controller, listCountedUnits, waitForQuestion, undoLastCount };
}
