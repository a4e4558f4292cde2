/**
 * The files that the app writes for sharing. A `path` is relative to one private directory,
 * because iOS changes the absolute path of an app's container when the app is updated.
 */
export interface FileStorage {
  /** Creates missing parent directories, and writes a string as UTF-8. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  getFileUri: (path: string) => string;
  /** Deletes a directory with its content. The empty path deletes every file. */
  deleteDirectory: (path: string) => Promise<void>;
}
