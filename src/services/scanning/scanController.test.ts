import fc from 'fast-check';

import { buildSerialCode, createTestScanController, EAN_13 } from '../../../test/support/testScanController';
import { getStoredItem } from '../../../test/support/testSession';
import { updateItems } from '../../database/items';
import { MAX_QUANTITY, toQuantity } from '../../domain/quantity';
import { SCAN_ABSENCE_TIMEOUT_MS } from '../../domain/visibilityTracker';

const SHARED_BARCODE_ITEMS = [{ barcode: 'SHARED' }, { barcode: 'SHARED' }, { sku: 'BX-100' }];

describe('camera codes', () => {
  it.each([
    [SCAN_ABSENCE_TIMEOUT_MS - 1, 1],
    [SCAN_ABSENCE_TIMEOUT_MS, 2],
  ])('counts a code that returns after %i ms as %i', async (absenceMs, expectedUnits) => {
    const { controller, context, listCountedUnits } = await createTestScanController([{}]);

    await controller.reportCameraCode('SKU-1');
    context.clock.advanceTime(absenceMs);
    await controller.reportCameraCode('SKU-1');

    expect(await listCountedUnits()).toEqual([expectedUnits]);
  });

  it('does not treat paused time as absence', async () => {
    const { controller, context, listCountedUnits } = await createTestScanController([{}]);
    await controller.reportCameraCode('SKU-1');

    controller.setCameraRunning(false);
    context.clock.advanceTime(60_000);
    controller.setCameraRunning(true);
    await controller.reportCameraCode('SKU-1');

    expect(await listCountedUnits()).toEqual([1]);
  });

  it('counts each of two alternating codes once', async () => {
    const { controller, context, listCountedUnits } = await createTestScanController([{}, {}]);

    for (let frameIndex = 0; frameIndex < 40; frameIndex++) {
      await controller.reportCameraCode(frameIndex % 2 === 0 ? 'SKU-1' : 'SKU-2');
      context.clock.advanceTime(100);
    }

    expect(await listCountedUnits()).toEqual([1, 1]);
  });

  it('counts two codes of one item in view once', async () => {
    const { controller, listCountedUnits } = await createTestScanController([{ barcode: EAN_13 }]);

    await Promise.all([EAN_13, 'SKU-1'].map(controller.reportCameraCode));

    expect(await listCountedUnits()).toEqual([1]);
  });

  it('opens the full form once for two codes of one item in view', async () => {
    const { controller, openItem } = await createTestScanController([{ barcode: EAN_13 }], {
      isRapidMode: () => false,
    });

    await Promise.all([EAN_13, 'SKU-1'].map(controller.reportCameraCode));

    expect(openItem).toHaveBeenCalledTimes(1);
  });
});

describe('the scan queue', () => {
  it('reports outcomes in scan order', async () => {
    const { controller, onOutcome } = await createTestScanController([{ barcode: EAN_13 }]);

    await Promise.all([buildSerialCode('A'), 'UNKNOWN', buildSerialCode('A'), EAN_13].map(controller.submitCode));

    expect(onOutcome.mock.calls.flat()).toEqual(['success', 'failure', 'duplicate', 'success']);
  });

  it('continues after a scan that cannot be saved', async () => {
    const { controller, onError, listCountedUnits } = await createTestScanController([
      { countedQty: MAX_QUANTITY },
      {},
    ]);

    await Promise.all(['SKU-1', 'SKU-2'].map(controller.submitCode));

    expect(onError.mock.calls).toMatchObject([[{ code: 'quantity_out_of_range' }, { text: 'SKU-1' }]]);
    expect(await listCountedUnits()).toEqual([9_999_999, 1]);
  });

  it('keeps every unmatched code while later scans count', async () => {
    const { controller } = await createTestScanController([{}]);

    await Promise.all(['FIRST', 'SECOND', 'SKU-1'].map(controller.submitCode));

    expect(controller.store.getState().unmatchedBarcodes).toMatchObject([{ text: 'SECOND' }, { text: 'FIRST' }]);
  });

  it('counts the scans that arrived during a skipped question', async () => {
    const { controller, waitForQuestion, listCountedUnits } = await createTestScanController(SHARED_BARCODE_ITEMS);
    const scans = ['SHARED', 'BX-100', 'BX-100'].map(controller.submitCode);

    (await waitForQuestion()).submitAnswer({ type: 'skip' });
    await Promise.all(scans);

    expect(await listCountedUnits()).toEqual([null, null, 2]);
  });

  it('returns the number of scans that it discards', async () => {
    const { controller, waitForQuestion } = await createTestScanController(SHARED_BARCODE_ITEMS);
    const scans = ['SHARED', 'BX-100', 'BX-100'].map(controller.submitCode);
    await waitForQuestion();

    expect(controller.discardScans()).toBe(3);
    await Promise.all(scans);
  });

  it('handles any mutation of a barcode without an error', async () => {
    const { controller, onError, onOutcome } = await createTestScanController([{ barcode: EAN_13 }]);
    const codes = fc.constantFrom(
      EAN_13,
      '04252614',
      `]d2010${EAN_13}1728013110LOT7\u001d21AB12`,
      `(01)0${EAN_13}(3103)001250(21)AB12`,
      `https://id.example.com/01/0${EAN_13}/21/AB%2F12?17=280131`,
    );
    const insertions = fc.oneof(
      fc.constantFrom(...'0129%()/\'"\\\u0000\u001d\ud800'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    await fc.assert(
      fc.asyncProperty(
        codes,
        fc.array(fc.tuple(fc.nat(60), fc.nat(4), insertions), { maxLength: 3 }),
        async (code, edits) => {
          const characters = [...code];
          for (const [index, deleteCount, insertion] of edits) characters.splice(index, deleteCount, insertion);
          await controller.submitCode(characters.join(''));
          expect(onError).not.toHaveBeenCalled();
        },
      ),
      { numRuns: 500 },
    );
    expect(new Set(onOutcome.mock.calls.flat())).toEqual(new Set(['success', 'duplicate', 'failure']));
  });
});

describe('an item that already has a count', () => {
  it('starts from zero when it is marked for recount', async () => {
    const { controller, database, listCountedUnits } = await createTestScanController([{ countedQty: toQuantity(38) }]);
    const item = await getStoredItem({ database }, 'SKU-1');
    await database.runTransaction((transaction) =>
      updateItems(transaction, [{ ...item, recountRequestedAt: 1 }], ['recountRequestedAt']),
    );

    await Promise.all(['SKU-1', 'SKU-1'].map(controller.submitCode));

    expect(await listCountedUnits()).toEqual([2]);
  });

  it('opens in the full form when it has a movement offset', async () => {
    const { controller, openItem, listCountedUnits } = await createTestScanController([
      { countedQty: toQuantity(38), movementOffsetQty: toQuantity(-2) },
    ]);

    await controller.submitCode('SKU-1');

    expect(openItem).toHaveBeenCalledTimes(1);
    expect(await listCountedUnits()).toEqual([38]);
  });
});
