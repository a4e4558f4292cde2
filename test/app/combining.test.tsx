import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { buildCsv } from '../../src/services/backup/buildCsv';
import { importFromMenu } from '../support/importing';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestSession, getStoredItem } from '../support/testSession';

const MENU_ENTRY = 'Combine counts from another phone';

/** Both devices counted SKU-1, and only the other device counted SKU-2. */
async function openReviewList() {
  const otherDevice = await createTestSession([{ countedQty: toQuantity(6) }, { countedQty: toQuantity(9) }]);
  const text = await buildCsv(otherDevice.context, otherDevice.sessionId, 'all');
  const context = await renderApp({ items: [{ countedQty: toQuantity(4) }, {}] });
  await importFromMenu(context, MENU_ENTRY, text);
  return { context, text };
}

describe('combining counts from another device', () => {
  it('cannot be confirmed until every overlapping item has a choice', async () => {
    await openReviewList();

    expect(await screen.findByRole('button', { name: '1 item left to review' })).toBeDisabled();
  });

  it('applies the choice for one item', async () => {
    const { context } = await openReviewList();

    await pressControl('radio', 'Add both, 10');
    await pressButton('Combine counts');

    expect((await getStoredItem(context, 'SKU-1')).countedQty).toBe(toQuantity(10));
  });

  it('applies a choice for all items', async () => {
    const { context } = await openReviewList();

    await pressButton('Choose for all');
    await pressControl('radio', 'Use theirs, Their counts replace yours');
    await pressButton('Combine counts');

    expect((await getStoredItem(context, 'SKU-1')).countedQty).toBe(toQuantity(6));
  });

  it('shows the empty state for a file that is already combined', async () => {
    const { context, text } = await openReviewList();
    await pressControl('radio', 'Keep mine, 4');
    await pressButton('Combine counts');

    await importFromMenu(context, MENU_ENTRY, text);

    expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
  });

  it('rejects a product list', async () => {
    await importFromMenu(await renderApp({ items: [{}] }), MENU_ENTRY, 'sku,qty,Counted\nSKU-1,10,7');

    expect(screen.getByText(/^This isn't a ShelfTally export/)).toBeOnTheScreen();
  });
});
