import { fireEvent, screen, within } from '@testing-library/react-native';

import { sortByCellIndex } from './queries';
import { enterText, flushUpdates, openTab, pressButton } from './renderApp';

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

export async function pressEnterKey() {
  fireEvent(screen.getByLabelText('Counted quantity'), 'submitEditing');
  await flushUpdates();
}

/** Counts a pending item with the keypad, and ends on the Count list. */
export async function countItem(itemName: string, keys: string) {
  await openItem(itemName);
  await pressKeys(keys);
  await pressButton('Save');
}

/** Returns the names of the rendered rows in list order, for items whose SKU starts with "SKU-". */
export function listRowNames() {
  const rows = sortByCellIndex(screen.queryAllByLabelText(/, SKU-/));
  return rows.map(({ props }) => String(props.accessibilityLabel).split(',')[0]);
}

export async function findSeverityDot(itemName: string) {
  return within(await findItemRow(itemName)).getByTestId('severity-dot');
}
