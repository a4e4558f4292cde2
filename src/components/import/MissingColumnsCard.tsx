import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMappingSheet } from '../../hooks/import/useMappingSheet';
import type { MissingColumns } from '../../services/import/importPreview';
import type { QuestionText } from '../../services/import/questionText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { StateCard } from '../ui/StateCard';
import { MappingSheet } from './MappingSheet';
import { TemplateRow } from './TemplateRow';
import type { PreviewSectionProps } from './types';

interface MissingColumnsCardProps extends PreviewSectionProps {
  missingColumns: MissingColumns;
  text: QuestionText;
}

export function MissingColumnsCard({ missingColumns, text, ...props }: MissingColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, isLocked, openSheet, closeSheet } = useMappingSheet();
  const { mapping, toggleFix } = props.preview;
  const fixCode = missingColumns === 'quantity' ? 'blank_quantity' : 'missing_sku';
  const isFixable = fixCode === 'blank_quantity' || mapping.name !== null || mapping.barcode !== null;
  const isFixPrimary = isFixable && isLocked;
  return (
    <>
      <StateCard icon="columns" tone="yellow" {...text}>
        <Button
          variant={isFixPrimary ? 'secondary' : 'primary'}
          label={t('importer.columns.map')}
          badgeLabel={isLocked ? t('common.premium') : undefined}
          onPress={openSheet}
        />
        {isFixable && (
          <Button
            variant={isFixPrimary ? 'primary' : 'secondary'}
            label={t(`importer.fixes.${fixCode}.action`)}
            onPress={() => toggleFix(fixCode)}
          />
        )}
      </StateCard>
      <ListGroup>
        <TemplateRow />
      </ListGroup>
      {isOpen && <MappingSheet {...props} onClose={closeSheet} />}
    </>
  );
}
