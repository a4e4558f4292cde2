import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesHeaders } from '../../domain/importMapping';
import type { ImportPreviewState } from '../../hooks/import/useImportPreview';
import { useSavedMappings } from '../../hooks/import/useSavedMappings';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Notice } from '../ui/Notice';

/** Offers the most recently saved mapping whose headers are all in the file. */
export function MappingSuggestion({ preview }: { preview: ImportPreviewState }): ReactElement | null {
  const { t } = useTranslation();
  const requirePremium = usePremiumGate();
  const { savedMappings } = useSavedMappings();
  const mapping = savedMappings.find(({ columns }) => matchesHeaders(columns, preview.table.headers));
  if (!mapping || preview.choices.mapping !== null) return null;
  return (
    <Notice
      tone="brand"
      icon="bookmark"
      text={t('importer.mapping.suggestion', { name: mapping.name })}
      action={{
        label: t('importer.mapping.useSuggestion'),
        onPress: () => requirePremium('mapping', () => preview.applyMapping(mapping.columns)),
      }}
    />
  );
}
