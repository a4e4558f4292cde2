import { screen, within } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from './renderApp';

const KEY_LABELS: Record<string, string> = { '×': 'Times', '+': 'Plus', '.': 'Decimal point' };

/** A row's accessible name starts with the item's name and a comma. */
function getRowPattern(itemName: string) {
  return new RegExp(`^${itemName.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `);
}

export function findItemRow(itemName: string) {
  return screen.findByRole('button', { name: getRowPattern(itemName) });
}

export function queryItemRow(itemName: string) {
  return screen.queryByRole('button', { name: getRowPattern(itemName) });
}

export function searchItems(searchText: string) {
  return enterText('Search name or SKU', searchText);
}

/** Opens Item Detail from any tab, through the Count list. */
export async function openItem(itemName: string) {
  await openTab('Count');
  await pressButton(getRowPattern(itemName));
}

/** Presses one keypad key for each character of `keys`, such as "3×12+2". */
export async function pressKeys(keys: string) {
  for (const key of keys) await pressButton(KEY_LABELS[key] ?? key);
}

/** Counts a pending item with the keypad, and ends on the Count list. */
export async function countItem(itemName: string, keys: string) {
  await openItem(itemName);
  await pressKeys(keys);
  await pressButton('Save');
}

interface RenderedElement {
  props: { index?: number; accessibilityLabel?: string };
  parent: RenderedElement | null;
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element: RenderedElement | null): number {
  if (!element) throw new Error('No ancestor of the row has the index prop of a FlashList cell');
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names of the rendered rows in list order, for items whose SKU starts with "SKU-". */
export function listRowNames() {
  const rows: RenderedElement[] = screen.queryAllByLabelText(/, SKU-/);
  return rows
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel?.split(',')[0]);
}

export async function findSeverityDot(itemName: string) {
  return within(await findItemRow(itemName)).getByTestId('severity-dot');
}
