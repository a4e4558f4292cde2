import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { importFromMenu } from '../support/importing';
import { queryAllByTextOrLabel } from '../support/queries';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { getStoredItem, type TestSessionFields } from '../support/testSession';

const NEWER_LIST = 'sku,qty\nA,7311\nB,7312\nC,10\nD,7313\nE,-7314';
const FILE_QUANTITY_PATTERN = /7,?31\d/;

async function openMergePreview(session?: TestSessionFields) {
  const items = [{ sku: 'A', countedQty: toQuantity(38) }, { sku: 'B' }, { sku: 'C' }];
  const context = await renderApp({ items, session, subscription: 'active' });
  await importFromMenu(context, 'Update from spreadsheet', NEWER_LIST);
  return context;
}

describe('merging a file into a session', () => {
  it('shows how many items are new, changed and already counted', async () => {
    await openMergePreview();

    expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Changed: 2')).toBeOnTheScreen();
    expect(screen.getByText(/^1 of the changed items is already counted/)).toBeOnTheScreen();
  });

  it('updates the expected quantity and keeps the count', async () => {
    const context = await openMergePreview();

    await pressButton('Merge 4 items, skip 1');

    expect(await getStoredItem(context, 'A')).toMatchObject({
      expectedQty: toQuantity(7311),
      countedQty: toQuantity(38),
    });
  });

  it.each([
    ['radio', 'Items (4)'],
    ['radio', 'Errors (1)'],
    ['button', 'Map columns'],
  ])('shows no quantity of a blind count after pressing the %s %p', async (role, name) => {
    await openMergePreview({ countMode: 'blind' });

    await pressControl(role, name);

    expect(queryAllByTextOrLabel(FILE_QUANTITY_PATTERN)).toEqual([]);
  });
});
