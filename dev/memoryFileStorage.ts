import type { FileStorage } from '../src/platform/fileStorage/types';

export interface MemoryFileStorage extends FileStorage {
  filesByUri: Map<string, Uint8Array>;
}

function getFileUri(path: string): string {
  return `memory:///${path}`;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const filesByUri = new Map<string, Uint8Array>();
  return {
    filesByUri,
    getFileUri,
    hasFile: async (path) => filesByUri.has(getFileUri(path)),
    async writeFile(path, content) {
      filesByUri.set(getFileUri(path), typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    async deleteDirectory(path) {
      const uriPrefix = getFileUri(path === '' ? '' : `${path}/`);
      for (const uri of filesByUri.keys()) {
        if (uri.startsWith(uriPrefix)) filesByUri.delete(uri);
      }
    },
  };
}
