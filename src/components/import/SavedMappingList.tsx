import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesHeaders, type ColumnMapping, type ImportMapping } from '../../domain/importMapping';
import { useSavedMappings } from '../../hooks/import/useSavedMappings';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

interface SavedMappingListProps {
  headers: readonly string[];
  onSelect: (mapping: ColumnMapping) => void;
}

export function SavedMappingList({ headers, onSelect }: SavedMappingListProps): ReactElement | null {
  const { t } = useTranslation();
  const { savedMappings, deleteMapping } = useSavedMappings();
  const [mappingToDelete, setMappingToDelete] = useState<ImportMapping | null>(null);
  if (savedMappings.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('importer.mapping.saved')} />
      <ListGroup>
        {savedMappings.map((mapping) => {
          const isUsable = matchesHeaders(mapping.columns, headers);
          return (
            <ListRow
              key={mapping.id}
              title={mapping.name}
              subtitle={isUsable ? undefined : t('importer.mapping.otherHeaders')}
              trailing={
                <>
                  {isUsable && (
                    <Button
                      variant="secondary"
                      isCompact
                      label={t('importer.mapping.load')}
                      accessibilityLabel={t('importer.mapping.loadLabel', { name: mapping.name })}
                      onPress={() => onSelect(mapping.columns)}
                    />
                  )}
                  <IconButton
                    variant="plain"
                    icon="trash-2"
                    label={t('importer.mapping.deleteLabel', { name: mapping.name })}
                    onPress={() => setMappingToDelete(mapping)}
                  />
                </>
              }
            />
          );
        })}
      </ListGroup>
      {mappingToDelete && (
        <ConfirmDialog
          isDestructive
          title={t('importer.mapping.deleteTitle', { name: mappingToDelete.name })}
          message={t('importer.mapping.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            deleteMapping(mappingToDelete.id);
            setMappingToDelete(null);
          }}
          onCancel={() => setMappingToDelete(null)}
        />
      )}
    </>
  );
}
