import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreviewState } from '../../hooks/import/useImportPreview';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { SectionHeader } from '../ui/SectionHeader';

/** Lets the user deselect quantity columns that are locations. One always stays selected. */
export function LocationsSection({ preview }: { preview: ImportPreviewState }): ReactElement | null {
  const { t } = useTranslation();
  const columns = preview.mapping.expectedQty;
  if (columns.length < 2) return null;

  const { excludedHeaders } = preview.choices;
  const selectedCount = columns.length - excludedHeaders.length;
  return (
    <>
      <SectionHeader title={t('importer.columns.locations')} />
      <ListGroup>
        {columns.map(({ header, locationName }) => {
          const isSelected = !excludedHeaders.includes(header);
          return (
            <OptionRow
              key={header}
              role="checkbox"
              icon="map-pin"
              title={locationName ?? header}
              subtitle={locationName === header ? undefined : header}
              isSelected={isSelected}
              disabled={isSelected && selectedCount === 1}
              onPress={() => preview.toggleLocation(header)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
