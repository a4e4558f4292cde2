import { useTranslation } from 'react-i18next';

import { readNumber } from '../../services/import/cellNumber';
import { readText } from '../../services/import/cellText';
import { listSampleCells, type Table } from '../../services/import/table';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 24;

/** Returns a function that describes a column by its first values. A blind count shows no numeric column's values. */
export function useColumnSamples(table: Table, isExpectedHidden: boolean): (header: string) => string {
  const { t } = useTranslation();
  return (header) => {
    const cells = listSampleCells(table, header, SAMPLE_COUNT);
    if (cells.length === 0) return t('importer.mapping.emptyColumn');
    if (isExpectedHidden && cells.some((cell) => readNumber(cell, '.') !== null)) {
      return t('importer.mapping.hiddenColumn');
    }
    return cells
      .map(readText)
      .map((text) => (text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text))
      .join(' · ');
  };
}
