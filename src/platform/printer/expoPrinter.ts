import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { AppError } from '../../domain/errors';
import type { PageSize } from '../../domain/pageSize';
import { throwIfDiskFull } from '../fileStorage/diskSpace';
import type { Printer } from './types';

// Without this, Android's WebView applies the phone's text size setting to the page.
const TEXT_ZOOM_PERCENT = 100;

// Concurrent calls to expo-print are reported to hang, and the call of a cancelled report may still be running.
const printMutex = new Mutex();

async function printToFile(html: string, pageSize: PageSize): Promise<File> {
  try {
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: TEXT_ZOOM_PERCENT });
    return new File(uri);
  } catch (error) {
    throwIfDiskFull(error);
    throw new AppError('print_failed', `printToFileAsync failed for html.length=${html.length}`, { cause: error });
  }
}

export const expoPrinter: Printer = {
  async printHtml(html, pageSize) {
    const file = await printMutex.runExclusive(() => printToFile(html, pageSize));
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
