import type { Page } from '@playwright/test';

import { readFixture } from '../support/importFiles';
import { clickButton } from './preview';

/** Clicks the button that opens the file picker and picks a file. Without `content`, `fileName` names a fixture. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  fileName: string,
  content: string | Uint8Array = readFixture(fileName),
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
