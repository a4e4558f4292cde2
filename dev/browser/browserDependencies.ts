import { getDocumentAsync } from 'expo-document-picker';

import type { AppDependencies, NativeAppearance } from '../../src/platform/dependencies';
import type { FilePicker } from '../../src/platform/filePicker/types';
import type { ShareSheet } from '../../src/platform/shareSheet/types';
import { toPickedFile } from '../blobFile';
import { createMemoryFileStorage, type MemoryFileStorage } from '../memoryFileStorage';
import { createMemorySecureStorage } from '../memorySecureStorage';
import { devServerPrinter } from '../printer/devServerPrinter';
import { createBrowserCamera } from './browserCamera';
import { browserDatabaseOpener } from './browserDatabaseOpener';

const browserAppearance: NativeAppearance = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
};

const browserFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? toPickedFile(file.name, file) : null;
  },
};

/** Sharing a file downloads it. */
function createDownloadShareSheet({ filesByUri }: MemoryFileStorage): ShareSheet {
  return {
    async shareFile(fileUri) {
      const bytes = filesByUri.get(fileUri);
      if (!bytes) throw new Error(`No file has fileUri=${fileUri}`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      link.download = fileUri.slice(fileUri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

/** Replacements for the Expo modules that have no working browser implementation. */
export function createBrowserDependencies(): Partial<AppDependencies> {
  const fileStorage = createMemoryFileStorage();
  return {
    appearance: browserAppearance,
    camera: createBrowserCamera(),
    databaseOpener: browserDatabaseOpener,
    filePicker: browserFilePicker,
    fileStorage,
    printer: devServerPrinter,
    secureStorage: createMemorySecureStorage(),
    shareSheet: createDownloadShareSheet(fileStorage),
  };
}
