import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnMapping } from '../../domain/importMapping';
import { toggleElement } from '../../domain/toggleElement';
import {
  buildImportPreview,
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPreview,
} from '../../services/import/importPreview';
import { toQuantityColumns } from '../../services/import/quantityColumns';
import { assertRowCount } from '../../services/import/readImportFile';
import type { FixCode } from '../../services/import/rowIssues';
import type { Table } from '../../services/import/table';
import { useShowError } from '../useShowError';

export interface ImportPreviewState extends ImportPreview {
  table: Table;
  choices: ImportChoices;
  selectTable: (table: Table) => void;
  updateChoices: (changes: Partial<ImportChoices>) => void;
  applyMapping: (mapping: ColumnMapping) => void;
  selectQuantityHeader: (header: string) => void;
  toggleFix: (code: FixCode) => void;
  toggleLocation: (header: string) => void;
}

export function useImportPreview(defaultTable: Table): ImportPreviewState {
  const { t } = useTranslation();
  const showError = useShowError();
  const [table, setTable] = useState(defaultTable);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const preview = useMemo(() => buildImportPreview(table, choices, t), [table, choices, t]);

  function updateChoices(changes: Partial<ImportChoices>): void {
    setChoices({ ...choices, ...changes });
  }

  /** Fixes and deselected locations were chosen for other columns, so they are reset. */
  function applyMapping(mapping: ColumnMapping): void {
    updateChoices({ mapping, excludedHeaders: [], fixCodes: [] });
  }

  function selectTable(selectedTable: Table): void {
    try {
      assertRowCount(selectedTable);
      setTable(selectedTable);
      setChoices(DEFAULT_CHOICES);
    } catch (error) {
      showError(error);
    }
  }

  return {
    ...preview,
    table,
    choices,
    selectTable,
    updateChoices,
    applyMapping,
    selectQuantityHeader: (header) =>
      updateChoices({ mapping: { ...preview.mapping, expectedQty: toQuantityColumns([header]) } }),
    toggleFix: (code) => updateChoices({ fixCodes: toggleElement(choices.fixCodes, code) }),
    toggleLocation: (header) => updateChoices({ excludedHeaders: toggleElement(choices.excludedHeaders, header) }),
  };
}
