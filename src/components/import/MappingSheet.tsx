import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_FIELDS, listFieldHeaders, type ImportField } from '../../domain/importMapping';
import { useColumnSamples } from '../../hooks/import/useColumnSamples';
import { useSavedMappings } from '../../hooks/import/useSavedMappings';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { ColumnPickerSheet } from './ColumnPickerSheet';
import { MappingFieldRow } from './MappingFieldRow';
import { SavedMappingList } from './SavedMappingList';
import type { PreviewSectionProps } from './types';

export function MappingSheet({
  preview,
  isExpectedHidden,
  onClose,
}: PreviewSectionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { savedMappings, saveMapping } = useSavedMappings();
  const getSampleText = useColumnSamples(preview.table, isExpectedHidden);
  const [mapping, setMapping] = useState(preview.mapping);
  const [name, setName] = useState('');
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const isDuplicateName = savedMappings.some((saved) => saved.name.toLowerCase() === name.toLowerCase());

  function applyMapping(): void {
    if (name !== '') saveMapping(name, mapping);
    preview.applyMapping(mapping);
    onClose();
  }

  return (
    <>
      <Sheet
        title={t('importer.mapping.title')}
        subtitle={t('importer.mapping.subtitle')}
        footer={<Button label={t('importer.mapping.apply')} onPress={applyMapping} />}
        onClose={onClose}
      >
        <ListGroup>
          {IMPORT_FIELDS.map((field) => (
            <MappingFieldRow
              key={field}
              field={field}
              headers={listFieldHeaders(mapping, field)}
              getSampleText={getSampleText}
              onPress={() => setOpenField(field)}
            />
          ))}
        </ListGroup>
        <TextField
          label={t('importer.mapping.nameLabel')}
          helpText={t(isDuplicateName ? 'importer.mapping.nameTaken' : 'importer.mapping.nameHelp')}
          returnKeyType="done"
          onChangeText={(text) => setName(text.trim())}
        />
        <SavedMappingList headers={preview.table.headers} onSelect={setMapping} />
      </Sheet>
      {openField && (
        <ColumnPickerSheet
          field={openField}
          headers={preview.table.headers}
          mapping={mapping}
          getSampleText={getSampleText}
          onChange={setMapping}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
