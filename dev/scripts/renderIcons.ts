import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/browser/chromium';

// Renders each SVG in assets/icons/ to a PNG of the same name.

const ICON_DIRECTORY = path.resolve('assets', 'icons');
const ICON_SIZE = 1024;

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const fileName of readdirSync(ICON_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
      const sourcePath = path.join(ICON_DIRECTORY, fileName);
      await page.goto(pathToFileURL(sourcePath).href);
      await page.screenshot({ path: sourcePath.replace(/\.svg$/, '.png'), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
