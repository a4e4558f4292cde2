import { screen } from '@testing-library/react-native';

import { toUnitCost } from '../../src/domain/money';
import type { CountMode } from '../../src/domain/session';
import { findItemRow, openItem, pressKeys } from '../support/counting';
import { openHistory, openSessionsSheet } from '../support/dashboard';
import { importFromMenu } from '../support/importing';
import { buildItemSeed } from '../support/itemSeeds';
import { queryAllByTextOrLabel } from '../support/queries';
import { flushUpdates, openTab, pressButton, renderApp } from '../support/renderApp';
import { openScanner } from '../support/scanner';
import type { TestContext } from '../support/testSession';

const ITEMS = [
  { ...buildItemSeed('Olive oil', 7351, 12), unitCost: toUnitCost(1) },
  { ...buildItemSeed('Sea salt', 7351), unitCost: toUnitCost(1) },
];

// Matches the expected quantity, every difference and value that these tests produce, their percentage and severity.
const HIDDEN_VALUE_PATTERN = /7,?3\d\d|99\.\d%|critical/i;

const SCREEN_OPENERS: Record<string, (context: TestContext) => Promise<unknown>> = {
  Dashboard: () => screen.findByText('Sea salt'),
  'Sessions sheet': openSessionsSheet,
  History: openHistory,
  'Count list': async () => {
    await openTab('Count');
    await findItemRow('Olive oil');
  },
  'Item Detail of a counted item': () => openItem('Olive oil'),
  'Item Detail during entry': async () => {
    await openItem('Sea salt');
    await pressKeys('12');
  },
  'item history': async () => {
    await openItem('Olive oil');
    await pressButton('Item history');
  },
  'Reports tab': () => openTab('Reports'),
  'report preview': async () => {
    await openTab('Reports');
    await pressButton('Preview and share');
    await screen.findByRole('button', { name: 'Share CSV' });
  },
  'merge preview': (context) =>
    importFromMenu(context, 'Update from spreadsheet', 'sku,name,expected_qty\nSKU-1,Olive oil,7360'),
};

function getAppOptions(countMode: CountMode) {
  return { items: ITEMS, session: { countMode }, subscription: 'active' as const };
}

/** Searches texts and accessibility labels, including those of covered screens. */
async function countHiddenValueMatches() {
  await flushUpdates();
  return queryAllByTextOrLabel(HIDDEN_VALUE_PATTERN, { includeHiddenElements: true }).length;
}

describe('a standard session', () => {
  it('renders text that matches HIDDEN_VALUE_PATTERN', async () => {
    await renderApp(getAppOptions('standard'));

    await openItem('Olive oil');

    expect(await countHiddenValueMatches()).toBeGreaterThan(0);
  });
});

describe('a blind session', () => {
  it.each(Object.entries(SCREEN_OPENERS))('renders no expected quantity on the %s', async (_screenName, openScreen) => {
    const context = await renderApp(getAppOptions('blind'));

    await openScreen(context);

    expect(await countHiddenValueMatches()).toBe(0);
  });

  it('renders no expected quantity after a scan', async () => {
    const { scanWithCamera } = await openScanner(getAppOptions('blind'));

    await scanWithCamera('SKU-1');

    await screen.findByRole('button', { name: /^Undo/ });
    expect(await countHiddenValueMatches()).toBe(0);
  });
});
