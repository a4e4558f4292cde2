import { readBackup } from '../../../test/support/importServices';
import { addTestSession, createTestSession, getStoredItem } from '../../../test/support/testSession';
import type { StandardFilter } from '../../domain/filters';
import { toQuantity } from '../../domain/quantity';
import { buildCsv } from '../backup/buildCsv';
import { listSessionItems } from '../items/listSessionItems';
import { editManualItem, removeManualItem } from '../items/manualItems';
import { combineCounts } from './combineCounts';

/** The sender added the item "TYPO" by hand and counted it, and the receiver has combined that file. */
async function combineManualItem() {
  const { context, database, sessionId } = await createTestSession([{}]);
  const sender = await addTestSession(context, [{}, { sku: 'TYPO', origin: 'manual', countedQty: toQuantity(2) }]);

  async function combineSenderFile(filter: StandardFilter = 'all') {
    context.clock.advanceTime(1000);
    const backup = await readBackup(await buildCsv(context, sender.session.id, filter));
    await combineCounts(context, { sessionId, backup, choicesByItemId: new Map() });
  }

  async function listCountedSkus() {
    const items = await listSessionItems(database, sessionId);
    return items.filter(({ countedQty }) => countedQty !== null).map(({ sku }) => sku);
  }

  await combineSenderFile();
  return { context, senderItem: await getStoredItem(context, 'TYPO'), combineSenderFile, listCountedSkus };
}

describe('a combined manual item', () => {
  it('is counted once after the sender corrects its SKU', async () => {
    const { context, senderItem, combineSenderFile, listCountedSkus } = await combineManualItem();
    await editManualItem(context, senderItem.id, { ...senderItem, sku: 'CORRECT' });

    await combineSenderFile();

    expect(await listCountedSkus()).toEqual(['CORRECT']);
  });

  it('is pending after the sender removes it', async () => {
    const { context, senderItem, combineSenderFile, listCountedSkus } = await combineManualItem();
    await removeManualItem(context, senderItem.id);

    await combineSenderFile();

    expect(await listCountedSkus()).toEqual([]);
  });

  it('keeps its count when a filtered file omits it', async () => {
    const { combineSenderFile, listCountedSkus } = await combineManualItem();

    await combineSenderFile('pending');

    expect(await listCountedSkus()).toEqual(['TYPO']);
  });
});
