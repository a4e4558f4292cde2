import { test } from '@playwright/test';

import { SAMPLE_FACTORIES } from '../../dev/samples';
import { FEATURED_ITEMS } from '../../dev/samples/groceryItems';
import { captureScreen, clickButton, openApp, openTab, scrollToText, SMALL_PHONE, TABLET } from '../browser/preview';

const PENDING_ITEMS = FEATURED_ITEMS.map((item) => ({ ...item, countedQty: null }));
const MATCHING_ITEMS = FEATURED_ITEMS.map((item) => ({ ...item, countedQty: item.expectedQty }));

test('no session', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'dashboard-empty', 'Start your first count');

  await openTab(page, 'Count');
  await captureScreen(page, 'dashboard-empty-count-tab', 'No count yet');
});

test('free', async ({ page }) => {
  await openApp(page, { sessions: ['grocery'] });
  await captureScreen(page, 'dashboard-free', 'Unlock charts and alerts');
});

test('premium', async ({ page }) => {
  await openApp(page, { sessions: ['grocery'], subscription: 'active' });
  await captureScreen(page, 'dashboard-premium', 'Variance by severity');

  await scrollToText(page, 'Variance by severity');
  await captureScreen(page, 'dashboard-chart', 'Needs attention');

  await scrollToText(page, 'Finish count');
  await captureScreen(page, 'dashboard-actions', /more large variances/);
});

test('draft', async ({ page }) => {
  await openApp(page, { sessions: [{ name: 'Front shop', items: PENDING_ITEMS }], subscription: 'active' });
  await captureScreen(page, 'dashboard-draft', 'Completion');

  await clickButton(page, /^Count blind/);
  await captureScreen(page, 'dashboard-blind-confirm', 'Make this a blind count?');
});

test('blind', async ({ page }) => {
  await openApp(page, { sessions: ['blind'], subscription: 'active' });
  await captureScreen(page, 'dashboard-blind', 'Needs attention');
});

test('nothing left', async ({ page }) => {
  await openApp(page, { sessions: [{ name: 'Front shop', items: MATCHING_ITEMS }], subscription: 'active' });
  await scrollToText(page, 'Nothing needs attention');
  await captureScreen(page, 'dashboard-complete', 'Finish count');
});

test('review', async ({ page }) => {
  await openApp(page, { sessions: ['review'], subscription: 'active' });
  await captureScreen(page, 'dashboard-review', 'Accuracy');
});

test('archived', async ({ page }) => {
  await openApp(page, { sessions: ['archived'] });
  await captureScreen(page, 'dashboard-archived', 'Next steps');
});

test('loading', async ({ page }) => {
  await openApp(page, { sessions: ['review'], blockedSql: 'FROM sessionTotals' });
  await captureScreen(page, 'dashboard-loading', 'Back room');
});

test('error', async ({ page }) => {
  await openApp(page, { sessions: ['review'], failingSql: 'FROM sessionTotals' });
  await captureScreen(page, 'dashboard-error', "This didn't load");
});

test.describe('small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('no session', async ({ page }) => {
    await openApp(page);
    await captureScreen(page, 'dashboard-empty-small', 'Start your first count');
  });

  test('extremes', async ({ page }) => {
    await openApp(page, { sessions: ['extremes'], subscription: 'active' });
    await captureScreen(page, 'dashboard-extremes', 'Accuracy');

    await scrollToText(page, 'Needs attention');
    await captureScreen(page, 'dashboard-extremes-actions', 'Needs attention');
  });

  test('review', async ({ page }) => {
    await openApp(page, { sessions: [{ ...SAMPLE_FACTORIES.extremes(), status: 'review', countMode: 'blind' }] });
    await captureScreen(page, 'dashboard-review-small', 'Count finished');
  });
});

test.describe('tablet', () => {
  test.use({ viewport: TABLET });

  test('premium', async ({ page }) => {
    await openApp(page, { sessions: ['grocery'], subscription: 'active' });
    await captureScreen(page, 'dashboard-tablet', 'Needs attention');
  });
});
