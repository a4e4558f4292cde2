import { readFile } from 'node:fs/promises';

import type { Browser, Page } from '@playwright/test';

import { PRINT_PATH, type PrintRequest } from '../../dev/printer/printRequest';
import { printWithChromium } from '../../dev/printer/printWithChromium';
import { clickButton, openTab } from './preview';

/** The exported preview has no dev server, so the test's own Chromium answers its print requests. */
export async function routePrintRequests(page: Page, browser: Browser) {
  await page.route(PRINT_PATH, async (route) => {
    // postDataJSON returns any. The dev entry's printer is the only sender.
    const body = await printWithChromium(browser, route.request().postDataJSON() as PrintRequest);
    await route.fulfill({ body });
  });
}

export async function openReportPreview(page: Page, formatName: 'CSV' | 'PDF', filterName = 'All') {
  await openTab(page, 'Reports');
  await page.getByRole('radio', { name: formatName }).click();
  await clickButton(page, new RegExp(`^${filterName}, `));
  await clickButton(page, 'Preview and share');
}

/** Creates a report through the Reports tab, and returns the content of the shared file. */
export async function downloadReport(page: Page, formatName: 'CSV' | 'PDF', filterName = 'All') {
  await openReportPreview(page, formatName, filterName);
  const pendingDownload = page.waitForEvent('download', { timeout: 90_000 });
  await clickButton(page, `Share ${formatName}`);
  return readFile(await (await pendingDownload).path());
}
