import { screen } from '@testing-library/react-native';

import { readFixture } from './importFiles';
import { flushUpdates, openTab, pressButton } from './renderApp';
import type { TestDependencies } from './testDependencies';

type MenuEntry = 'Import spreadsheet' | 'Update from spreadsheet' | 'Combine counts from another phone';

/** Opens Import from the empty Dashboard and picks a file. Without `content`, `fileName` names a fixture. */
export async function importFirstFile(
  { filePicker }: TestDependencies,
  fileName: string,
  content: string | Uint8Array = readFixture(fileName),
) {
  filePicker.queueFile(fileName, content);
  await pressButton('Import spreadsheet');
  await waitForFile();
}

/** Opens Import from the menu of the active session and picks a file. */
export async function importFromMenu(
  { filePicker }: TestDependencies,
  menuEntry: MenuEntry,
  content: string | Uint8Array,
) {
  filePicker.queueFile('stock.csv', content);
  await openTab('Dashboard');
  await pressButton('Count options');
  await pressButton(new RegExp(`^${menuEntry}`));
  await waitForFile();
}

async function waitForFile() {
  await screen.findByRole('button', { name: /^(Change file|Choose another file)$/ });
  await flushUpdates();
}
