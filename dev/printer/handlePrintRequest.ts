import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/browser/chromium';
import type { PrintRequest } from './printRequest';
import { printWithChromium } from './printWithChromium';

/** Runs in the dev server. Its only client is `devServerPrinter`. */
export async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const printRequest = (await json(request)) as PrintRequest;
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    response.end(await printWithChromium(browser, printRequest));
  } finally {
    await browser.close();
  }
}
