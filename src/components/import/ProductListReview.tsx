import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportPreview } from '../../hooks/import/useImportPreview';
import { importAsNewSession } from '../../services/import/importAsNewSession';
import { mergeItems } from '../../services/import/mergeItems';
import type { ProductListFile } from '../../services/import/readImportFile';
import { countRejectedRows } from '../../services/import/rowIssues';
import { Chip, ChipRow } from '../ui/Chip';
import { ScreenScrollView } from '../ui/Screen';
import { ColumnsSection } from './ColumnsSection';
import { ConfirmFooter } from './ConfirmFooter';
import { IncompleteRowsNotice } from './IncompleteRowsNotice';
import { LocationsSection } from './LocationsSection';
import { MappingSuggestion } from './MappingSuggestion';
import { MergeSummary } from './MergeSummary';
import { PreviewTabs } from './PreviewTabs';
import { QuestionCard } from './QuestionCard';
import { SourceCard } from './SourceCard';
import { SummaryTiles } from './SummaryTiles';
import type { ReviewProps } from './types';

export function ProductListReview(props: ReviewProps<ProductListFile>): ReactElement {
  const { t } = useTranslation();
  const { file, destination } = props;
  const { name, countMode, isExpectedHidden, targetSession } = destination;
  const preview = useImportPreview(file.defaultTable);
  const { table, question, items, issues } = preview;

  const rejectedRowCount = countRejectedRows(issues);
  const rowCountText = t('importer.file.rowCount', { count: table.rows.length });
  const textKey = targetSession ? 'merge' : 'new';
  const actionText = t(`importer.confirm.${textKey}`, { count: items.length });

  return (
    <>
      <ScreenScrollView>
        <SourceCard
          {...props}
          detail={
            table.sheetName === null
              ? rowCountText
              : t('importer.file.sheetRows', { sheetName: table.sheetName, rows: rowCountText })
          }
        />
        {file.tables.length > 1 && (
          <ChipRow>
            {file.tables.map((option) => (
              <Chip
                key={option.sheetName}
                label={option.sheetName ?? file.name}
                isSelected={option === table}
                onPress={() => preview.selectTable(option)}
              />
            ))}
          </ChipRow>
        )}
        <MappingSuggestion preview={preview} />
        {question ? (
          <QuestionCard question={question} preview={preview} isExpectedHidden={isExpectedHidden} />
        ) : (
          <>
            <SummaryTiles
              tiles={[
                { count: items.length, label: t('importer.summary.ready'), icon: 'check', tone: 'green' },
                { count: rejectedRowCount, label: t('importer.summary.errors'), icon: 'alert-circle', tone: 'red' },
              ]}
            />
            <IncompleteRowsNotice preview={preview} />
            {targetSession && <MergeSummary sessionId={targetSession.id} items={items} />}
            <ColumnsSection preview={preview} isExpectedHidden={isExpectedHidden} />
            <LocationsSection preview={preview} />
            <PreviewTabs preview={preview} isExpectedHidden={isExpectedHidden} />
          </>
        )}
      </ScreenScrollView>
      {!question && (
        <ConfirmFooter
          label={
            rejectedRowCount > 0
              ? t('importer.confirm.withSkipped', { action: actionText, count: rejectedRowCount })
              : actionText
          }
          disabled={items.length === 0}
          successText={t(`importer.success.${textKey}`, { count: items.length })}
          writeImport={(context, progressOptions) =>
            targetSession
              ? mergeItems(context, targetSession.id, items, progressOptions)
              : importAsNewSession(context, { name, countMode }, items, progressOptions)
          }
        />
      )}
    </>
  );
}
