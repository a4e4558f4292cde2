/** A temporary copy of the file that the user picked. */
export interface PickedFile {
  name: string;
  byteCount: number;
  readFirstBytes: (maxByteCount: number) => Promise<Uint8Array>;
  readBytes: () => Promise<Uint8Array>;
  deleteCopy: () => Promise<void>;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
}
