import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColumnSamples } from '../../hooks/import/useColumnSamples';
import { listQuantityCandidates } from '../../services/import/quantityColumns';
import { Notice } from '../ui/Notice';
import { OptionSheet } from '../ui/OptionSheet';
import type { PreviewSectionProps } from './types';

/** Shown when another header is also a quantity candidate. Switching to it needs no subscription. */
export function QuantityColumnNotice({ preview, isExpectedHidden }: PreviewSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getSampleText = useColumnSamples(preview.table, isExpectedHidden);
  const [selectedColumn, secondColumn] = preview.mapping.expectedQty;
  const headers = listQuantityCandidates(preview.table.headers).map(({ header }) => header);
  const otherHeader = headers.find((header) => header !== selectedColumn?.header);
  if (!selectedColumn || secondColumn || otherHeader === undefined) return null;
  return (
    <>
      <Notice
        text={t('importer.columns.alternatives', { header: selectedColumn.header, otherHeader })}
        action={{ label: t('importer.columns.switch'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('importer.questions.quantityColumn.title')}
          options={headers.map((header) => ({ value: header, label: header, description: getSampleText(header) }))}
          selectedValue={selectedColumn.header}
          onSelect={preview.selectQuantityHeader}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
