import { Directory, File, Paths } from 'expo-file-system';

import { throwIfDiskFull } from './diskSpace';
import type { FileStorage } from './types';

const ROOT_DIRECTORY_NAME = 'exports';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export const expoFileStorage: FileStorage = {
  async writeFile(path, content) {
    const file = getFile(path);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
    } catch (error) {
      throwIfDiskFull(error);
      throw error;
    }
  },

  hasFile: async (path) => getFile(path).exists,

  getFileUri: (path) => getFile(path).uri,

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
    if (directory.exists) directory.delete();
  },
};
