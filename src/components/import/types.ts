import type { ImportDestination } from '../../hooks/import/useImportDestination';
import type { ImportFileState } from '../../hooks/import/useImportFile';
import type { ImportPreviewState } from '../../hooks/import/useImportPreview';
import type { ImportFile } from '../../services/import/readImportFile';

export interface ReviewProps<File extends ImportFile = ImportFile> {
  file: File;
  fileState: ImportFileState;
  destination: ImportDestination;
}

export interface PreviewSectionProps {
  preview: ImportPreviewState;
  isExpectedHidden: boolean;
}
