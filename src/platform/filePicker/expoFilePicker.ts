import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './types';

// Android document providers report a CSV file under any of the first five types.
const SPREADSHEET_MIME_TYPES: string[] = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const expoFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: async () => file.delete(),
    };
  },
};
