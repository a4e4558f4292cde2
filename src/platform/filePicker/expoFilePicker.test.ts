import { getDocumentAsync } from 'expo-document-picker';

import { expoFilePicker } from './expoFilePicker';

const mockHandle = { readBytes: (byteCount: number) => new Uint8Array(byteCount), close: jest.fn() };
const mockDeleteFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: jest.fn((uri: string) => ({ size: 42, open: () => mockHandle, delete: () => void mockDeleteFile(uri) })),
}));

function pickFile() {
  const asset = { uri: 'file:///cache/1.csv', name: 'stock.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return expoFilePicker.pickSpreadsheet();
}

describe('expoFilePicker', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFilePicker.pickSpreadsheet()).toBeNull();
  });

  it('accepts the CSV type that Android reports', async () => {
    await pickFile();

    expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.type).toContain('text/comma-separated-values');
  });

  it('returns the original name and the size of the copy', async () => {
    expect(await pickFile()).toMatchObject({ name: 'stock.csv', byteCount: 42 });
  });

  it('closes the handle after reading the first bytes', async () => {
    await (await pickFile())?.readFirstBytes(8);

    expect(mockHandle.close).toHaveBeenCalledTimes(1);
  });

  it('deletes the copy in the cache directory', async () => {
    await (await pickFile())?.deleteCopy();

    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/1.csv');
  });
});
