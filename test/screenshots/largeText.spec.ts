import { test, type Page } from '@playwright/test';

import { getTestLogin } from '../../dev/erp/exampleServer';
import type { LaunchOptions } from '../../dev/launchOptions';
import { changeOdooStock, openApplyDialog, submitConnectionForm } from '../browser/erp';
import { cameraTest, writeCameraVideo } from '../browser/fakeCapture';
import { pickFile } from '../browser/importing';
import {
  captureScreen,
  clickButton,
  getButton,
  openApp,
  openTab,
  scrollToElement,
  SMALL_PHONE,
} from '../browser/preview';
import { openReportPreview } from '../browser/reports';
import { openScanner, scanWithHandheld } from '../browser/scanner';

const FONT_SCALE = 2;
const UPLOAD_TIMEOUT_MS = 60_000;
const RICE_PRODUCT_ID = 4;

function openWithLargeText(page: Page, launchOptions: LaunchOptions = {}) {
  return openApp(page, { fontScale: FONT_SCALE, ...launchOptions });
}

/** Scrolls `text` to the top of its scroll view, then captures the screen. */
async function captureSection(page: Page, name: string, text: string) {
  const heading = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await scrollToElement(heading);
  await captureScreen(page, name, text);
}

test('first import with large text', async ({ page }) => {
  await openWithLargeText(page, { pauseTimers: true });
  await captureScreen(page, 'large-text-empty', 'Start your first count');
  await pickFile(page, 'Import spreadsheet', 'grocery.csv');
  await captureScreen(page, 'large-text-import', 'Import 9 items, skip 1');
  await captureSection(page, 'large-text-import-columns', 'Columns found');

  await clickButton(page, 'Import 9 items, skip 1');
  await clickButton(page, 'Dismiss message');
  await clickButton(page, 'Scan');
  await captureScreen(page, 'large-text-paywall', 'Subscribe');
});

test('Dashboard and sessions with large text', async ({ page }) => {
  await openWithLargeText(page, { sessions: ['archived', 'review', 'grocery'], subscription: 'active' });
  await captureScreen(page, 'large-text-dashboard', 'Keep counting');
  await captureSection(page, 'large-text-dashboard-chart', 'Variance by severity');
  await captureSection(page, 'large-text-dashboard-actions', 'Needs attention');

  await clickButton(page, /^Finish count/);
  await captureScreen(page, 'large-text-finish', 'Finish this count?');
  await clickButton(page, 'Close');
  await clickButton(page, /^Switch count/);
  await captureScreen(page, 'large-text-sessions', 'Back room');
  await clickButton(page, /^History, 1/);
  await captureScreen(page, 'large-text-history', 'Accuracy trend');
});

test('counting with large text', async ({ page }) => {
  await openWithLargeText(page, { sessions: ['grocery'], subscription: 'active' });
  await openTab(page, 'Count');
  await captureScreen(page, 'large-text-count-list', 'Penne rigate 500 g');
  await clickButton(page, 'Location and order');
  await captureScreen(page, 'large-text-count-options', 'All locations');
  await clickButton(page, 'Close');
  await clickButton(page, 'New item');
  await captureScreen(page, 'large-text-item-add', 'Add and count');
  await clickButton(page, 'Back');

  await clickButton(page, /^Olive oil.*, OL-1002/);
  await captureScreen(page, 'large-text-item', 'Save and next');
});

test('counting with large text on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openWithLargeText(page, { sessions: ['grocery'] });
  await openTab(page, 'Count');
  await clickButton(page, /^Olive oil.*, OL-1002/);
  await clickButton(page, '6');
  await captureScreen(page, 'large-text-item-small', 'Add: 44');
  await clickButton(page, 'Add: 44');
  await captureScreen(page, 'large-text-item-saved-small', 'Saved 44');
});

test('longest names and largest numbers with large text on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openWithLargeText(page, { sessions: ['extremes'] });
  await openTab(page, 'Count');
  await captureScreen(page, 'large-text-count-list-extremes-small', /BULK-0001/);
  await clickButton(page, /BULK-0001/);
  await captureScreen(page, 'large-text-item-extremes-small', 'Count item');
});

test('reports and Settings with large text', async ({ page }) => {
  await openWithLargeText(page, { sessions: ['review'], subscription: 'active' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'large-text-settings', 'Your plan');
  await captureSection(page, 'large-text-settings-thresholds', 'Severity thresholds');

  await openTab(page, 'Reports');
  await captureScreen(page, 'large-text-reports', 'Format');
  await clickButton(page, /^Variance table/);
  await captureScreen(page, 'large-text-variance', 'By severity');
  await clickButton(page, 'Back');
  await openReportPreview(page, 'PDF');
  await captureScreen(page, 'large-text-report-preview', 'Share PDF');
});

test('ERP import with large text', async ({ page }) => {
  await openWithLargeText(page, { subscription: 'active' });
  await clickButton(page, 'Import from ERP');
  await captureScreen(page, 'large-text-erp-connection', 'Connect to Odoo');
  await submitConnectionForm(page, getTestLogin('manager'));
  await captureScreen(page, 'large-text-erp-locations', 'Select all');
});

test('ERP sync with large text', async ({ page }) => {
  await openWithLargeText(page, { subscription: 'active', sessions: [{ erpLogin: 'manager' }], pauseTimers: true });
  await clickButton(page, /^ERP sync/);
  await captureScreen(page, 'large-text-erp-sync', /counts as draft/);

  await changeOdooStock(page, RICE_PRODUCT_ID, -6);
  await openApplyDialog(page);
  await captureScreen(page, 'large-text-erp-confirm', /stock changes/);
  await clickButton(page, 'Apply now');
  await getButton(page, 'Dismiss message').click({ timeout: UPLOAD_TIMEOUT_MS });
  await captureSection(page, 'large-text-erp-failures', 'Needs attention');
  await clickButton(page, /^Review/);
  await captureScreen(page, 'large-text-erp-conflict', 'Odoo before');
});

cameraTest.describe('with camera permission', () => {
  cameraTest.use({ permissions: ['camera'] });

  cameraTest('Scanner with large text', async ({ page }) => {
    writeCameraVideo();
    await openScanner(page, { fontScale: FONT_SCALE, sessions: ['grocery'] });
    await scanWithHandheld(page, 'RI-0088');
    await captureScreen(page, 'large-text-scanner', 'Added 1');
    await scanWithHandheld(page, '12000000000050');
    await captureScreen(page, 'large-text-scanner-no-match', 'No item has this code');
  });
});
