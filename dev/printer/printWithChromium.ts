import type { Browser } from '@playwright/test';

import type { PrintRequest } from './printRequest';

const POINTS_PER_INCH = 72;

/** Prints offline and without JavaScript, which the Android WebView of expo-print also has disabled. */
export async function printWithChromium(browser: Browser, { html, pageSize }: PrintRequest): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
