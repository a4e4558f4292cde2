import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';

import { AppError } from '../../domain/errors';
import type { SharedFileFormat, ShareSheet } from './types';

// Android reads mimeType, and iOS reads UTI.
const SHARING_OPTIONS: Record<SharedFileFormat, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const expoShareSheet: ShareSheet = {
  async shareFile(fileUri, format) {
    if (!(await isAvailableAsync())) {
      throw new AppError('sharing_unavailable', `Cannot share format=${format}: isAvailableAsync returned false`);
    }
    await shareAsync(fileUri, SHARING_OPTIONS[format]);
  },
};
