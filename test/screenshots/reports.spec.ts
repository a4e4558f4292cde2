import { test } from '@playwright/test';

import { PRINT_PATH } from '../../dev/printer/printRequest';
import { FEATURED_ITEMS } from '../../dev/samples/groceryItems';
import { captureScreen, clickButton, openApp, openTab, SMALL_PHONE } from '../browser/preview';
import { downloadReport, openReportPreview, routePrintRequests } from '../browser/reports';

test('reports of a premium user', async ({ page, browser }) => {
  await routePrintRequests(page, browser);
  await openApp(page, { subscription: 'active', sessions: ['grocery'] });
  await downloadReport(page, 'CSV');
  await downloadReport(page, 'PDF', 'Critical');
  await captureScreen(page, 'reports', 'Critical items · PDF');

  await clickButton(page, /^Delete Critical items/);
  await captureScreen(page, 'reports-delete', 'Delete this report?');
});

test('PDF preview, progress and failure', async ({ page }) => {
  await openApp(page, { subscription: 'active', sessions: ['grocery'], pauseTimers: true });
  await openReportPreview(page, 'PDF');
  await captureScreen(page, 'report-preview-pdf', 'Executive summary');

  await clickButton(page, 'Share PDF');
  await captureScreen(page, 'report-failed', "The PDF couldn't be made");

  await clickButton(page, 'Dismiss message');
  await page.route(PRINT_PATH, () => undefined);
  await clickButton(page, 'Share PDF');
  await captureScreen(page, 'report-progress', 'Making your PDF');
});

test('reports of a free user', async ({ page }) => {
  const items = FEATURED_ITEMS.filter(({ countedQty }) => countedQty !== null);
  await openApp(page, { sessions: [{ name: 'Back room', items }] });
  await openTab(page, 'Reports');
  await clickButton(page, 'Pending, 0');
  await captureScreen(page, 'reports-free-no-match', 'No items match');

  await openReportPreview(page, 'CSV');
  await captureScreen(page, 'report-preview-csv', 'This file is also a backup');
});

test('reports of a blind count', async ({ page }) => {
  await openApp(page, { subscription: 'active', sessions: ['blind'] });
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-blind', 'CSV backup');

  await clickButton(page, 'Preview and share');
  await captureScreen(page, 'report-preview-blind', 'This backup includes expected quantities');
});

test('reports of a count without items', async ({ page }) => {
  await openApp(page, { sessions: [{ name: 'New count', items: [] }] });
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-empty', 'Nothing to report yet');
});

test('reports on a small phone with the longest values', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, { sessions: ['extremes'] });
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-small', 'Preview and share');

  await clickButton(page, 'Preview and share');
  await captureScreen(page, 'report-preview-small', 'This file is also a backup');
});
