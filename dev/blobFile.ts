import type { PickedFile } from '../src/platform/filePicker/types';

/** The part of Blob that the browser and Node have in common. */
interface ReadableBlob {
  size: number;
  slice: (startIndex: number, endIndex: number) => ReadableBlob;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

export function toPickedFile(name: string, blob: ReadableBlob): PickedFile {
  return {
    name,
    byteCount: blob.size,
    readFirstBytes: async (maxByteCount) => new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer()),
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    // A Blob reads the original file, so there is no copy.
    deleteCopy: async () => undefined,
  };
}
