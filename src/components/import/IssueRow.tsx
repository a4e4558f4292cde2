import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../domain/itemText';
import type { RowIssue } from '../../services/import/rowIssues';
import { AppText } from '../ui/AppText';

interface IssueRowProps {
  issue: RowIssue;
  /** The cell can hold an expected quantity. */
  isCellHidden: boolean;
}

export function IssueRow({ issue: { rowNumber, rowLabel, cellText }, isCellHidden }: IssueRowProps): ReactElement {
  const { t } = useTranslation();
  const quotedCell = cellText === '' || isCellHidden ? '' : t('importer.quotedCell', { cellText });
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" isTabular style={styles.rowNumber}>
        {t('importer.issueRow', { rowNumber })}
      </AppText>
      <AppText variant="secondary" color="neutral" numberOfLines={2} style={styles.detail}>
        {joinDetails([quotedCell, rowLabel]) || t('importer.unnamedRow')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  rowNumber: { minWidth: 60 },
  detail: { flex: 1 },
});
