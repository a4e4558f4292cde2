import { test, type Page } from '@playwright/test';

import { SAMPLE_FACTORIES, type SampleName } from '../../dev/samples';
import { DEFAULT_ITEM_FIELDS } from '../../src/domain/item';
import { toQuantity } from '../../src/domain/quantity';
import type { BackupSession } from '../../src/services/backup/backup';
import { formatCsvLines, getCsvDialect } from '../../src/services/backup/csvText';
import { createRowEncoder, CSV_HEADERS } from '../../src/services/backup/encodeRows';
import { pickFile } from '../browser/importing';
import { captureScreen, clickButton, openApp, openTab, scrollToText, SMALL_PHONE } from '../browser/preview';

const FILE_NAME = 'Back-room-2027-01-09.csv';
const OTHER_SESSION: BackupSession = {
  name: 'Back room',
  status: 'counting',
  source: 'spreadsheet',
  countMode: 'standard',
  currencyCode: 'GBP',
  createdAt: Date.UTC(2027, 0, 9, 8),
  completedAt: null,
  erpUrl: null,
  erpDatabase: null,
  erpLocationIds: [],
  erpLastSyncAt: null,
  filter: 'all',
  sourceSessionId: 'other-phone',
  exportedAt: Date.UTC(2027, 0, 9, 11, 40),
};

/** The export of another phone that counted the first six items of a sample. */
function buildBackupText(sampleName: SampleName) {
  const dialect = getCsvDialect('en-GB');
  const encodeRow = createRowEncoder(OTHER_SESSION, { ...dialect, isVarianceHidden: false });
  const rows = SAMPLE_FACTORIES[sampleName]().items.map((item, index) => {
    const countedQty = index < 6 ? toQuantity(12 + 6 * index) : null;
    return encodeRow(
      { ...DEFAULT_ITEM_FIELDS, ...item, countedQty, linkedBarcodes: [], contributions: [], countedSerials: [] },
      index,
    );
  });
  return formatCsvLines([CSV_HEADERS, ...rows], dialect);
}

async function openCombine(page: Page, sampleName: SampleName) {
  await openTab(page, 'Dashboard');
  await clickButton(page, 'Count options');
  await pickFile(page, 'Combine counts from another phone', FILE_NAME, buildBackupText(sampleName));
}

test('restore preview', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'Import spreadsheet', FILE_NAME, buildBackupText('grocery'));
  await captureScreen(page, 'import-restore', 'Restore as a new count');
});

test('combine counts', async ({ page }) => {
  await openApp(page, { sessions: ['grocery'], pauseTimers: true });
  await openCombine(page, 'grocery');
  await page
    .getByRole('radio', { name: /^Add both/ })
    .first()
    .click();
  await captureScreen(page, 'combine-review', 'Counted on both phones');

  await clickButton(page, 'Choose for all');
  await captureScreen(page, 'combine-choose-all', 'Their counts replace yours');

  await page.getByText('Their counts replace yours').click();
  await clickButton(page, 'Combine counts');
  await clickButton(page, 'Dismiss message');
  await openCombine(page, 'grocery');
  await captureScreen(page, 'combine-up-to-date', 'Nothing new in this file');
});

test('combine counts on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { sessions: ['extremes'] });
  await openCombine(page, 'extremes');
  await scrollToText(page, 'Counted on both phones');
  await captureScreen(page, 'combine-small', 'Keep mine');
});
