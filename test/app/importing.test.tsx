import { screen } from '@testing-library/react-native';

import { findActiveSessionId, getSession } from '../../src/database/sessions';
import { toQuantity } from '../../src/domain/quantity';
import { findItemRow } from '../support/counting';
import { buildWorkbook } from '../support/importFiles';
import { importFirstFile } from '../support/importing';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import { getStoredItem, type TestContext } from '../support/testSession';

async function openPreview(fileName: string, content?: string | Uint8Array) {
  const context = await renderApp();
  await importFirstFile(context, fileName, content);
  return context;
}

async function getActiveSession({ database }: TestContext) {
  return getSession(database, (await findActiveSessionId(database)) ?? '');
}

describe('importing a product list', () => {
  it('navigates to the Count list', async () => {
    await openPreview('grocery.csv');

    await pressButton(/^Import 9 items/);

    expect(await findItemRow('Penne rigate 500 g')).toBeOnTheScreen();
  });

  it('names the session after the file', async () => {
    const context = await openPreview('back-room_2027-01-09.csv', 'sku,qty\nA,1');

    await pressButton('Import 1 item');

    expect((await getActiveSession(context)).name).toBe('Back room 2027-01-09');
  });

  it('stores the chosen name and count mode', async () => {
    const context = await openPreview('grocery.csv');

    await pressButton('Grocery, New count');
    await enterText('Count name', 'Audit');
    await pressControl('switch', /^Blind count/);
    await pressButton('Done');
    await pressButton(/^Import 9 items/);

    expect(await getActiveSession(context)).toMatchObject({ name: 'Audit', countMode: 'blind' });
  });

  it('shows the header that is mapped to a field', async () => {
    await openPreview('row-errors.csv');

    expect(screen.getByLabelText('Expected: Qty on hand')).toBeOnTheScreen();
  });

  it('updates the preview when a fix is applied', async () => {
    await openPreview('grocery.csv');

    await pressButton('Use barcode or name as SKU');

    expect(screen.getByRole('button', { name: 'Import 10 items' })).toBeOnTheScreen();
  });

  it('includes every incomplete product in one tap', async () => {
    await openPreview('stock.csv', 'sku,name,qty\n,Gift box,\nB,Blank,\nN,Negative,-3');

    await pressButton('Include');

    expect(screen.getByRole('button', { name: 'Import 3 items' })).toBeOnTheScreen();
  });

  it('still skips duplicates and totals when the incomplete products are included', async () => {
    await openPreview('stock.csv', 'sku,name,qty\nB,Blank,\nA,Apples,2\nA,Apples,3\nTotal,,5');

    await pressButton('Include');

    expect(screen.getByRole('button', { name: 'Import 2 items, skip 2' })).toBeOnTheScreen();
  });

  it('lets a free user switch to another quantity column', async () => {
    const context = await openPreview('stock.csv', 'SKU,On hand,Available\nA,9,7');

    await pressButton('Switch');
    await pressControl('radio', /^Available/);
    await pressButton('Import 1 item');

    expect((await getStoredItem(context, 'A')).expectedQty).toBe(toQuantity(7));
  });

  it.each([
    ['Thousands: 1250', 1250],
    ['A decimal: 1.25', 1.25],
  ])('applies the answer %p to an ambiguous number', async (answer, expectedUnits) => {
    const context = await openPreview('ambiguous-decimal.csv');

    await pressButton(answer);
    await pressButton('Import 2 items');

    expect((await getStoredItem(context, 'FL-01')).expectedQty).toBe(toQuantity(expectedUnits));
  });

  it('excludes a deselected location', async () => {
    await openPreview('location-columns.csv');

    await pressControl('checkbox', /^Van/);

    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeOnTheScreen();
  });

  it('switches to another worksheet', async () => {
    const headers = ['SKU', 'Name', 'Stock'];
    await openPreview(
      'stock.xlsx',
      buildWorkbook({ Shop: [headers, ['A', 'Mug', 1]], Van: [headers, ['B', 'Bowl', 2]] }),
    );

    await pressButton('Van');

    expect(screen.getByText('Bowl')).toBeOnTheScreen();
  });

  it('keeps the preview when changing the file is cancelled', async () => {
    await openPreview('grocery.csv');

    await pressButton('Change file');

    expect(screen.getByText('grocery.csv')).toBeOnTheScreen();
  });

  it('shows the error of a rejected file', async () => {
    await openPreview('stock.csv', '');

    expect(screen.getByText(/^This file is empty/)).toBeOnTheScreen();
  });

  it('offers a template when a column is missing', async () => {
    const { shareSheet } = await openPreview('unknown-headers.csv');

    await pressButton(/^Get a template/);

    expect(shareSheet.sharedFiles[0]?.content.toString()).toContain('sku,name,expected_qty');
  });

  describe('on a full disk', () => {
    async function confirmFailingImport() {
      const context = await openPreview('grocery.csv');
      context.databaseFaults.failingSql = 'INSERT INTO items';
      await pressButton(/^Import 9 items/);
      return context;
    }

    it('shows the storage error', async () => {
      await confirmFailingImport();

      expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    });

    it('stores no session', async () => {
      const { database } = await confirmFailingImport();

      await screen.findByRole('button', { name: 'Dismiss message' });
      expect(await findActiveSessionId(database)).toBeNull();
    });
  });
});
