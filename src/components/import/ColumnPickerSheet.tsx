import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFieldHeaders, type ColumnMapping, type ImportField } from '../../domain/importMapping';
import { toggleElement } from '../../domain/toggleElement';
import { toQuantityColumns } from '../../services/import/quantityColumns';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { OptionSheet } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';

interface ColumnPickerSheetProps {
  field: ImportField;
  headers: readonly string[];
  mapping: ColumnMapping;
  getSampleText: (header: string) => string;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

/** Selects the column of a field. The expected quantity accepts several. */
export function ColumnPickerSheet({
  field,
  headers,
  mapping,
  getSampleText,
  onChange,
  onClose,
}: ColumnPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`importer.fields.${field}`);
  if (field !== 'expectedQty') {
    return (
      <OptionSheet
        title={title}
        options={[
          { value: null, label: t('importer.mapping.notUsed') },
          ...headers.map((header) => ({ value: header, label: header, description: getSampleText(header) })),
        ]}
        selectedValue={mapping[field]}
        onSelect={(header) => onChange({ ...mapping, [field]: header })}
        onClose={onClose}
      />
    );
  }

  const selectedHeaders = listFieldHeaders(mapping, field);
  return (
    <Sheet
      title={title}
      subtitle={t('importer.mapping.quantityHint')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ListGroup>
        {headers.map((header) => (
          <OptionRow
            key={header}
            role="checkbox"
            title={header}
            subtitle={getSampleText(header)}
            isSelected={selectedHeaders.includes(header)}
            onPress={() =>
              onChange({ ...mapping, expectedQty: toQuantityColumns(toggleElement(selectedHeaders, header)) })
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
