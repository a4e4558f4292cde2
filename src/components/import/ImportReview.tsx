import type { ReactElement } from 'react';

import type { CountSession } from '../../domain/session';
import { useImportDestination, type DestinationType } from '../../hooks/import/useImportDestination';
import type { ImportFileState } from '../../hooks/import/useImportFile';
import type { ImportFile } from '../../services/import/readImportFile';
import { BackupReview } from './BackupReview';
import { ProductListReview } from './ProductListReview';

interface ImportReviewProps {
  file: ImportFile;
  fileState: ImportFileState;
  openSession: CountSession | null;
  intent: DestinationType;
}

export function ImportReview({ file, fileState, openSession, intent }: ImportReviewProps): ReactElement {
  const destination = useImportDestination(file, openSession, intent);
  return file.type === 'backup' ? (
    <BackupReview file={file} fileState={fileState} destination={destination} />
  ) : (
    <ProductListReview file={file} fileState={fileState} destination={destination} />
  );
}
