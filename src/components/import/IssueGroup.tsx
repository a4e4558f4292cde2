import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isFixCode, isWarningCode, type RowIssue, type RowIssueCode } from '../../services/import/rowIssues';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IssueRow } from './IssueRow';
import type { PreviewSectionProps } from './types';

const VISIBLE_ISSUE_COUNT = 3;

interface IssueGroupProps extends PreviewSectionProps {
  code: RowIssueCode;
  issues: readonly RowIssue[];
}

/** The rows that have one cause, with its fix. */
export function IssueGroup({ code, issues, preview, isExpectedHidden }: IssueGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`importer.issues.${code}`, { count: issues.length });
  const fixCode = isFixCode(code) && issues.some(({ isFixable }) => isFixable) ? code : null;
  const unfixedCount = issues.filter(({ isFixed }) => !isFixed).length;
  const isFixApplied = unfixedCount < issues.length;
  const hasMoreIssues = issues.length > VISIBLE_ISSUE_COUNT;

  return (
    <>
      <ListGroup>
        {fixCode && isFixApplied ? (
          <ListRow
            icon="check"
            tone="green"
            title={title}
            subtitle={t('importer.fixes.applied', {
              result: t(`importer.fixes.${fixCode}.result`),
              count: unfixedCount,
            })}
          />
        ) : (
          <ListRow
            icon={isWarningCode(code) ? 'alert-triangle' : 'alert-circle'}
            tone={isWarningCode(code) ? 'yellow' : 'red'}
            title={title}
            subtitle={t(`importer.outcomes.${code}`)}
          />
        )}
        <View style={styles.rows}>
          {issues.slice(0, VISIBLE_ISSUE_COUNT).map((issue, index) => (
            <IssueRow key={index} issue={issue} isCellHidden={isExpectedHidden} />
          ))}
          {(fixCode !== null || hasMoreIssues) && (
            <View style={styles.actions}>
              {fixCode && (
                <Button
                  variant="secondary"
                  isCompact
                  icon={isFixApplied ? 'rotate-ccw' : 'tool'}
                  label={isFixApplied ? t('common.undo') : t(`importer.fixes.${fixCode}.action`)}
                  onPress={() => preview.toggleFix(fixCode)}
                  style={styles.fixButton}
                />
              )}
              {hasMoreIssues && (
                <Button
                  variant="text"
                  isCompact
                  label={t('importer.showAllRows')}
                  onPress={() => setIsSheetOpen(true)}
                />
              )}
            </View>
          )}
        </View>
      </ListGroup>
      {isSheetOpen && (
        <Sheet hasOwnScrolling title={title} onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={issues}
            renderItem={({ item }) => <IssueRow issue={item} isCellHidden={isExpectedHidden} />}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACING.sm },
  fixButton: { maxWidth: '100%' },
});
