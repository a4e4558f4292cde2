import { buildSerialCode, createTestScanController, EAN_13 } from '../../../test/support/testScanController';
import { getStoredItem } from '../../../test/support/testSession';
import { saveCountedQuantity } from '../counting/saveCountedQuantity';

const FIRST_PACK = buildSerialCode('A1');
const SECOND_PACK = buildSerialCode('A2');
const ITEMS = [{ barcode: EAN_13 }];

describe('a serialized pack', () => {
  it('counts once', async () => {
    const { controller, listCountedUnits } = await createTestScanController(ITEMS);

    await Promise.all([FIRST_PACK, SECOND_PACK, FIRST_PACK].map(controller.submitCode));

    expect(await listCountedUnits()).toEqual([2]);
  });

  it('counts once across locations', async () => {
    const items = ['Shop', 'Store room'].map((locationName) => ({ sku: 'BX-100', barcode: EAN_13, locationName }));
    const { controller, listCountedUnits } = await createTestScanController(items, { initialLocationName: 'Shop' });
    await controller.submitCode(FIRST_PACK);

    controller.selectLocation('Store room');
    await controller.submitCode(FIRST_PACK);

    expect(await listCountedUnits()).toEqual([1, null]);
  });

  it.each([`${FIRST_PACK}\u001d10LOT7`, `010${EAN_13}10LOT7\u001d21A1`])(
    'counts once when %j is read again without its separator',
    async (code) => {
      const { controller, listCountedUnits } = await createTestScanController(ITEMS);

      await Promise.all([code, code.replace('\u001d', '')].map(controller.submitCode));

      expect(await listCountedUnits()).toEqual([1]);
    },
  );

  it('is the only one released by undoing its count', async () => {
    const { controller, onOutcome, undoLastCount } = await createTestScanController(ITEMS);
    await Promise.all([FIRST_PACK, SECOND_PACK].map(controller.submitCode));

    await undoLastCount();
    onOutcome.mockClear();
    await Promise.all([FIRST_PACK, SECOND_PACK].map(controller.submitCode));

    expect(onOutcome.mock.calls.flat()).toEqual(['duplicate', 'success']);
  });

  it('is released by resetting its item', async () => {
    const { controller, context, listCountedUnits } = await createTestScanController(ITEMS);
    const { id: itemId } = await getStoredItem(context, 'SKU-1');
    await controller.submitCode(FIRST_PACK);

    await saveCountedQuantity(context, { itemId, operation: { type: 'reset' }, method: 'manual' });
    await controller.submitCode(FIRST_PACK);

    expect(await listCountedUnits()).toEqual([1]);
  });

  it('is not counted when its serial number cannot be stored', async () => {
    const { controller, context, listCountedUnits } = await createTestScanController(ITEMS);
    context.databaseFaults.failingSql = 'INSERT INTO countedSerials';

    await controller.submitCode(FIRST_PACK);

    expect(await listCountedUnits()).toEqual([null]);
  });
});

describe('a serialized pack whose plain barcode is also in view', () => {
  it.each([
    [[EAN_13, FIRST_PACK], 1],
    [[FIRST_PACK, EAN_13], 1],
    [[EAN_13, FIRST_PACK, SECOND_PACK], 2],
    [[FIRST_PACK, EAN_13, SECOND_PACK], 2],
  ])('counts %j as %i', async (codes, expectedUnits) => {
    const { controller, listCountedUnits } = await createTestScanController(ITEMS);

    await Promise.all(codes.map(controller.reportCameraCode));

    expect(await listCountedUnits()).toEqual([expectedUnits]);
  });

  it('counts once when it is shown twice with the plain barcode first', async () => {
    const { controller, context, listCountedUnits } = await createTestScanController(ITEMS);
    await Promise.all([EAN_13, FIRST_PACK].map(controller.reportCameraCode));

    context.clock.advanceTime(60_000);
    await Promise.all([EAN_13, FIRST_PACK].map(controller.reportCameraCode));

    expect(await listCountedUnits()).toEqual([1]);
  });
});
