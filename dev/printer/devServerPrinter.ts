import { AppError } from '../../src/domain/errors';
import type { Printer } from '../../src/platform/printer/types';
import { PRINT_PATH, type PrintRequest } from './printRequest';

/**
 * A web page cannot print to a file, so the browser preview asks the dev server to print with desktop Chromium.
 * The PDF is real, but neither expo-print nor a phone's web view takes part.
 */
export const devServerPrinter: Printer = {
  async printHtml(html, pageSize) {
    const request: PrintRequest = { html, pageSize };
    const response = await fetch(PRINT_PATH, { method: 'POST', body: JSON.stringify(request) });
    if (!response.ok) throw new AppError('print_failed', `POST ${PRINT_PATH} returned status=${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
