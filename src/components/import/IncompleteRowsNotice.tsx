import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreviewState } from '../../hooks/import/useImportPreview';
import { INCOMPLETE_ROW_CODES, isSkippedIncompleteRow } from '../../services/import/rowIssues';
import { Notice } from '../ui/Notice';

/** Offers the fixes for incomplete rows in one tap, because the error groups start below the first screen. */
export function IncompleteRowsNotice({ preview }: { preview: ImportPreviewState }): ReactElement | null {
  const { t } = useTranslation();
  if (!preview.issues.some(isSkippedIncompleteRow)) return null;
  const fixCodes = [...new Set([...preview.choices.fixCodes, ...INCOMPLETE_ROW_CODES])];
  return (
    <Notice
      tone="brand"
      icon="tool"
      text={t('importer.incompleteRows.message')}
      action={{ label: t('importer.incompleteRows.include'), onPress: () => preview.updateChoices({ fixCodes }) }}
    />
  );
}
