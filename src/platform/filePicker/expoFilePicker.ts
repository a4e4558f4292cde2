import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from './types';

// Android document providers report a CSV file under any of these types but the last.
const SPREADSHEET_MIME_TYPES: string[] = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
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
      readFirstBytes: async (maxByteCount) => readFirstBytes(file, maxByteCount),
      readBytes: () => file.bytes(),
      deleteCopy: async () => file.delete(),
    };
  },
};

function readFirstBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}
