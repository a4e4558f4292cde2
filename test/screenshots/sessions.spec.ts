import { test, type Page } from '@playwright/test';

import type { SessionSeed } from '../../dev/seedSession';
import { captureScreen, clickButton, openApp, SMALL_PHONE } from '../browser/preview';

const ITEM_COUNT = 13;

/** The seeds travel in the page URL, so their items are minimal. */
const ARCHIVED_SESSIONS = [8, 9, 8, 10, 11, 12].map((matchingItemCount, index): SessionSeed => {
  const completedAt = Date.UTC(2026, 6 + index, 28);
  return {
    name: `${new Date(completedAt).toLocaleString('en', { month: 'long' })} stocktake`,
    status: 'archived',
    completedAt,
    items: Array.from({ length: ITEM_COUNT }, (_element, position) => ({
      sku: String(position),
      name: 'Tea',
      expectedQty: 1,
      countedQty: position < matchingItemCount ? 1 : 0,
    })),
  };
});

async function openHistory(page: Page) {
  await clickButton(page, /^Switch count/);
  await clickButton(page, /^History, (\d|Nothing)/);
}

test('sessions sheet', async ({ page }) => {
  await openApp(page, { sessions: ['archived', 'review', 'blind', 'grocery'] });
  await clickButton(page, /^Switch count/);
  await captureScreen(page, 'sessions-sheet', 'Back room');

  await clickButton(page, 'Options for Back room');
  await captureScreen(page, 'sessions-row-menu', 'Rename');

  await clickButton(page, 'Delete');
  await captureScreen(page, 'sessions-delete', 'Delete this count?');
});

test('menu and finish', async ({ page }) => {
  await openApp(page, { sessions: ['grocery'] });
  await clickButton(page, 'Count options');
  await captureScreen(page, 'sessions-menu', 'Rename');

  await clickButton(page, 'Close');
  await clickButton(page, 'Finish count');
  await captureScreen(page, 'sessions-finish', 'Leave uncounted');
});

test('rename', async ({ page }) => {
  await openApp(page, { sessions: ['review'] });
  await clickButton(page, 'Count options');
  await clickButton(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('');
  await clickButton(page, 'Save');
  await captureScreen(page, 'sessions-rename', 'Give this count a name.');
});

test('empty session', async ({ page }) => {
  await openApp(page, { sessions: ['review'] });
  await clickButton(page, /^Switch count/);
  await clickButton(page, 'Start an empty count');
  await captureScreen(page, 'sessions-create', 'Create count');

  await clickButton(page, 'Create count');
  await captureScreen(page, 'sessions-no-items', 'Add your products');
});

test('archive and count again', async ({ page }) => {
  await openApp(page, { sessions: ['review'] });
  await clickButton(page, /^Archive,/);
  await captureScreen(page, 'sessions-archive', 'Archive this count?');

  await clickButton(page, 'Archive count');
  await clickButton(page, 'Count again');
  await captureScreen(page, 'sessions-count-again', 'Create count');
});

test('premium history', async ({ page }) => {
  await openApp(page, { sessions: ARCHIVED_SESSIONS, subscription: 'active' });
  await openHistory(page);
  await captureScreen(page, 'history-premium', 'Accuracy trend');
});

test('free history', async ({ page }) => {
  await openApp(page, { sessions: ['archived', 'blind'] });
  await openHistory(page);
  await captureScreen(page, 'history-free', 'Unlock the accuracy trend');
});

test('empty history', async ({ page }) => {
  await openApp(page, { sessions: ['blind'] });
  await openHistory(page);
  await captureScreen(page, 'history-empty', 'No archived counts');
});

test.describe('small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('sessions sheet and history', async ({ page }) => {
    await openApp(page, { sessions: [...ARCHIVED_SESSIONS, 'extremes'], subscription: 'active' });
    await clickButton(page, /^Switch count/);
    await captureScreen(page, 'sessions-sheet-small', '6 archived counts');

    await clickButton(page, /^History/);
    await captureScreen(page, 'history-small', 'Accuracy trend');
  });
});
