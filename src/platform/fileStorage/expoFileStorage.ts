import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

const ROOT_DIRECTORY_NAME = 'exports';

export const expoFileStorage: FileStorage = {
  async writeFile(path, content) {
    const file = new File(Paths.document, ROOT_DIRECTORY_NAME, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },

  getFileUri: (path) => new File(Paths.document, ROOT_DIRECTORY_NAME, path).uri,

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
    if (directory.exists) directory.delete();
  },
};
