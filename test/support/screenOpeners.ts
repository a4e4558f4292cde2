import { screen } from '@testing-library/react-native';

import { toUnitCost } from '../../src/domain/money';
import type { CountMode } from '../../src/domain/session';
import type { RootStackParamList, TabParamList } from '../../src/navigation/routes';
import { buildCsv } from '../../src/services/backup/buildCsv';
import { findItemRow, openItem, pressKeys, searchItems } from './counting';
import { openHistory, openSessionsSheet } from './dashboard';
import { launchSyncScreen } from './erpScreens';
import { createConflict } from './erpSession';
import { importFromMenu } from './importing';
import { buildItemSeed } from './itemSeeds';
import { flushUpdates, openTab, pressButton, pressControl, renderApp } from './renderApp';
import { openScanner } from './scanner';
import { createTestSession } from './testSession';

const EXPECTED_UNITS = 7351;
const COUNTED_UNITS = 12;
const SHARED_BARCODE = 'SHARED';

const ITEMS = [
  buildItemSeed('Olive oil', EXPECTED_UNITS, COUNTED_UNITS),
  { ...buildItemSeed('Sea salt', EXPECTED_UNITS), origin: 'manual' as const },
].map((item) => ({ ...item, barcode: SHARED_BARCODE, unitCost: toUnitCost(1) }));

/**
 * Matches the expected quantity, every difference and value that the openers produce, and their percentage.
 * "Critical" matches only beside an item or a number, because Settings and the Paywall always contain the word.
 */
export const HIDDEN_VALUE_PATTERN = /\b7,?3\d\d\b|99\.\d%|[,·] critical|critical[:,] \d|\d (more )?critical/i;

/** Launches the app with a session of `countMode`, and navigates to one screen or overlay. */
export type ScreenOpener = (countMode: CountMode) => Promise<unknown>;

/** A step is the name of a button to press, or a function. */
type Step = string | RegExp | (() => Promise<unknown>);

type RouteName = keyof TabParamList | Exclude<keyof RootStackParamList, 'Tabs'>;

function addSteps(openScreen: ScreenOpener, ...steps: Step[]): ScreenOpener {
  return async (countMode) => {
    await openScreen(countMode);
    for (const step of steps) await (typeof step === 'function' ? step() : pressButton(step));
    await flushUpdates();
  };
}

function openDashboard(countMode: CountMode) {
  return renderApp({ items: ITEMS, session: { countMode }, subscription: 'active' });
}

async function openMergePreview(countMode: CountMode) {
  const text = 'sku,name,expected_qty\nSKU-1,Olive oil,7360\nSKU-1,Olive oil,7361';
  await importFromMenu(await openDashboard(countMode), 'Update from spreadsheet', text);
}

async function openCombineReview(countMode: CountMode) {
  const otherPhone = await createTestSession(ITEMS);
  const text = await buildCsv(otherPhone.context, otherPhone.sessionId, 'all');
  await importFromMenu(await openDashboard(countMode), 'Combine counts from another phone', text);
}

async function openScanResult(countMode: CountMode, code: string) {
  const { scanWithHandheld } = await openScanner({ items: ITEMS, session: { countMode } });
  await scanWithHandheld(code);
}

/** Product 1 is in conflict, and product 2 waits for its upload. */
async function openErpSync(countMode: CountMode) {
  const product = { quants: [{ quantity: EXPECTED_UNITS }] };
  const erp = await createConflict({ products: [product, product], counts: [COUNTED_UNITS], session: { countMode } });
  await erp.saveCount(2, COUNTED_UNITS);
  await launchSyncScreen(erp.context);
}

const openCountList = addSteps(
  openDashboard,
  () => openTab('Count'),
  () => findItemRow('Olive oil'),
);
const openCountedItem = addSteps(openDashboard, () => openItem('Olive oil'));
const openPendingItem = addSteps(openDashboard, () => openItem('Sea salt'));
const openReports = addSteps(openDashboard, () => openTab('Reports'));

/** The screens and overlays of each route. A new route does not compile until it has an entry. */
export const SCREEN_OPENERS_BY_ROUTE: Record<RouteName, Record<string, ScreenOpener>> = {
  Dashboard: {
    Dashboard: addSteps(openDashboard, () => screen.findByText('Sea salt')),
    'Sessions sheet': addSteps(openDashboard, openSessionsSheet),
    'session menu': addSteps(openDashboard, 'Count options'),
    'Finish sheet': addSteps(openDashboard, /^Finish count/),
  },
  Count: {
    'Count list': openCountList,
    'list options': addSteps(openCountList, 'Location and order'),
    'search suggestions': addSteps(
      openCountList,
      () => searchItems('olivr'),
      () => screen.findByText('Did you mean'),
    ),
  },
  Reports: { 'Reports tab': openReports },
  Settings: { 'Settings tab': addSteps(openDashboard, () => openTab('Settings')) },
  ItemDetail: {
    'counted item': openCountedItem,
    'second shelf': addSteps(openCountedItem, () => pressKeys('6')),
    'first count': addSteps(openPendingItem, () => pressKeys('12')),
    'item history': addSteps(openCountedItem, 'Item history'),
    'note sheet': addSteps(openCountedItem, /note$/),
  },
  AddItem: { 'Add item form': addSteps(openCountList, 'New item') },
  EditItem: { 'Edit item form': addSteps(openPendingItem, 'Edit item', () => screen.findByText('Save changes')) },
  History: { History: addSteps(openDashboard, openHistory) },
  Import: {
    'merge preview': openMergePreview,
    'merge items': addSteps(openMergePreview, () => pressControl('radio', /^Items/)),
    'merge errors': addSteps(openMergePreview, () => pressControl('radio', /^Errors/)),
    'column mapping': addSteps(openMergePreview, 'Map columns'),
    'combine review': openCombineReview,
  },
  Scanner: {
    'counted scan': (countMode) => openScanResult(countMode, 'SKU-1'),
    'ambiguous scan': (countMode) => openScanResult(countMode, SHARED_BARCODE),
    'barcode link': addSteps((countMode) => openScanResult(countMode, 'UNKNOWN'), 'Link to an item'),
  },
  Variance: { 'Variance table': addSteps(openReports, /^Variance table/, () => screen.findByText('Olive oil')) },
  ReportPreview: { 'report preview': addSteps(openReports, 'Preview and share', () => screen.findByText(/^Share /)) },
  ErpImport: {
    'ERP locations': addSteps(openErpSync, 'Back', 'Count options', /^Import from ERP/, () =>
      screen.findAllByRole('checkbox'),
    ),
  },
  ErpConnection: { 'ERP connection': addSteps(openErpSync, 'ERP connection', () => screen.findByText('Disconnect')) },
  ErpSync: {
    'ERP sync': openErpSync,
    'conflict review': addSteps(openErpSync, 'Review: Product 1'),
    'apply confirmation': addSteps(openErpSync, () => pressControl('radio', 'Apply to stock'), /^Apply \d/),
  },
  Paywall: { Paywall: addSteps(openDashboard, () => openTab('Settings'), 'View plan') },
};

export function listScreenOpeners(openersByRoute: Record<string, Record<string, ScreenOpener>>) {
  return Object.values(openersByRoute).flatMap((openers) => Object.entries(openers));
}
