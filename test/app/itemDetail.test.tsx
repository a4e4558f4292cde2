import { fireEvent, screen } from '@testing-library/react-native';

import type { ItemSeed } from '../../dev/seedSession';
import { toQuantity } from '../../src/domain/quantity';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { findItemRow, openItem, pressEnterKey, pressKeys } from '../support/counting';
import { queryAllByTextOrLabel } from '../support/queries';
import { enterText, flushUpdates, openTab, pressButton, renderApp, type RenderAppOptions } from '../support/renderApp';
import { GERMAN_LOCALE } from '../support/testDependencies';
import { getStoredItem } from '../support/testSession';

const COUNTED_ITEM = { countedQty: toQuantity(6) };

async function openItemDetail(item: Partial<ItemSeed> = {}, options: RenderAppOptions = {}) {
  const context = await renderApp({ items: [{ name: 'Olive oil', expectedQty: toQuantity(50), ...item }], ...options });
  await openItem('Olive oil');
  await screen.findByRole('heading', { name: 'Olive oil' });
  const readItem = () => getStoredItem(context, 'SKU-1');
  return { context, readItem, readCountedQty: async () => (await readItem()).countedQty };
}

describe('entering a count', () => {
  it('saves the result of an expression', async () => {
    const { readCountedQty } = await openItemDetail();

    await pressKeys('3×12+2');
    await pressButton('Save');

    expect(await readCountedQty()).toBe(toQuantity(38));
  });

  it('updates the variance while the user types', async () => {
    await openItemDetail();

    await pressKeys('38');

    expect(screen.getByText('−12 · 24% · Critical')).toBeOnTheScreen();
  });

  it('types the decimal separator of the locale', async () => {
    await openItemDetail({}, { locale: GERMAN_LOCALE });

    await pressKeys('1.5');

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('1,5');
  });

  it('saves text from a hardware keyboard on Enter', async () => {
    const { readCountedQty } = await openItemDetail();
    await enterText('Counted quantity', '1,5');

    await pressEnterKey();

    expect(await readCountedQty()).toBe(toQuantity(1.5));
  });

  it.each([
    ['-3', "A quantity can't be negative."],
    ['ten', 'Enter a number'],
    ['10000000', 'The largest quantity is 9,999,999.'],
    ['1,250', 'This could be thousands or decimals.'],
    ['3 ×', 'Finish the sum'],
  ])('rejects "%s" inline', async (text, expectedMessage) => {
    const { readCountedQty } = await openItemDetail();

    await enterText('Counted quantity', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage, { exact: false });
    expect(await readCountedQty()).toBeNull();
  });

  it('shows no error for an incomplete expression before Save', async () => {
    await openItemDetail();

    await pressKeys('3×');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Add 1', 7],
    ['Subtract 1', 5],
    ['Set to expected', 50],
  ])('saves the result of "%s"', async (buttonName, expectedUnits) => {
    const { readCountedQty } = await openItemDetail(COUNTED_ITEM);

    await pressButton(buttonName);
    await pressButton('Save');

    expect(await readCountedQty()).toBe(toQuantity(expectedUnits));
  });

  it('resets the item to pending', async () => {
    const { readCountedQty } = await openItemDetail(COUNTED_ITEM);

    await pressButton('Reset to pending');

    expect(await readCountedQty()).toBeNull();
  });
});

describe('typing 24 after an earlier 6', () => {
  it.each([
    ['Add: 30', 30],
    ['Replace: 24', 24],
  ])('saves the result named by "%s"', async (buttonName, expectedUnits) => {
    const { readCountedQty } = await openItemDetail(COUNTED_ITEM);
    await pressKeys('24');

    await pressButton(buttonName);

    expect(await readCountedQty()).toBe(toQuantity(expectedUnits));
  });

  it('shows the variance of the sum', async () => {
    await openItemDetail({ ...COUNTED_ITEM, expectedQty: toQuantity(32) });

    await pressKeys('24');

    expect(screen.getByText(/^−2 · 6\.\d%$/)).toBeOnTheScreen();
  });

  it('neither adds nor replaces on Enter', async () => {
    const { readCountedQty } = await openItemDetail(COUNTED_ITEM);
    await pressKeys('24');

    await pressEnterKey();

    expect(await readCountedQty()).toBe(toQuantity(6));
  });

  it('adds once on a double tap', async () => {
    const { readCountedQty } = await openItemDetail(COUNTED_ITEM);
    await pressKeys('24');
    const addButton = screen.getByRole('button', { name: 'Add: 30' });

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await flushUpdates();

    expect(await readCountedQty()).toBe(toQuantity(30));
  });

  it('restores the 6 on Undo', async () => {
    await openItemDetail(COUNTED_ITEM);
    await pressKeys('24');
    await pressButton('Replace: 24');

    await pressButton('Undo');

    expect(await findItemRow('Olive oil')).toHaveAccessibleName(/counted 6,/);
  });
});

it("does not save a handheld scanner's code and Enter on an item that was opened without a list", async () => {
  const context = await renderApp({ items: [{}] });
  await openTab('Reports');
  await pressButton(/^Variance table/);
  await pressButton(/^Product 1/);
  await enterText('Counted quantity', '1001');

  await pressEnterKey();

  expect((await getStoredItem(context, 'SKU-1')).countedQty).toBeNull();
});

describe('a failed write', () => {
  async function submitFailingSave() {
    const opened = await openItemDetail();
    opened.context.databaseFaults.failingSql = 'UPDATE items';
    await pressKeys('38');
    await pressButton('Save');
    await screen.findByText(/out of storage, so this was not saved/);
    return opened;
  }

  it('keeps the typed value', async () => {
    await submitFailingSave();

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('38');
  });

  it('can be retried', async () => {
    const { context, readCountedQty } = await submitFailingSave();
    context.databaseFaults.failingSql = undefined;

    await pressButton('Save');

    expect(await readCountedQty()).toBe(toQuantity(38));
  });
});

describe('leaving with an unsaved value', () => {
  beforeEach(async () => {
    await openItemDetail();
    await pressKeys('7');
    await pressButton('Back');
  });

  it('keeps the value on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('7');
  });

  it('returns to the unchanged row on "Discard"', async () => {
    await pressButton('Discard');

    expect(await findItemRow('Olive oil')).toHaveAccessibleName(/Pending/);
  });
});

describe('notes and reasons', () => {
  it('saves a note without counting the item', async () => {
    const { readItem } = await openItemDetail();

    await pressButton('Add a note');
    await enterText('Note', 'Shelf is blocked');
    await pressButton('Done');
    await pressButton('Save');

    expect(await readItem()).toMatchObject({ note: 'Shelf is blocked', countedQty: null });
  });

  it('saves the reason for a variance with the count', async () => {
    const { readItem } = await openItemDetail();
    await pressKeys('38');

    await pressButton('Reason or note');
    await pressButton('Lost or stolen');
    await pressButton('Done');
    await pressButton('Save');

    expect(await readItem()).toMatchObject({ varianceReason: 'lost_or_stolen', countedQty: toQuantity(38) });
  });
});

describe('the history', () => {
  it('lists each change with its time and method', async () => {
    const { context, readItem } = await openItemDetail(COUNTED_ITEM);
    const operation = { type: 'add', quantity: toQuantity(12) } as const;
    await saveCountedQuantity(context, { itemId: (await readItem()).id, operation, method: 'scan' });

    await pressButton('Item history');

    expect(await screen.findByText('Changed from 6 to 18')).toBeOnTheScreen();
    expect(screen.getByText(/2027, \d+:\d\d.* · Scanned/)).toBeOnTheScreen();
    expect(screen.getByText('Counted 6')).toBeOnTheScreen();
    expect(screen.getByText(/2027, \d+:\d\d.* · By hand/)).toBeOnTheScreen();
  });
});

describe('session restrictions', () => {
  it('offers only Back in an archived session', async () => {
    await openItemDetail({ ...COUNTED_ITEM, origin: 'manual' }, { session: { status: 'archived' } });

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('renders nothing derived from expectedQty in a blind count', async () => {
    const hiddenValuePattern = /50|44|%|expected|critical|reason|damaged/i;

    await openItemDetail({ ...COUNTED_ITEM, varianceReason: 'damaged' }, { session: { countMode: 'blind' } });

    expect(queryAllByTextOrLabel(hiddenValuePattern)).toEqual([]);
  });
});
