import { createTestSession, getStoredItem } from '../../../test/support/testSession';
import { listCountEvents } from '../../database/countEvents';
import { getSessionTotals } from '../../database/totals';
import { toQuantity } from '../../domain/quantity';
import { addManualItem, editManualItem, removeManualItem, type ManualItemFields } from './manualItems';

const FIELDS: ManualItemFields = {
  sku: 'TR-1',
  name: 'Truffle oil',
  barcode: null,
  unit: '',
  locationName: 'Aisle 3',
  expectedQty: 0,
};
const MANUAL_ITEM = { ...FIELDS, origin: 'manual', countedQty: toQuantity(4) } as const;

describe('addManualItem', () => {
  it('returns the existing item for the same SKU and location in another case', async () => {
    const { context, sessionId, items } = await createTestSession([FIELDS]);

    const result = await addManualItem(context, sessionId, { ...FIELDS, sku: 'tr-1', locationName: 'AISLE 3' });

    expect(result).toEqual({ status: 'duplicate', item: items[0] });
  });

  it('stores the same SKU in another location', async () => {
    const { context, sessionId } = await createTestSession([FIELDS]);

    expect((await addManualItem(context, sessionId, { ...FIELDS, locationName: null })).status).toBe('saved');
  });

  it("uses the session's spelling of the location", async () => {
    const { context, sessionId } = await createTestSession([{ locationName: 'Aisle 3' }]);

    await addManualItem(context, sessionId, { ...FIELDS, locationName: 'aisle 3' });

    expect((await getStoredItem(context, 'TR-1')).locationName).toBe('Aisle 3');
  });

  it('rejects an item in an archived session', async () => {
    const { context, sessionId } = await createTestSession([], { status: 'archived' });

    await expect(addManualItem(context, sessionId, FIELDS)).rejects.toMatchObject({ code: 'session_archived' });
  });
});

describe('editManualItem', () => {
  it('recomputes the severity from the new expectedQty', async () => {
    const { context, database, sessionId } = await createTestSession([MANUAL_ITEM]);
    const { id } = await getStoredItem(context, 'TR-1');

    await editManualItem(context, id, { ...FIELDS, expectedQty: toQuantity(4) });

    expect(await getSessionTotals(database, sessionId)).toMatchObject({ red: 0, green: 1 });
  });

  it('refuses the SKU of another item in the same location', async () => {
    const { context } = await createTestSession([MANUAL_ITEM, { ...FIELDS, sku: 'TR-2' }]);
    const { id } = await getStoredItem(context, 'TR-1');

    expect((await editManualItem(context, id, { ...FIELDS, sku: 'TR-2' })).status).toBe('duplicate');
  });
});

describe('removeManualItem', () => {
  it('removes the events with the item', async () => {
    const { context, database } = await createTestSession([MANUAL_ITEM]);
    const { id } = await getStoredItem(context, 'TR-1');

    await removeManualItem(context, id);

    expect(await listCountEvents(database, id)).toEqual([]);
  });

  it('rejects an imported item', async () => {
    const { context } = await createTestSession([FIELDS]);
    const { id } = await getStoredItem(context, 'TR-1');

    await expect(removeManualItem(context, id)).rejects.toMatchObject({ code: 'item_not_editable' });
  });
});
