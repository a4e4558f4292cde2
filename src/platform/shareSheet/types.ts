export type SharedFileFormat = 'csv' | 'pdf';

export interface ShareSheet {
  shareFile: (fileUri: string, format: SharedFileFormat) => Promise<void>;
}
